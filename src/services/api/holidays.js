import {useEffect, useEffectEvent} from 'react';
import {compareBy} from '../../utils/comparators';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';
import {useQueuedWrites} from './hooks/useQueuedWrites';

/** @typedef {import('./schema').components['schemas']} Schemas */

const MAX_PAGE_SIZE = 200;

const HOLIDAYS = defineCollection({
  name: 'holidays',
  getComparator: () => compareBy(holiday => holiday.date),
});

/**
 * Every holiday of the tenant, by date. It loads all pages, because working days are counted from it.
 * @returns {{data?: Schemas['Holiday'][]}}
 */
export function useHolidaysQuery({isEnabled = true} = {}) {
  const list = useListQuery(HOLIDAYS, {limit: MAX_PAGE_SIZE}, {isEnabled});
  const loadNextPage = useEffectEvent(list.loadNextPage);
  useEffect(() => {
    loadNextPage();
  }, [list.data?.length]);
  return list;
}

export function useHolidayWrites() {
  const writes = useQueuedWrites(HOLIDAYS);
  return {
    /** @param {Schemas['HolidayCreate']} body */
    createHoliday: body => writes.createRecord({label: `New holiday: ${body.name}`, body}),
    /** @param {Schemas['HolidayUpdate']} body */
    updateHoliday: (holiday, body) =>
      writes.updateRecord({label: `Change to holiday: ${holiday.name}`, id: holiday.id, body}),
    deleteHoliday: holiday =>
      writes.deleteRecord({label: `Delete holiday: ${holiday.name}`, id: holiday.id}),
  };
}
