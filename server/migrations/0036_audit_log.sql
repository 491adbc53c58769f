-- Who may read which audit records. A table that neither function names is hidden from everyone.

-- The audited tables whose module the caller may view with scope 'all'.
create function app.list_unscoped_audit_tables() returns text[]
language plpgsql stable parallel safe as $$
begin
  return array(
    select unnest(table_names)
    from (values
      ('accounts', array['accounts']),
      ('assets', array['assets']),
      ('attendance', array['attendance_records']),
      ('documents', array['documents']),
      ('employees', array['employees']),
      ('leads', array['leads', 'lead_activities']),
      ('leave', array['leave_requests', 'leave_balance_entries', 'leave_years']),
      ('ledger', array['ledger_entries']),
      ('members', array['memberships']),
      ('payroll', array['employee_pay', 'payroll_runs', 'payslips']),
      ('projects', array['projects', 'project_members']),
      ('roles', array['roles']),
      ('subscription', array['plan_orders']),
      ('tasks', array['tasks']),
      ('tenant', array['tenants', 'holidays', 'custom_fields']),
      ('tickets', array['tickets', 'ticket_comments'])
    ) as modules (module, table_names)
    where app.has_permission(module || ':view') and app.has_full_scope(module)
  );
end
$$;

-- For scope 'own' or 'team', the subject's own policies decide. The sub-selects are not in a function,
-- which would evaluate those policies' settings again for each audit record.
-- They are not EXISTS, which the planner would turn into a hash of every subject in scope.
-- Payslips are absent on purpose: their audit records hold the figures of drafts.
create policy audit_view on audit_records for select to firmstead_app
  using (
    tenant_id = (select app.get_permitted_tenant_id('audit:view'))
    and (
      table_name = any ((select app.list_unscoped_audit_tables())::text[])
      or case
        when table_name = 'assets' then (select true from assets where id = subject_id)
        when table_name = 'attendance_records' then (select true from attendance_records where id = subject_id)
        when table_name = 'documents' then (select true from documents where id = subject_id)
        when table_name = 'employee_pay' then (select true from employee_pay where id = subject_id)
        when table_name = 'employees' then (select true from employees where id = subject_id)
        when table_name in ('leads', 'lead_activities') then (select true from leads where id = subject_id)
        when table_name = 'leave_balance_entries' then (select true from leave_employees where id = subject_id)
        when table_name = 'leave_requests' then (select true from leave_requests where id = subject_id)
        when table_name in ('projects', 'project_members') then (select true from projects where id = subject_id)
        when table_name = 'tasks' then (select true from tasks where id = subject_id)
        when table_name in ('tickets', 'ticket_comments') then (select true from tickets where id = subject_id)
        else false
      end
    )
  );
