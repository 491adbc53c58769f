import {DayCountField} from '../../components';
import {parseDayCount} from '../../utils/dayCounts';

export function parseOpeningBalance({annualDays, sickDays}) {
  return {annual: parseDayCount(annualDays || '0'), sick: parseDayCount(sickDays || '0')};
}

export function OpeningBalanceFields({form}) {
  return (
    <>
      <DayCountField form={form} name="annualDays" label="Annual leave days" placeholder="0" />
      <DayCountField form={form} name="sickDays" label="Sick leave days" placeholder="0" />
    </>
  );
}
