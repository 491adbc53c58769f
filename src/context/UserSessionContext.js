import {createContext, useContext} from 'react';
import {useStore} from '../hooks/useStore';

/** The result of `createUserSession`, or null while signed out. */
export const UserSessionContext = createContext(null);

export function useUserSession() {
  return useContext(UserSessionContext);
}

/** @returns {import('../services/api/schema').components['schemas']['Profile']} */
export function useProfile() {
  return useStore(useUserSession().profile.store, state => state.profile);
}
