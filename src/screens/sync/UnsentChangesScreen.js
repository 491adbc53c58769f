import {useState} from 'react';
import {
  ActionButton,
  Glyph,
  InlineNote,
  ListRow,
  Page,
  PENDING_LABEL,
  RecordList,
} from '../../components';
import {useIsOnline} from '../../context/ServicesContext';
import {useProfile, useUserSession} from '../../context/UserSessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useStore} from '../../hooks/useStore';
import {describeError} from '../../services/api/describeError';
import {joinDetails} from '../../utils/text';
import {describeUnsentReason} from './describeUnsentReason';
import {QueueEntrySheet} from './QueueEntrySheet';

const EMPTY_STATE = {
  icon: 'cloud-check-outline',
  title: 'Everything is sent',
  message: 'Changes you make offline wait here until they sync.',
};
const getSectionTitle = entry => (entry.state === 'unsent' ? 'Not sent' : PENDING_LABEL);

export function UnsentChangesScreen() {
  const {writeQueue} = useUserSession();
  const {memberships} = useProfile();
  const {entries, lastError} = useStore(writeQueue.store);
  const isOnline = useIsOnline();
  const [selectedId, setSelectedId] = useState(null);

  const unsentEntries = entries.filter(entry => entry.state === 'unsent');
  const waitingEntries = entries.filter(entry => entry.state === 'waiting');
  const selectedEntry = entries.find(entry => entry.id === selectedId);
  const [retryAll, isRetrying] = useAsyncAction(() =>
    writeQueue.retryEntries(unsentEntries.map(entry => entry.id)),
  );
  const findTenant = ({tenantId}) =>
    memberships.find(membership => membership.tenantId === tenantId)?.tenant;
  const isStalled = isOnline && lastError && waitingEntries.length > 0;

  return (
    <Page
      title="Unsent changes"
      footer={
        unsentEntries.length > 0 && (
          <ActionButton label="Try all again" isLoading={isRetrying} onPress={retryAll} />
        )
      }>
      <RecordList
        list={{status: 'ready', data: [...unsentEntries, ...waitingEntries]}}
        header={
          isStalled && (
            <InlineNote
              tone="warning"
              message={describeError(lastError)}
              action={{label: 'Send now', onPress: writeQueue.replayNow}}
            />
          )
        }
        emptyState={EMPTY_STATE}
        getSectionTitle={getSectionTitle}
        renderRow={entry => (
          <ListRow
            title={entry.label}
            subtitle={joinDetails(
              memberships.length > 1 && findTenant(entry)?.name,
              entry.state === 'unsent' && describeUnsentReason(entry, findTenant(entry)),
            )}
            leading={
              entry.state === 'unsent' ? (
                <Glyph name="alert-circle-outline" tone="danger" />
              ) : (
                <Glyph name="cloud-upload-outline" />
              )
            }
            onPress={() => setSelectedId(entry.id)}
          />
        )}
      />
      {selectedEntry && (
        <QueueEntrySheet
          entry={selectedEntry}
          tenant={findTenant(selectedEntry)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Page>
  );
}
