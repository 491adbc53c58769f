import {useNavigation} from '@react-navigation/native';
import {RowGroup} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useTasksQuery} from '../../services/api/tasks';
import {TaskRow} from '../tasks/TaskRow';

const SHOWN_TASK_COUNT = 3;

/** Uses the same query as "My tasks", which is then available offline too. */
export function NextTasks() {
  const navigation = useNavigation();
  const {userId} = useTenant();
  const {data: tasks = []} = useTasksQuery({assigneeId: userId, isOpen: true, sort: 'dueDate'});
  return (
    <RowGroup
      title="Your next tasks"
      action={{label: 'View tasks', onPress: () => navigation.navigate('Tasks')}}>
      {tasks.slice(0, SHOWN_TASK_COUNT).map(task => (
        <TaskRow key={task.id} task={task} />
      ))}
    </RowGroup>
  );
}
