import {InlineNote} from './InlineNote';
import {PENDING_LABEL} from './SyncMarker';

/** Heads the detail of a record that has a queued write. */
export function PendingNote({record}) {
  return record.isPending ? (
    <InlineNote icon="cloud-upload-outline" message={PENDING_LABEL} />
  ) : null;
}
