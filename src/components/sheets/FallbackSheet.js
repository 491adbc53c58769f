import {QueryFallback} from '../QueryFallback';
import {BottomSheet} from './BottomSheet';

/** The whole sheet while the query that it needs is loading, offline or failed. */
export function FallbackSheet({title, query, onClose}) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <QueryFallback query={query} />
    </BottomSheet>
  );
}
