import {replaceEqualDeep} from '@tanstack/react-query';
import {createStore} from '../../utils/createStore';
import {repeatUntilAnswered} from '../api/repeatUntilAnswered';

function findMembership(profile, tenantId) {
  return profile.memberships.find(membership => membership.tenantId === tenantId);
}

function describeAccess(membership) {
  return JSON.stringify([
    membership?.role.permissions,
    membership?.role.scopes,
    membership?.employeeId,
  ]);
}

/** A sole membership opens directly. Otherwise the user chooses in the Tenant Picker. */
function resolveActiveTenantId(profile, tenantId) {
  if (findMembership(profile, tenantId)) {
    return tenantId;
  }
  const hasSoleChoice = profile.memberships.length === 1 && profile.invites.length === 0;
  return hasSoleChoice ? profile.memberships[0].tenantId : null;
}

/** Holds the result of GET /me and the active tenant, and keeps both for a start without a network. */
export function createProfileStore({api, readCache}) {
  /** `profile` is a {@link import('../api/schema').components['schemas']['Profile']}. */
  const store = createStore({profile: null, activeTenantId: null, error: null});
  let currentRefresh = Promise.resolve();
  let nextRefresh = null;
  let hasOutdatedRows = false;

  function saveState(profile, tenantId) {
    const state = {
      // Unchanged parts keep their identity, so that a refresh renders nothing again.
      profile: replaceEqualDeep(store.getState().profile, profile),
      activeTenantId: resolveActiveTenantId(profile, tenantId),
    };
    store.setState({...state, error: null});
    // While the older profile stays stored, the next start sees the change again and repeats the deletion.
    if (!hasOutdatedRows) {
      readCache.saveProfileState(state);
    }
  }

  async function restoreProfile() {
    store.setState(await readCache.loadProfileState());
  }

  /** Keeps only what is known to have been cached under the access that `profile` gives. */
  async function clearOutdatedCaches(profile) {
    const unchangedTenantIds = (store.getState().profile?.memberships ?? [])
      .filter(
        membership =>
          describeAccess(membership) ===
          describeAccess(findMembership(profile, membership.tenantId)),
      )
      .map(membership => membership.tenantId);
    await readCache.clearOtherTenants(unchangedTenantIds).catch(() => {
      hasOutdatedRows = true;
    });
  }

  async function fetchProfile() {
    try {
      const profile = await api.sendRequest({path: '/me'});
      await clearOutdatedCaches(profile);
      saveState(profile, store.getState().activeTenantId);
    } catch (error) {
      store.setState({error});
    }
  }

  /**
   * Resolves once the store holds a profile requested after this call, or the `error` of that request.
   * Requests run one at a time, and calls made during one share the next.
   */
  function refreshProfile() {
    nextRefresh ??= currentRefresh.then(() => {
      nextRefresh = null;
      currentRefresh = fetchProfile();
      return currentRefresh;
    });
    return nextRefresh;
  }

  /** As `refreshProfile`, but outlasts a short outage, and rejects when the profile stays outdated. */
  function requireFreshProfile() {
    return repeatUntilAnswered(async () => {
      await refreshProfile();
      const {error} = store.getState();
      if (error) {
        throw error;
      }
    });
  }

  /** Shows the answer to a queued PATCH of /me or /tenant, because the next refresh can fail. */
  function confirmUpdate({tenantId, request: {path}}, result) {
    const {profile, activeTenantId} = store.getState();
    if (profile && path === '/me') {
      saveState({...profile, user: result.user}, activeTenantId);
    } else if (profile && path === '/tenant') {
      const memberships = profile.memberships.map(membership =>
        membership.tenantId === tenantId ? {...membership, tenant: result} : membership,
      );
      saveState({...profile, memberships}, activeTenantId);
    }
  }

  function selectTenant(tenantId) {
    const {profile} = store.getState();
    saveState({...profile, user: {...profile.user, lastTenantId: tenantId}}, tenantId);
    // Only marks the last tenant on other devices, so a failure loses nothing.
    api.sendRequest({method: 'patch', path: '/me', body: {lastTenantId: tenantId}}).catch(() => {});
  }

  return {store, restoreProfile, refreshProfile, requireFreshProfile, confirmUpdate, selectTenant};
}
