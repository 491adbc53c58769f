import {usePendingLedgerWriteCount} from '../services/api/ledger';
import {formatCount} from '../utils/text';
import {InlineNote} from './InlineNote';

export function PendingTotalsNote() {
  const pendingCount = usePendingLedgerWriteCount();
  return (
    pendingCount > 0 && (
      <InlineNote
        icon="cloud-upload-outline"
        message={`Totals leave out ${formatCount(pendingCount, 'unsent change')}.`}
      />
    )
  );
}
