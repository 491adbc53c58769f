import {useNavigation} from '@react-navigation/native';
import {useTenant} from '../context/TenantContext';
import {useProjectQuery} from '../services/api/projects';
import {ValueRow} from './ValueRow';

/** Names a task's project, and opens it when it is within the member's scope. */
export function ProjectValueRow({projectId, projectName}) {
  const navigation = useNavigation();
  const {hasPermission, getScope} = useTenant();
  const isViewable = hasPermission('projects:view') && Boolean(projectId);
  const hasFullScope = getScope('projects') === 'all';
  const scopedProject = useProjectQuery(isViewable && !hasFullScope ? projectId : undefined).data;
  const canOpen = isViewable && (hasFullScope || Boolean(scopedProject));
  return (
    <ValueRow
      label="Project"
      value={projectName}
      onPress={canOpen ? () => navigation.navigate('ProjectDetail', {id: projectId}) : undefined}
    />
  );
}
