import {useState} from 'react';
import {
  InitialsAvatar,
  ListRow,
  Page,
  PENDING_LABEL,
  RecordList,
  SearchInput,
  SyncMarker,
  WriteButton,
} from '../../components';
import {TransferMenu} from '../../components/lists/TransferMenu';
import {useTenant} from '../../context/TenantContext';
import {useAccountsQuery} from '../../services/api/accounts';
import {joinDetails} from '../../utils/text';

export function CustomerListScreen({navigation}) {
  const [search, setSearch] = useState('');
  const list = useAccountsQuery({search});
  const canCreate = useTenant().hasPermission('accounts:create');

  const renderRow = account => (
    <ListRow
      title={account.name}
      subtitle={joinDetails(
        account.contactName || account.contactEmail,
        account.isPending && PENDING_LABEL,
      )}
      leading={<InitialsAvatar name={account.name} isSquare />}
      trailing={account.isPending && <SyncMarker />}
      onPress={() => navigation.navigate('CustomerDetail', {id: account.id})}
    />
  );

  return (
    <Page
      title="Customers"
      actions={<TransferMenu list={list} />}
      toolbar={<SearchInput label="Search customers" onSearch={setSearch} />}
      footer={
        canCreate && (
          <WriteButton
            label="New customer"
            icon="plus"
            onPress={() => navigation.navigate('CustomerForm')}
          />
        )
      }>
      <RecordList
        list={list}
        renderRow={renderRow}
        isFiltered={Boolean(search)}
        emptyState={{
          icon: 'domain',
          title: 'No customers yet',
          message: canCreate ? 'Add a customer, or convert a lead into one.' : undefined,
        }}
      />
    </Page>
  );
}
