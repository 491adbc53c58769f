import {DayCountField, FormSheet, SegmentField} from '../../components';
import {useApiForm} from '../../hooks/useApiForm';
import {useLeaveBalanceWrites} from '../../services/api/leaveBalances';
import {parseDayCount} from '../../utils/dayCounts';

/** Takes the terms of one of `years`, starting from `initialTerms`. `onPreviewed` receives `{terms, preview}`. */
export function LeaveYearSheet({years, initialTerms, onPreviewed, onClose}) {
  const {previewLeaveYear} = useLeaveBalanceWrites();
  const form = useApiForm({
    schemaName: 'LeaveYearCreate',
    defaultValues: {
      year: years.includes(initialTerms?.year) ? initialTerms.year : years[0],
      annualAllowance: String(initialTerms?.annualAllowance ?? ''),
      carryOverCap: String(initialTerms?.carryOverCap ?? ''),
      sickAllowance: String(initialTerms?.sickAllowance ?? ''),
    },
    async saveValues({year, annualAllowance, carryOverCap, sickAllowance}) {
      const terms = {
        year,
        annualAllowance: parseDayCount(annualAllowance),
        carryOverCap: parseDayCount(carryOverCap),
        sickAllowance: parseDayCount(sickAllowance),
      };
      return {terms, preview: await previewLeaveYear(terms)};
    },
    onSaved: onPreviewed,
  });

  return (
    <FormSheet
      form={form}
      title={years.length === 1 ? `Allowances for ${years[0]}` : 'Allowances'}
      subtitle="Nothing changes until you confirm the preview."
      submit={{label: 'Preview', isOnlineOnly: true}}
      onClose={onClose}>
      {years.length > 1 && (
        <SegmentField
          form={form}
          name="year"
          label="Year"
          options={years.map(year => ({value: year, label: String(year)}))}
        />
      )}
      <DayCountField
        form={form}
        name="annualAllowance"
        label="Annual allowance"
        hint="Days added to everyone's balance."
      />
      <DayCountField
        form={form}
        name="carryOverCap"
        label="Carry-over cap"
        hint="Unused days above this expire."
      />
      <DayCountField
        form={form}
        name="sickAllowance"
        label="Sick allowance"
        placeholder="Optional"
        hint="Replaces sick balances. Leave it empty to keep them."
      />
    </FormSheet>
  );
}
