import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListRow, RowGroup, StatusIndicator} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {formatRelativeDate} from '../../utils/dates';
import {isOverdue} from '../../utils/dueDates';
import {joinDetails} from '../../utils/text';

function NextTaskRowContent({task}) {
  const navigation = useNavigation();
  const {today} = useTenant();
  return (
    <ListRow
      title={task.title}
      subtitle={joinDetails(
        task.projectName,
        task.dueDate && formatRelativeDate(task.dueDate, today),
      )}
      trailing={isOverdue(task, today) && <StatusIndicator label="Overdue" tone="danger" />}
      onPress={() => navigation.navigate('TaskDetail', {id: task.id})}
    />
  );
}

const NextTaskRow = memo(NextTaskRowContent);

function NextTasksContent({tasks}) {
  const navigation = useNavigation();
  return (
    <RowGroup
      title="Your next tasks"
      action={{label: 'View tasks', onPress: () => navigation.navigate('Tasks')}}>
      {tasks.map(task => (
        <NextTaskRow key={task.id} task={task} />
      ))}
    </RowGroup>
  );
}

export const NextTasks = memo(NextTasksContent);
