import {useMemo} from 'react';
import {defineCollection} from './hooks/defineCollection';
import {
  defineNameDirectory,
  useNameDirectoryQuery,
  useNameLookup,
  useNamePrediction,
} from './hooks/nameDirectories';
import {useRecordChanges} from './hooks/recordChanges';
import {useListQuery} from './hooks/useListQuery';
import {useQueuedWrites} from './hooks/useQueuedWrites';
import {useRecordQuery} from './hooks/useRecordQuery';
import {TASKS} from './tasks';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const NEW_PROJECT_VALUES = {status: 'planned', taskCount: 0, doneTaskCount: 0};

// A directory row has `isOpen`, and a project has `status`.
const matchesIsOpen = (project, isOpen) =>
  (project.status ? project.status !== 'done' : project.isOpen) === isOpen;

export const PROJECTS = defineCollection({
  name: 'projects',
  dependsOn: ['tasks'],
  getSearchText: project => project.name,
  filterMatchers: {
    isOpen: matchesIsOpen,
    memberId: (project, userId) => project.memberIds.includes(userId),
  },
});

export const PROJECT_NAMES = defineNameDirectory(PROJECTS, {isOpen: matchesIsOpen});

/**
 * @param {import('./schema').operations['listProjects']['parameters']['query']} filters
 * @returns {{data?: Schemas['Project'][]}}
 */
export function useProjectsQuery(filters) {
  return useListQuery(PROJECTS, filters);
}

/** @returns {{data?: Schemas['Project']}} */
export function useProjectQuery(id) {
  return useRecordQuery(PROJECTS, id);
}

/**
 * @param {import('./schema').operations['listProjectNames']['parameters']['query']} filters
 * @returns {{data?: Schemas['DirectoryProject'][]}}
 */
export function useProjectNamesQuery(filters) {
  return useNameDirectoryQuery(PROJECT_NAMES, filters);
}

export function useProjectNameLookup() {
  return useNameLookup(PROJECT_NAMES);
}

export function useProjectNamePrediction() {
  return useNamePrediction(PROJECT_NAMES, 'projectId', 'projectName');
}

/** The project's task counts, including the task writes that are waiting to sync. */
export function useProjectProgress(project) {
  const changes = useRecordChanges(TASKS).filter(
    ({record, isPending}) => isPending && record.projectId === project.id,
  );
  const doneChanges = changes.filter(({record}) => record.status === 'done');
  const addSign = (count, {sign}) => count + sign;
  return {
    taskCount: changes.reduce(addSign, project.taskCount),
    doneTaskCount: doneChanges.reduce(addSign, project.doneTaskCount),
  };
}

/** `names` holds the `accountName` to show until the server answers. */
export function useProjectWrites() {
  const writes = useQueuedWrites(PROJECTS);
  return useMemo(
    () => ({
      /** @param {Schemas['ProjectCreate']} body */
      createProject: (body, names) =>
        writes.createRecord({
          label: `New project: ${body.name}`,
          body,
          predictedValues: {...NEW_PROJECT_VALUES, ...body, ...names},
        }),
      /** @param {Schemas['ProjectUpdate']} body */
      updateProject: (project, body, names) =>
        writes.updateRecord({
          label: `Change to project: ${project.name}`,
          id: project.id,
          body,
          predictedValues: names,
        }),
      deleteProject: project =>
        writes.deleteRecord({label: `Delete project: ${project.name}`, id: project.id}),
    }),
    [writes],
  );
}
