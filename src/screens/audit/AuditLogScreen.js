import {useState} from 'react';
import {
  AppText,
  ChoiceField,
  DateRangeFields,
  FilterAction,
  Page,
  RecordList,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {listPermittedModules} from '../../navigation/modules';
import {useAuditEntriesQuery} from '../../services/api/audit';
import {useMemberDirectoryQuery} from '../../services/api/directory';
import {hasActiveFilter} from '../../utils/blankValues';
import {formatRelativeDate, getTenantDate} from '../../utils/dates';
import {listOptions} from '../../utils/options';
import {AuditEntryRow} from './AuditEntryRow';
import {AuditEntrySheet} from './AuditEntrySheet';
import {AUDIT_ACTIONS} from './auditLabels';

const MODULES_WITHOUT_RECORDS = ['audit', 'clients'];

const EMPTY_STATE = {
  icon: 'history',
  title: 'No changes to show',
  message: 'Changes to the records that your role can view appear here.',
};

function FilterFields({form, hasModuleField}) {
  const tenantContext = useTenant();
  // Not MemberField, which offers only active members.
  const members = useMemberDirectoryQuery().data?.items ?? [];
  const memberOptions = members.map(member => ({value: member.userId, label: member.displayName}));
  const moduleOptions = listPermittedModules(tenantContext)
    .filter(module => !MODULES_WITHOUT_RECORDS.includes(module.name))
    .map(module => ({value: module.name, label: module.title}));
  return (
    <>
      <ChoiceField
        form={form}
        name="actorId"
        label="Member"
        noneLabel="Anyone"
        options={memberOptions}
      />
      {hasModuleField && (
        <ChoiceField
          form={form}
          name="module"
          label="Module"
          noneLabel="Any"
          options={moduleOptions}
        />
      )}
      <ChoiceField
        form={form}
        name="action"
        label="Action"
        noneLabel="Any"
        options={listOptions(AUDIT_ACTIONS)}
      />
      <DateRangeFields form={form} />
    </>
  );
}

/** The organisation's changes or, with `route.params.recordId` and its `title`, one record's. */
export function AuditLogScreen({route}) {
  const {recordId, title} = route.params ?? {};
  const {tenant, today} = useTenant();
  const [filters, setFilters] = useState({});
  const [openEntry, setOpenEntry] = useState(null);
  const list = useAuditEntriesQuery({...filters, recordId});

  return (
    <Page
      title={recordId ? 'Change history' : 'Audit log'}
      actions={
        <FilterAction
          filters={filters}
          onChange={setFilters}
          renderFields={form => <FilterFields form={form} hasModuleField={!recordId} />}
        />
      }>
      <RecordList
        list={list}
        header={
          Boolean(title) && (
            <AppText role="heading" variant="title">
              {title}
            </AppText>
          )
        }
        renderRow={entry => <AuditEntryRow entry={entry} onPress={() => setOpenEntry(entry)} />}
        getSectionTitle={entry => formatRelativeDate(getTenantDate(tenant, entry.at), today)}
        isFiltered={hasActiveFilter(filters)}
        emptyState={EMPTY_STATE}
      />
      {openEntry && <AuditEntrySheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </Page>
  );
}
