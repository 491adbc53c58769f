import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {compareBy} from '../../utils/text';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';
import {useReadRequest} from './hooks/useReadRequest';
import {buildResourceOptions, useResourceQuery} from './hooks/useResourceQuery';

/** @typedef {import('./schema').components['schemas']['DirectoryMember']} DirectoryMember */
/** @typedef {import('./schema').components['schemas']['DirectoryEmployee']} DirectoryEmployee */

const MEMBER_DIRECTORY = {path: '/directory/members', dependsOn: ['directory']};
const selectMembers = data => data.body.items;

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
  // Every row calls this, so mounting requests nothing and an unchanged response renders nothing.
  const {data: members} = useQuery({
    ...buildResourceOptions(MEMBER_DIRECTORY, useReadRequest()),
    select: selectMembers,
    refetchOnMount: false,
  });
  return useMemo(() => {
    const namesById = new Map(members?.map(member => [member.userId, member.displayName]));
    return userId => namesById.get(userId);
  }, [members]);
}

/** @returns {{data?: DirectoryEmployee[]}} */
export function useEmployeeNamesQuery(filters) {
  return useListQuery(EMPLOYEE_NAMES, filters);
}
