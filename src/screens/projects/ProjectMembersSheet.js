import {useState} from 'react';
import {
  ActionRow,
  BottomSheet,
  InitialsAvatar,
  ListRow,
  MemberSheet,
  RowGroup,
} from '../../components';
import {useProjectWrites} from '../../services/api/projects';
import {notifyError} from '../../utils/notifications';

/** Lists the project's `members`, each `{userId, name}`, and adds one when `isEditable`. */
export function ProjectMembersSheet({project, members, isEditable, onClose}) {
  const {updateProject} = useProjectWrites();
  const [isAdding, setIsAdding] = useState(false);

  function addMember({value: userId}) {
    if (!project.memberIds.includes(userId)) {
      updateProject(project, {memberIds: [...project.memberIds, userId]}).catch(notifyError);
    }
  }

  if (isAdding) {
    return (
      <MemberSheet title="Add a member" onSelect={addMember} onClose={() => setIsAdding(false)} />
    );
  }
  return (
    <BottomSheet title="Members" onClose={onClose}>
      <RowGroup>
        {members.map(({userId, name}) => (
          <ListRow key={userId} title={name} leading={<InitialsAvatar name={name} />} />
        ))}
        {isEditable && (
          <ActionRow label="Add a member" icon="plus" onPress={() => setIsAdding(true)} />
        )}
      </RowGroup>
    </BottomSheet>
  );
}
