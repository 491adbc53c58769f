import {useMemo} from 'react';
import {compareBy, compareDescendingBy} from '../../utils/comparators';
import {LAST_DATE} from '../../utils/dueDates';
import {defineCollection} from './hooks/defineCollection';
import {buildChangeEffect} from './hooks/recordChanges';
import {useListQuery} from './hooks/useListQuery';
import {useQueuedWrites} from './hooks/useQueuedWrites';
import {useRecordQuery} from './hooks/useRecordQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const TASKS = defineCollection({
  name: 'tasks',
  getSearchText: task => task.title,
  filterMatchers: {
    // A task ticked offline stays in the open list, struck through, until it has synced.
    isOpen: (task, isOpen) =>
      isOpen ? task.status !== 'done' || Boolean(task.isPending) : task.status === 'done',
  },
  getComparator: ({sort}) =>
    sort === 'dueDate'
      ? compareBy(task => `${task.dueDate ?? LAST_DATE} ${task.createdAt} ${task.id}`)
      : compareDescendingBy(task => task.createdAt),
});

/**
 * @param {import('./schema').operations['listTasks']['parameters']['query']} filters
 * @returns {{data?: Schemas['Task'][]}}
 */
export function useTasksQuery(filters) {
  return useListQuery(TASKS, filters);
}

/** @returns {{data?: Schemas['Task']}} */
export function useTaskQuery(id) {
  return useRecordQuery(TASKS, id);
}

/** `names` holds the `projectName` to show until the server answers. */
export function useTaskWrites() {
  const writes = useQueuedWrites(TASKS);
  return useMemo(
    () => ({
      /** @param {Schemas['TaskCreate']} body */
      createTask: (body, names) =>
        writes.createRecord({
          label: `New task: ${body.title}`,
          body,
          predictedValues: {status: 'todo', ...names},
        }),
      /** @param {Schemas['TaskUpdate']} body */
      updateTask: (task, body, names) =>
        writes.updateRecord({
          label: `Change to task: ${task.title}`,
          id: task.id,
          body,
          predictedValues: names,
          otherEffects: [buildChangeEffect(TASKS, task, body)],
        }),
      deleteTask: task =>
        writes.deleteRecord({
          label: `Delete task: ${task.title}`,
          id: task.id,
          otherEffects: [buildChangeEffect(TASKS, task, null)],
        }),
    }),
    [writes],
  );
}
