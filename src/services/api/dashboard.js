import {useMemo} from 'react';
import {applyEffect} from '../offline/applyEffects';
import {ANY_COLLECTION} from '../offline/createInvalidator';
import {useResourceQuery} from './hooks/useResourceQuery';
import {useRecordEffects} from './hooks/useWriteEffects';
import {TASKS} from './tasks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {{data?: Schemas['Dashboard']}} */
export function useDashboardQuery() {
  return useResourceQuery({path: '/dashboard', dependsOn: [ANY_COLLECTION]});
}

/** @returns {Schemas['Task'][]} The next tasks of a dashboard query that the user's later writes leave open. */
export function useNextTasks({data, requestedAt}) {
  const tasks = data?.tasks?.nextTasks;
  const effects = useRecordEffects(TASKS.name, tasks?.map(task => task.id) ?? [], requestedAt);
  return useMemo(
    () =>
      (tasks ?? [])
        .map(task =>
          effects.filter(effect => effect.recordId === task.id).reduce(applyEffect, task),
        )
        .filter(task => task && task.status !== 'done'),
    [effects, tasks],
  );
}
