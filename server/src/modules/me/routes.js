import {InvalidReferenceError} from '../../errors.js';
import {defineRoute} from '../../http/defineRoute.js';
import {accountRoutes} from './accountRoutes.js';
import {getProfile, updateUser} from './queries.js';
import {profileSchema, profileUpdateSchema} from './schemas.js';

function assertMemberOfTenant({memberships}, tenantId) {
  if (!memberships.some(membership => membership.tenantId === tenantId)) {
    throw new InvalidReferenceError('lastTenantId', tenantId, 'tenant of the caller');
  }
}

const getProfileRoute = defineRoute({
  operationId: 'getProfile',
  summary: 'Get the caller with their active memberships and pending invites',
  method: 'get',
  path: '/me',
  access: 'user',
  response: profileSchema,
  handler: ({transaction, session}) => getProfile(transaction, session.userId),
});

const updateProfileRoute = defineRoute({
  operationId: 'updateProfile',
  summary: "Change the caller's display name or last tenant",
  method: 'patch',
  path: '/me',
  access: 'user',
  body: profileUpdateSchema,
  response: profileSchema,
  async handler({transaction, session, body, dependencies}) {
    await updateUser(transaction, session.userId, body);
    const profile = await getProfile(transaction, session.userId);
    if (body.lastTenantId) {
      assertMemberOfTenant(profile, body.lastTenantId);
    }
    if (body.displayName) {
      for (const {tenantId} of profile.memberships) {
        transaction.afterCommit(() =>
          dependencies.liveUpdates.publishChanges(tenantId, ['members', 'directory']),
        );
      }
    }
    return profile;
  },
});

export const routes = [getProfileRoute, updateProfileRoute, ...accountRoutes];
