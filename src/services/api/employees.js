import {useTenant} from '../../context/TenantContext';
import {compareBy} from '../../utils/comparators';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';
import {useOnlineWrite} from './hooks/useOnlineWrite';
import {useQueuedWrites} from './hooks/useQueuedWrites';
import {useRecordQuery} from './hooks/useRecordQuery';
import {useResourceQuery} from './hooks/useResourceQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const EMPLOYEES = defineCollection({
  name: 'employees',
  dependsOn: ['leave', 'members'],
  getSearchText: ({fullName, email, department, title}) =>
    [fullName, email, department, title].join(' '),
  getComparator: () => compareBy(employee => employee.fullName.normalize('NFD').toLowerCase()),
});

/**
 * @param {import('./schema').operations['listEmployees']['parameters']['query']} filters
 * @returns {{data?: Schemas['Employee'][]}}
 */
export function useEmployeesQuery(filters) {
  return useListQuery(EMPLOYEES, filters);
}

/** @returns {{data?: Schemas['Employee']}} */
export function useEmployeeQuery(id) {
  return useRecordQuery(EMPLOYEES, id);
}

/** @returns {{data?: Schemas['DepartmentList']}} */
export function useDepartmentsQuery() {
  return useResourceQuery({path: '/employees/departments', dependsOn: ['employees']});
}

/** `predictedValues` carries the `managerName` that the server will add. */
export function useEmployeeWrites() {
  const {today} = useTenant();
  const writes = useQueuedWrites(EMPLOYEES);
  const sendWrite = useOnlineWrite();

  /** @param {Schemas['EmployeeUpdate']} body Without pay. */
  const updateEmployee = (employee, body, predictedValues) =>
    writes.updateRecord({
      label: `Change to employee: ${employee.fullName}`,
      id: employee.id,
      body,
      predictedValues,
    });

  return {
    /** @param {Schemas['EmployeeCreate']} body Without pay. */
    createEmployee: (body, predictedValues) =>
      writes.createRecord({
        label: `New employee: ${body.fullName}`,
        body,
        predictedValues: {status: 'active', ...predictedValues},
      }),

    /**
     * For a body with pay, and for the user's own record, whose link the next screen needs.
     * @param {Schemas['EmployeeCreate']} body
     */
    async createEmployeeOnline(body) {
      const result = await sendWrite(
        {method: 'post', path: EMPLOYEES.path, body},
        {changes: ['employees', 'directory', 'attendance', 'leave', 'tenant']},
      );
      return {isQueued: false, recordId: result.id, result};
    },

    updateEmployee,

    /** @param {Schemas['EmployeeUpdate']} body */
    updatePay: (employee, body) =>
      sendWrite(
        {method: 'patch', path: `${EMPLOYEES.path}/${employee.id}`, body},
        {changes: ['employees']},
      ),

    terminateEmployee: (employee, terminationDate) =>
      updateEmployee(
        employee,
        {status: 'terminated', terminationDate},
        {status: terminationDate > today ? 'active' : 'terminated'},
      ),

    reinstateEmployee: employee =>
      updateEmployee(employee, {status: 'active', terminationDate: null}),

    deleteEmployee: employee =>
      writes.deleteRecord({label: `Delete employee: ${employee.fullName}`, id: employee.id}),
  };
}
