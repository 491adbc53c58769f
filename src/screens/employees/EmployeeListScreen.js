import {useState} from 'react';
import {
  ActionRow,
  ChoiceField,
  FilterAction,
  Page,
  RecordList,
  RowGroup,
  SearchInput,
  SegmentedTabs,
  TransferMenu,
  WriteButton,
} from '../../components';
import {EMPLOYEE_STATUSES} from '../../config/employeeStatuses';
import {useTenant} from '../../context/TenantContext';
import {useDepartmentsQuery, useEmployeesQuery} from '../../services/api/employees';
import {hasActiveFilter} from '../../utils/blankValues';
import {listOptions} from '../../utils/options';
import {EmployeeDetailScreen} from './EmployeeDetailScreen';
import {EmployeeRow} from './EmployeeRow';

const STATUS_FILTER_OPTIONS = [{value: null, label: 'All'}, ...listOptions(EMPLOYEE_STATUSES)];

const renderEmployeeRow = employee => <EmployeeRow employee={employee} />;

function EmployeeListPage({navigation}) {
  const {employeeId, getScope, hasPermission} = useTenant();
  const [status, setStatus] = useState(null);
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState({});
  const list = useEmployeesQuery({...filters, status, search});
  const departments = useDepartmentsQuery().data?.items ?? [];
  const isFiltered = hasActiveFilter({...filters, status, search});
  const scope = getScope('employees');
  const canAddSelf = hasPermission('employees:create') && !employeeId && list.error?.status !== 403;
  const canAddOthers =
    hasPermission('employees:create') &&
    (scope === 'all' || (scope === 'team' && Boolean(employeeId)));

  const renderFilterFields = form => (
    <ChoiceField
      form={form}
      name="department"
      label="Department"
      noneLabel="Any"
      options={departments.map(({name, employeeCount}) => ({
        value: name,
        label: `${name} (${employeeCount})`,
      }))}
    />
  );

  return (
    <Page
      title="Employees"
      actions={
        <>
          <FilterAction filters={filters} onChange={setFilters} renderFields={renderFilterFields} />
          <TransferMenu list={list} />
        </>
      }
      toolbar={
        <>
          <SearchInput label="Search employees" onSearch={setSearch} />
          <SegmentedTabs options={STATUS_FILTER_OPTIONS} value={status} onChange={setStatus} />
        </>
      }
      footer={
        canAddOthers && (
          <WriteButton
            label="New employee"
            icon="plus"
            onPress={() => navigation.navigate('EmployeeForm')}
          />
        )
      }>
      <RecordList
        key={status}
        list={list}
        header={
          canAddSelf &&
          !isFiltered && (
            <RowGroup>
              <ActionRow
                label="Add me as an employee"
                icon="account-plus-outline"
                isOnlineOnly
                onPress={() => navigation.navigate('EmployeeForm', {isSelf: true})}
              />
            </RowGroup>
          )
        }
        renderRow={renderEmployeeRow}
        getSectionTitle={filters.department ? () => filters.department : undefined}
        isFiltered={isFiltered}
        emptyState={{
          icon: 'account-group-outline',
          title: 'No employees yet',
          message: canAddOthers
            ? 'Add your people to track their attendance, leave and pay.'
            : undefined,
        }}
      />
    </Page>
  );
}

/** Scope "own" reaches one record, which opens in place of a list. */
export function EmployeeListScreen({navigation}) {
  const {employeeId, getScope} = useTenant();
  return employeeId && getScope('employees') === 'own' ? (
    <EmployeeDetailScreen route={{params: {id: employeeId}}} />
  ) : (
    <EmployeeListPage navigation={navigation} />
  );
}
