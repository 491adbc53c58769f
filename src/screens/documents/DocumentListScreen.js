import {useState} from 'react';
import {
  ChoiceField,
  EmployeeSheet,
  FilterAction,
  Page,
  RecordList,
  SearchInput,
  SegmentedTabs,
  SheetField,
  TransferMenu,
  WriteButton,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useListFilters} from '../../hooks/useListFilters';
import {
  EXPIRY_WARNING_DAY_COUNT,
  getExpiryStatus,
  useDocumentsQuery,
  useDocumentSuggestionsQuery,
} from '../../services/api/documents';
import {listLabelOptions} from '../../utils/labels';
import {listOptions} from '../../utils/options';
import {DocumentRow} from './DocumentRow';

const VIEWS = {
  all: {label: 'All', filters: {sort: 'newest'}},
  flagged: {label: 'Needs renewing', filters: {sort: 'expiresOn', isFlagged: true}},
};

const EXPIRY_SECTIONS = {expired: 'Expired', expiring: `Next ${EXPIRY_WARNING_DAY_COUNT} days`};

const NOTHING_TO_RENEW = {
  icon: 'check-circle-outline',
  title: 'Nothing to renew',
  message: `No document has expired, or expires in the next ${EXPIRY_WARNING_DAY_COUNT} days.`,
};

/** `route.params` may hold the `employeeId` and `employeeName` whose documents it lists, and the first `view`. */
export function DocumentListScreen({navigation, route}) {
  const {employeeId, employeeName} = route.params ?? {};
  const {employeeId: ownEmployeeId, getScope, hasPermission, today} = useTenant();
  const [view, setView] = useState(route.params?.view ?? 'all');
  const {filters, setFilters, setSearch, criteria, isFiltered} = useListFilters();
  const [employeeNames, setEmployeeNames] = useState({});
  const list = useDocumentsQuery({employeeId, ...criteria, ...VIEWS[view].filters});
  const categories = useDocumentSuggestionsQuery().data?.categories ?? [];
  const hasFullScope = getScope('documents') === 'all';
  const showsEmployees = hasFullScope && !employeeId;
  const canCreate = hasPermission('documents:create') && (hasFullScope || Boolean(ownEmployeeId));

  const renderFilterFields = form => (
    <>
      {showsEmployees && (
        <SheetField
          form={form}
          name="employeeId"
          label="Employee"
          noneLabel="Anyone"
          Sheet={EmployeeSheet}
          getText={id => employeeNames[id]}
          onSelect={({value, label}) => setEmployeeNames({...employeeNames, [value]: label})}
        />
      )}
      <ChoiceField
        form={form}
        name="category"
        label="Category"
        noneLabel="Any"
        options={listLabelOptions(categories)}
      />
    </>
  );

  const noDocuments = {
    icon: 'file-document-outline',
    title: 'No documents yet',
    message: canCreate ? 'Add contracts, ID and certificates to keep them to hand.' : undefined,
  };

  return (
    <Page
      title={employeeName ?? 'Documents'}
      actions={
        <>
          <FilterAction filters={filters} onChange={setFilters} renderFields={renderFilterFields} />
          <TransferMenu list={list} />
        </>
      }
      toolbar={
        <>
          <SearchInput label="Search documents" onSearch={setSearch} />
          <SegmentedTabs options={listOptions(VIEWS)} value={view} onChange={setView} />
        </>
      }
      footer={
        canCreate && (
          <WriteButton
            label="New document"
            icon="plus"
            onPress={() => navigation.navigate('DocumentForm', {employeeId, employeeName})}
          />
        )
      }>
      <RecordList
        key={view}
        list={list}
        renderRow={document => <DocumentRow document={document} showsEmployee={showsEmployees} />}
        getSectionTitle={
          view === 'flagged'
            ? document => EXPIRY_SECTIONS[getExpiryStatus(document, today)]
            : undefined
        }
        isFiltered={isFiltered}
        emptyState={view === 'flagged' ? NOTHING_TO_RENEW : noDocuments}
      />
    </Page>
  );
}
