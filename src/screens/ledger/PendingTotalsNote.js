import {InlineNote} from '../../components';
import {usePendingLedgerWriteCount} from '../../services/api/ledger';
import {formatCount} from '../../utils/text';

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
