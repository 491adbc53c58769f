import {StyleSheet} from 'react-native';
import {useMemberNameLookup} from '../services/api/directory';
import {AppText} from './AppText';
import {InitialsAvatar} from './InitialsAvatar';

/** A member's initials and name, for the value of a ValueRow. */
export function MemberName({userId, placeholder = 'Unassigned'}) {
  const name = useMemberNameLookup()(userId);
  if (!name) {
    return <AppText tone="muted">{userId ? 'A member' : placeholder}</AppText>;
  }
  return (
    <>
      <InitialsAvatar name={name} size={26} />
      <AppText numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({name: {flexShrink: 1}});
