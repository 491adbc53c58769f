import {useMemo} from 'react';
import {compareBy} from '../../utils/comparators';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';
import {useResourceBody, useResourceQuery} from './hooks/useResourceQuery';

/** @typedef {import('./schema').components['schemas']['DirectoryMember']} DirectoryMember */
/** @typedef {import('./schema').components['schemas']['DirectoryEmployee']} DirectoryEmployee */

const MEMBER_DIRECTORY = {path: '/directory/members', dependsOn: ['directory']};

export const EMPLOYEE_NAMES = defineCollection({
  name: 'directory',
  path: '/directory/employees',
  getSearchText: employee => employee.fullName,
  getComparator: () => compareBy(employee => employee.fullName.toLowerCase()),
});

/** @returns {{data?: {items: DirectoryMember[]}}} */
export function useMemberDirectoryQuery() {
  return useResourceQuery(MEMBER_DIRECTORY);
}

/** Returns a function from a user id to that member's name, which is undefined while unknown. */
export function useMemberNameLookup() {
  const members = useResourceBody(MEMBER_DIRECTORY).data?.items;
  return useMemo(() => {
    const namesById = new Map(members?.map(member => [member.userId, member.displayName]));
    return userId => namesById.get(userId);
  }, [members]);
}

/**
 * @param {import('./schema').operations['listEmployeeNames']['parameters']['query']} filters
 * @returns {{data?: DirectoryEmployee[]}}
 */
export function useEmployeeNamesQuery(filters) {
  return useListQuery(EMPLOYEE_NAMES, filters);
}
