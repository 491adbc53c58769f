import {useState} from 'react';
import {useEmployeeNamesQuery} from '../../services/api/directory';
import {InitialsAvatar} from '../InitialsAvatar';
import {SearchSheet} from './SearchSheet';

/** Picks an employee who is not terminated. Takes the props of SearchSheet; the value is an employee id. */
export function EmployeeSheet(props) {
  const [search, setSearch] = useState('');
  const employees = useEmployeeNamesQuery({search, isTerminated: false});
  const options = employees.data?.map(employee => ({
    value: employee.id,
    label: employee.fullName,
    leading: <InitialsAvatar name={employee.fullName} />,
  }));
  return (
    <SearchSheet
      {...props}
      optionsQuery={{...employees, data: options}}
      search={search}
      onSearch={setSearch}
    />
  );
}
