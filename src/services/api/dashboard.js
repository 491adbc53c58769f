import {useMemo} from 'react';
import {applyEffect} from '../offline/applyEffects';
import {ANY_COLLECTION} from '../offline/createInvalidator';
import {useResourceBody, useResourceQuery} from './hooks/useResourceQuery';
import {useRecordEffects} from './hooks/useWriteEffects';
import {TASKS} from './tasks';

/** @typedef {import('./schema').components['schemas']} Schemas */

const DASHBOARD = {path: '/dashboard', dependsOn: [ANY_COLLECTION]};

/** @returns {{data?: Schemas['Dashboard']}} */
export function useDashboardQuery() {
  return useResourceQuery(DASHBOARD);
}

/** @returns {{data?: Schemas['Dashboard']}} The figures alone, for a screen beside the Dashboard. */
export function useDashboardFigures() {
  return useResourceBody(DASHBOARD);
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
