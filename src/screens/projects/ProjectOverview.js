import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  ChoiceSheet,
  CustomValueGroup,
  CustomerValueRow,
  DueValueRow,
  InitialsAvatar,
  PendingNote,
  RescheduleSheet,
  RowGroup,
  StatusIndicator,
  TextBlock,
  ValueRow,
} from '../../components';
import {PROJECT_STATUSES} from '../../config/projectStatuses';
import {useTenant} from '../../context/TenantContext';
import {useMemberNameLookup} from '../../services/api/directory';
import {useProjectWrites} from '../../services/api/projects';
import {SPACING} from '../../theme';
import {notifyError} from '../../utils/notifications';
import {listOptions} from '../../utils/options';
import {ProjectMembersSheet} from './ProjectMembersSheet';
import {ProgressCard} from './ProjectProgress';

const MAX_AVATAR_COUNT = 4;

function MemberAvatars({members}) {
  const hiddenCount = members.length - MAX_AVATAR_COUNT;
  return (
    <View
      accessible
      role="img"
      aria-label={members.map(member => member.name).join(', ')}
      style={styles.avatars}>
      {members.slice(0, MAX_AVATAR_COUNT).map(({userId, name}) => (
        <InitialsAvatar key={userId} name={name} size={26} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="detail" tone="secondary">
          +{hiddenCount}
        </AppText>
      )}
    </View>
  );
}

/** Everything on a project's screen above its tasks. */
export function ProjectOverview({project}) {
  const {hasPermission, isReadOnly} = useTenant();
  const {updateProject} = useProjectWrites();
  const findMemberName = useMemberNameLookup();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isEditable = hasPermission('projects:edit') && !isReadOnly;
  const members = project.memberIds.map(userId => ({
    userId,
    name: findMemberName(userId) ?? 'A member',
  }));
  const hasMembers = members.length > 0;

  function changeStatus({value: status}) {
    if (status !== project.status) {
      updateProject(project, {status}).catch(notifyError);
    }
  }

  return (
    <>
      <AppText role="heading" variant="subheading" selectable>
        {project.name}
      </AppText>
      <PendingNote record={project} />
      <ProgressCard project={project} />
      <RowGroup>
        <ValueRow label="Status" onPress={isEditable ? () => setOpenSheet('status') : undefined}>
          <StatusIndicator {...PROJECT_STATUSES[project.status]} />
        </ValueRow>
        <CustomerValueRow accountId={project.accountId} accountName={project.accountName} />
        <ValueRow
          label="Members"
          onPress={hasMembers || isEditable ? () => setOpenSheet('members') : undefined}>
          {hasMembers && <MemberAvatars members={members} />}
        </ValueRow>
        <DueValueRow
          record={project}
          onPress={isEditable ? () => setOpenSheet('dueDate') : undefined}
        />
      </RowGroup>
      <CustomValueGroup collection="projects" record={project} />
      <TextBlock title="Description" text={project.description} />
      {openSheet === 'status' && (
        <ChoiceSheet
          title="Status"
          options={listOptions(PROJECT_STATUSES)}
          value={project.status}
          onSelect={changeStatus}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'dueDate' && (
        <RescheduleSheet
          title="Due date"
          subtitle={project.name}
          date={project.dueDate}
          removeLabel="No due date"
          onChange={dueDate => updateProject(project, {dueDate}).catch(notifyError)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'members' && (
        <ProjectMembersSheet
          project={project}
          members={members}
          isEditable={isEditable}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  avatars: {flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny},
});
