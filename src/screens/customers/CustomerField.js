import {useState} from 'react';
import {InitialsAvatar, PENDING_LABEL, SearchSheet, SheetField} from '../../components';
import {useAccountNameLookup, useAccountNamesQuery} from '../../services/api/accounts';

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
