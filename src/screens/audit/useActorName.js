import {useMemberNameLookup} from '../../services/api/directory';

/** A change without an actor is the platform operator's, such as a new plan. */
export function useActorName({actorId}) {
  const name = useMemberNameLookup()(actorId);
  return actorId ? (name ?? 'A former member') : 'Firmstead';
}
