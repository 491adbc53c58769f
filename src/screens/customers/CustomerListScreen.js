import {useState} from 'react';
import {Page, RecordList, SearchInput, TransferMenu, WriteButton} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useAccountsQuery} from '../../services/api/accounts';
import {CustomerRow} from './CustomerRow';

const renderCustomerRow = account => <CustomerRow account={account} />;

export function CustomerListScreen({navigation}) {
  const [search, setSearch] = useState('');
  const list = useAccountsQuery({search});
  const canCreate = useTenant().hasPermission('accounts:create');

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
        renderRow={renderCustomerRow}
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
