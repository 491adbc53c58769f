import {FallbackPage, Page, RecordActions, WriteButton} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {isLeadOpen} from '../../services/api/leadRules';
import {useLeadQuery, useLeadWrites} from '../../services/api/leads';
import {LeadActivityList} from './LeadActivityList';
import {LeadOverview} from './LeadOverview';
import {useLeadMoves} from './useLeadMoves';

function LeadAction({lead}) {
  const {moveLead} = useLeadMoves(lead);
  return lead.status === 'lost' ? (
    <WriteButton label="Reopen lead" variant="secondary" onPress={() => moveLead('new')} />
  ) : (
    <WriteButton label="Convert to customer" onPress={() => moveLead('converted')} />
  );
}

export function LeadDetailScreen({route}) {
  const {hasPermission} = useTenant();
  const query = useLeadQuery(route.params.id);
  const {deleteLead} = useLeadWrites();
  const lead = query.data;

  if (!lead) {
    return <FallbackPage title="Lead" query={query} />;
  }

  const canEdit = hasPermission('leads:edit');
  const hasAction =
    lead.status === 'lost' || (isLeadOpen(lead) && hasPermission('accounts:create'));

  return (
    <Page
      title="Lead"
      actions={
        <RecordActions
          recordId={lead.id}
          recordName={lead.name}
          formRoute="LeadForm"
          canEdit={canEdit}
          canDelete={hasPermission('leads:delete')}
          deletion={{
            noun: 'lead',
            message: 'It will be deleted for everyone, with its notes and activity.',
            deleteRecord: () => deleteLead(lead),
          }}
        />
      }
      footer={canEdit && hasAction && <LeadAction lead={lead} />}>
      <LeadActivityList
        lead={lead}
        header={<LeadOverview lead={lead} />}
        onRefresh={query.refetch}
      />
    </Page>
  );
}
