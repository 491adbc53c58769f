import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListRow, RowGroup, StatusIndicator} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {formatRelativeDate} from '../../utils/dates';
import {isOverdue} from '../../utils/dueDates';
import {joinDetails} from '../../utils/text';

function NextTasksContent({tasks}) {
  const navigation = useNavigation();
  const {today} = useTenant();
  return (
    <RowGroup
      title="Your next tasks"
      action={{label: 'View tasks', onPress: () => navigation.navigate('Tasks')}}>
      {tasks.map(task => (
        <ListRow
          key={task.id}
          title={task.title}
          subtitle={joinDetails(
            task.projectName,
            task.dueDate && formatRelativeDate(task.dueDate, today),
          )}
          trailing={isOverdue(task, today) && <StatusIndicator label="Overdue" tone="danger" />}
          onPress={() => navigation.navigate('TaskDetail', {id: task.id})}
        />
      ))}
    </RowGroup>
  );
}

export const NextTasks = memo(NextTasksContent);
