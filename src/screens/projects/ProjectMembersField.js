import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  ActionRow,
  FieldFrame,
  IconAction,
  InitialsAvatar,
  ListRow,
  MemberSheet,
  RowGroup,
  useField,
} from '../../components';
import {useMemberNameLookup} from '../../services/api/directory';
import {SPACING} from '../../theme';

/** Holds `memberIds`. */
export function ProjectMembersField({form}) {
  const {value: memberIds, onChange, errorMessage} = useField({form, name: 'memberIds'});
  const findMemberName = useMemberNameLookup();
  const [isAdding, setIsAdding] = useState(false);

  function renderMember(userId) {
    const name = findMemberName(userId) ?? 'A member';
    return (
      <ListRow
        key={userId}
        title={name}
        leading={<InitialsAvatar name={name} size={30} />}
        trailing={
          <View style={styles.removeButton}>
            <IconAction
              icon="close"
              label={`Remove ${name}`}
              tone="secondary"
              onPress={() => onChange(memberIds.filter(memberId => memberId !== userId))}
            />
          </View>
        }
      />
    );
  }

  return (
    <FieldFrame label="Members" errorMessage={errorMessage}>
      <RowGroup>
        {memberIds.map(renderMember)}
        <ActionRow label="Add a member" icon="plus" onPress={() => setIsAdding(true)} />
      </RowGroup>
      {isAdding && (
        <MemberSheet
          title="Add a member"
          onSelect={({value}) => onChange([...new Set([...memberIds, value])])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </FieldFrame>
  );
}

// The touch target overlaps the row's padding.
const styles = StyleSheet.create({
  removeButton: {marginVertical: -SPACING.small, marginRight: -SPACING.medium},
});
