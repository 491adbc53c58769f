import {ANY_COLLECTION} from '../offline/createReadCache';
import {useResourceQuery} from './hooks/useResourceQuery';

/** @returns {{data?: import('./schema').components['schemas']['Dashboard']}} */
export function useDashboardQuery() {
  return useResourceQuery({path: '/dashboard', dependsOn: [ANY_COLLECTION]});
}
