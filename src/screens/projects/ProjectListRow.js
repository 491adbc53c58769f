import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {DueDetails, ListRow, PENDING_LABEL, StatusIndicator} from '../../components';
import {PROJECT_STATUSES} from '../../config/projectStatuses';
import {joinDetails} from '../../utils/text';
import {ProgressLine} from './ProjectProgress';

function ProjectListRowContent({project, showsCustomer = true}) {
  const navigation = useNavigation();
  const details = joinDetails(
    showsCustomer && project.accountName,
    project.isPending && PENDING_LABEL,
  );
  return (
    <ListRow
      title={project.name}
      subtitle={
        <>
          <DueDetails record={project} details={details} />
          <ProgressLine project={project} />
        </>
      }
      trailing={<StatusIndicator {...PROJECT_STATUSES[project.status]} />}
      hasChevron={false}
      onPress={() => navigation.navigate('ProjectDetail', {id: project.id})}
    />
  );
}

export const ProjectListRow = memo(ProjectListRowContent);
