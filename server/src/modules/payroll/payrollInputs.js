import sql from 'sql-template-tag';

// Whoever joins or left within this many days of the period is listed as left out.
const NEARBY_DAY_COUNT = 31;

function listEmployees(transaction, {periodStart, periodEnd}) {
  return transaction.queryRows(sql`
    select id as "employeeId", full_name as "employeeName", title as "employeeTitle",
      department as "employeeDepartment", hire_date as "hireDate", termination_date as "terminationDate"
    from payroll_employees
    where hire_date <= ${periodEnd}::date + ${NEARBY_DAY_COUNT}::integer
      and (termination_date is null or termination_date >= ${periodStart}::date - ${NEARBY_DAY_COUNT}::integer)
    order by full_name, id`);
}

async function getPayByEmployeeId(transaction) {
  const rows = await transaction.queryRows(sql`
    select id, base_salary as base, recurring_allowance as allowances, recurring_deduction as deductions
    from employee_pay`);
  return new Map(rows.map(({id, ...pay}) => [id, pay]));
}

async function getUnpaidDatesByEmployeeId(transaction, {periodStart, periodEnd}) {
  const rows = await transaction.queryRows(sql`
    select employee_id as id,
      json_agg(json_build_object('date', counted_date, 'days', case when is_half_day then 0.5 else 1 end)) as dates
    from payroll_unpaid_leave, unnest(counted_dates) as counted_date
    where status = 'approved' and end_date >= ${periodStart} and start_date <= ${periodEnd}
      and counted_date between ${periodStart} and ${periodEnd}
    group by employee_id`);
  return new Map(rows.map(({id, dates}) => [id, dates]));
}

/**
 * Returns each employee with their pay and their `unpaidDates` in `period`. The three are joined
 * here because, right after an import, outdated statistics give the SQL join a quadratic plan.
 */
export async function listPayrollInputs(transaction, period) {
  const employees = await listEmployees(transaction, period);
  const payByEmployeeId = await getPayByEmployeeId(transaction);
  const unpaidDatesByEmployeeId = await getUnpaidDatesByEmployeeId(transaction, period);
  return employees.map(employee => ({
    ...employee,
    base: null,
    ...payByEmployeeId.get(employee.employeeId),
    unpaidDates: unpaidDatesByEmployeeId.get(employee.employeeId) ?? [],
  }));
}
