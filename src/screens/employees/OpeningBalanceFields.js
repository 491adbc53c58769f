import {TextInputField} from '../../components';
import {parseTypedAmount} from '../../utils/amounts';

const MAX_DAY_COUNT = 999;

function parseDayCount(text) {
  return Number(parseTypedAmount(text || '0', 2) ?? NaN);
}

function findDayCountProblem(text) {
  const dayCount = parseDayCount(text);
  return dayCount <= MAX_DAY_COUNT && Number.isInteger(dayCount * 4)
    ? undefined
    : `Enter up to ${MAX_DAY_COUNT} days in steps of a quarter, like 25 or 12.5.`;
}

export function parseOpeningBalance({annualDays, sickDays}) {
  return {annual: parseDayCount(annualDays), sick: parseDayCount(sickDays)};
}

export function OpeningBalanceFields({form}) {
  const fieldProps = {form, kind: 'decimal', placeholder: '0', validate: findDayCountProblem};
  return (
    <>
      <TextInputField {...fieldProps} name="annualDays" label="Annual leave days" />
      <TextInputField {...fieldProps} name="sickDays" label="Sick leave days" />
    </>
  );
}
