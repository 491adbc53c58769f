import {FallbackPage} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useEmployeeQuery} from '../../services/api/employees';
import {CreateEmployeeForm} from './CreateEmployeeForm';
import {EditEmployeeForm} from './EditEmployeeForm';

/** Edits the employee of `route.params.id`, or creates one: the user's own with `route.params.isSelf`. */
export function EmployeeFormScreen({navigation, route}) {
  const {id, isSelf = false} = route.params ?? {};
  const {hasPermission} = useTenant();
  const query = useEmployeeQuery(id);

  function openNextScreen({recordId}) {
    if (isSelf && hasPermission('attendance:view')) {
      // Returns to Attendance when it is in the stack, and otherwise replaces the form with it.
      navigation.popTo('Attendance', {view: 'own'});
    } else {
      navigation.replace('EmployeeDetail', {id: recordId});
    }
  }

  if (!id) {
    return <CreateEmployeeForm isSelf={isSelf} onSaved={openNextScreen} />;
  }
  if (!query.data) {
    return <FallbackPage title="Edit employee" query={query} />;
  }
  return <EditEmployeeForm employee={query.data} onSaved={() => navigation.goBack()} />;
}
