import {BottomSheet, Glyph, ListRow, RowGroup} from '../../components';
import {LEAD_STATUSES} from '../../config/leadStatuses';

/** `moves` is the result of `useLeadMoves`. */
export function MoveLeadSheet({lead, moves, onClose}) {
  function selectStatus(status) {
    onClose();
    moves.moveLead(status);
  }

  return (
    <BottomSheet title="Move to" subtitle={lead.name} onClose={onClose}>
      <RowGroup>
        {moves.targetStatuses.map(status => (
          <ListRow
            key={status}
            title={LEAD_STATUSES[status].label}
            leading={<Glyph name="circle" size={10} tone={LEAD_STATUSES[status].tone} />}
            hasChevron={status === 'converted'}
            onPress={() => selectStatus(status)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
