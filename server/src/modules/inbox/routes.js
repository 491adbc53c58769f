import {defineRoute} from '../../http/defineRoute.js';
import {getInbox, markItemsRead} from './queries.js';
import {inboxReadSchema, inboxSchema} from './schemas.js';

const getInboxRoute = defineRoute({
  operationId: 'getInbox',
  summary: "List the caller's Inbox items, by kind",
  method: 'get',
  path: '/inbox',
  access: 'member',
  response: inboxSchema,
  handler: ({transaction}) => getInbox(transaction),
});

const markInboxItemsReadRoute = defineRoute({
  operationId: 'markInboxItemsRead',
  summary: 'Mark items as read. A key that names no current item is ignored',
  method: 'post',
  path: '/inbox/read',
  access: 'member',
  body: inboxReadSchema,
  changes: [],
  allowsExpiredPlan: true,
  handler({transaction, member, body, dependencies}) {
    transaction.afterCommit(() => dependencies.liveUpdates.publishOwnChanges(member, ['inbox']));
    return markItemsRead(transaction, body.keys);
  },
});

export const routes = [getInboxRoute, markInboxItemsReadRoute];
