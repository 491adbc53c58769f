import {useNavigation} from '@react-navigation/native';
import {InlineNote} from '../../components';
import {useDuplicateLeads} from '../../services/api/leads';
import {formatCount} from '../../utils/text';

function describeMatch({matchesEmail, matchesPhone}) {
  return [matchesEmail && 'e-mail address', matchesPhone && 'phone number']
    .filter(Boolean)
    .join(' and ');
}

/** Names the newest other lead with this `email` or `phone`. Renders nothing without one. */
export function DuplicateHint({email, phone, excludeId}) {
  const navigation = useNavigation();
  const [duplicate, ...others] = useDuplicateLeads({email, phone, excludeId});
  if (!duplicate) {
    return null;
  }
  const name = duplicate.company ? `${duplicate.name} (${duplicate.company})` : duplicate.name;
  const otherMatches =
    others.length > 0
      ? ` ${formatCount(others.length, 'other lead matches', 'other leads match')} too.`
      : '';
  return (
    <InlineNote
      tone="warning"
      message={`Possible duplicate: ${name} has the same ${describeMatch(duplicate)}.${otherMatches}`}
      action={{label: 'View', onPress: () => navigation.push('LeadDetail', {id: duplicate.id})}}
    />
  );
}
