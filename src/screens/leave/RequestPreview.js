import {InlineNote, RowGroup, ValueRow} from '../../components';
import {describeError} from '../../services/api/describeError';
import {formatBalanceChange, formatDayCount} from '../../utils/dayCounts';

/** Shows the result of `previewRequest` under the form's dates. */
export function RequestPreview({preview, type, hasHolidayList}) {
  const {days, holidays = [], availableDays, otherPendingDays, problem} = preview;
  const footnote = [
    holidays.length > 0 && `Not counted: ${holidays.map(holiday => holiday.name).join(', ')}.`,
    otherPendingDays > 0 &&
      `The balance allows for ${formatDayCount(otherPendingDays)} already pending.`,
    type === 'unpaid' && 'Unpaid days are deducted from pay.',
    !hasHolidayList && "Holidays haven't loaded, so the final count may be lower.",
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <>
      {days > 0 && (
        <RowGroup footnote={footnote}>
          <ValueRow label="Working days" value={days} />
          {availableDays !== undefined && (
            <ValueRow
              label="Balance after"
              value={formatBalanceChange(availableDays, availableDays - days)}
              tone={days > availableDays ? 'danger' : 'primary'}
            />
          )}
        </RowGroup>
      )}
      {problem && <InlineNote tone="danger" message={describeError(problem)} />}
    </>
  );
}
