import {useState} from 'react';
import {useTenant} from '../../context/TenantContext';
import {useMemberDirectoryQuery} from '../../services/api/directory';
import {matchesSearch} from '../../utils/text';
import {InitialsAvatar} from '../InitialsAvatar';
import {SearchSheet} from './SearchSheet';

/** Picks an active member, with the user first. Takes the props of SearchSheet; the value is a user id. */
export function MemberSheet(props) {
  const {userId} = useTenant();
  const [search, setSearch] = useState('');
  const directory = useMemberDirectoryQuery();
  const options = directory.data?.items
    .filter(member => member.isActive && matchesSearch(member.displayName, search))
    .sort((first, second) => Number(second.userId === userId) - Number(first.userId === userId))
    .map(member => ({
      value: member.userId,
      label: member.displayName,
      description: member.userId === userId ? 'You' : undefined,
      leading: <InitialsAvatar name={member.displayName} />,
    }));
  return (
    <SearchSheet
      {...props}
      optionsQuery={{...directory, data: options}}
      search={search}
      onSearch={setSearch}
    />
  );
}
