import {useState} from 'react';
import {useAccountNameLookup, useAccountNamesQuery} from '../../services/api/accounts';
import {InitialsAvatar} from '../InitialsAvatar';
import {SearchSheet} from '../sheets/SearchSheet';
import {PENDING_LABEL} from '../SyncMarker';
import {SheetField} from './SheetField';

function CustomerSheet(props) {
  const [search, setSearch] = useState('');
  const accounts = useAccountNamesQuery({search});
  const options = accounts.data?.map(account => ({
    value: account.id,
    label: account.name,
    description: account.isPending ? PENDING_LABEL : undefined,
    leading: <InitialsAvatar name={account.name} isSquare />,
  }));
  return (
    <SearchSheet
      {...props}
      optionsQuery={{...accounts, data: options}}
      search={search}
      onSearch={setSearch}
    />
  );
}

/** Holds `accountId`. Takes the props of SheetField. */
export function CustomerField(props) {
  return (
    <SheetField
      name="accountId"
      label="Customer"
      Sheet={CustomerSheet}
      getText={useAccountNameLookup()}
      {...props}
    />
  );
}
