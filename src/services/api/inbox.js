import {useMemo} from 'react';
import {useTenant} from '../../context/TenantContext';
import {useUserSession} from '../../context/UserSessionContext';
import {useResourceQuery} from './hooks/useResourceQuery';
import {useWriteEffects} from './hooks/useWriteEffects';
import {LEAVE} from './leave';

/** @typedef {import('./schema').components['schemas']} Schemas */

const INBOX_NAME = 'inbox';
const SOURCE_COLLECTIONS = [
  INBOX_NAME,
  'documents',
  'leads',
  'leave',
  'payroll',
  'payslips',
  'tasks',
  'tickets',
];

function endsPendingStatus({type, values}) {
  return type === 'delete' || (values?.status ?? 'pending') !== 'pending';
}

/**
 * The Inbox, with the user's queued read marks and leave decisions laid over it.
 * @returns {import('./hooks/queryState').QueryState & {data?: Schemas['InboxItem'][], unreadItems: Schemas['InboxItem'][]}}
 */
export function useInboxQuery() {
  const query = useResourceQuery({path: '/inbox', dependsOn: SOURCE_COLLECTIONS});
  const readEffects = useWriteEffects(INBOX_NAME, query.requestedAt);
  const leaveEffects = useWriteEffects(LEAVE.name, query.requestedAt);
  const serverItems = query.data?.items;

  const items = useMemo(() => {
    const readKeys = new Set(readEffects.flatMap(effect => effect.values.keys));
    const decidedIds = new Set(
      leaveEffects.filter(endsPendingStatus).map(effect => effect.recordId),
    );
    return serverItems
      ?.filter(item => item.kind !== 'leaveToApprove' || !decidedIds.has(item.recordId))
      .map(item => (readKeys.has(item.key) ? {...item, isRead: true} : item));
  }, [leaveEffects, readEffects, serverItems]);

  return {...query, data: items, unreadItems: items?.filter(item => !item.isRead) ?? []};
}

/** Returns a function that queues read marks for `items`. It names them, so later items stay unread. */
export function useMarkItemsRead() {
  const {tenant} = useTenant();
  const {writeQueue} = useUserSession();
  return function markItemsRead(items) {
    /** @type {Schemas['InboxRead']} */
    const body = {keys: items.map(item => item.key)};
    return writeQueue.submitWrite({
      tenantId: tenant.id,
      label: 'Mark as read in the Inbox',
      request: {method: 'post', path: '/inbox/read', body},
      effects: [{collection: INBOX_NAME, type: 'update', recordId: body.keys[0], values: body}],
    });
  };
}
