import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {
  DateField,
  FallbackPage,
  FormPage,
  NoteField,
  SegmentField,
  SheetField,
  SwitchField,
} from '../../components';
import {LEAVE_TYPES} from '../../config/leave';
import {useTenant} from '../../context/TenantContext';
import {useApiForm} from '../../hooks/useApiForm';
import {useHolidaysQuery} from '../../services/api/holidays';
import {useLeaveRequestQuery, useLeaveWrites} from '../../services/api/leave';
import {useLeaveBalanceQuery} from '../../services/api/leaveBalances';
import {listOptions} from '../../utils/options';
import {LeaveEmployeeSheet} from './LeaveEmployeeSheet';
import {previewRequest} from './previewRequest';
import {RequestPreview} from './RequestPreview';

/** Moves the last day along with the first, and keeps a half day to one date. */
function useConsistentDates({getValues, setValue}, {start, end}) {
  useEffect(() => {
    const lastDate = getValues('end');
    if (start && (!lastDate || lastDate < start)) {
      setValue('end', start, {shouldValidate: true});
    }
  }, [getValues, setValue, start]);
  useEffect(() => {
    if (start !== end) {
      setValue('isHalfDay', false);
    }
  }, [end, setValue, start]);
}

function LeaveForm({request, onSaved}) {
  const {employeeId, getScope, tenant} = useTenant();
  const {createRequest, updateRequest} = useLeaveWrites();
  const holidays = useHolidaysQuery().data;
  const [submittedPreview, setSubmittedPreview] = useState(null);

  const form = useApiForm({
    schemaName: 'LeaveRequestCreate',
    defaultValues: {
      employeeId: request?.employeeId ?? employeeId,
      type: request?.type ?? 'annual',
      start: request?.start ?? null,
      end: request?.end ?? null,
      isHalfDay: request?.isHalfDay ?? false,
      reason: request?.reason ?? '',
    },
    saveValues,
    errorFields: {leave_overlap: 'end'},
    successMessage: request ? 'Request saved' : 'Leave requested',
    onSaved,
  });
  const values = useWatch({control: form.control});
  useConsistentDates(form, values);
  const employeeBalance = useLeaveBalanceQuery(values.employeeId).data;

  // Once it is sent, the balance includes this request, which must not count against itself.
  const preview =
    ((form.isSubmitting || form.isSaved) && submittedPreview) ||
    previewRequest(values, {
      workWeek: tenant.workWeek,
      holidays: holidays ?? [],
      employeeBalance,
      request,
    });

  function saveValues(body, changedValues) {
    setSubmittedPreview(preview);
    const prediction = {days: preview.days, employeeName: employeeBalance?.employeeName};
    return request
      ? updateRequest(request, changedValues, prediction)
      : createRequest(body, prediction);
  }

  return (
    <FormPage
      form={form}
      title={request ? 'Edit request' : 'Request leave'}
      submit={{
        label: request ? 'Save request' : 'Send request',
        disabledReason: preview.problem && 'Change the dates or the type to continue.',
      }}>
      {!request && getScope('leave') !== 'own' && (
        <SheetField
          form={form}
          name="employeeId"
          label="Employee"
          Sheet={LeaveEmployeeSheet}
          getText={id => (id === employeeId ? 'Me' : employeeBalance?.employeeName)}
          isRequired
        />
      )}
      <SegmentField form={form} name="type" label="Type" options={listOptions(LEAVE_TYPES)} />
      <DateField form={form} name="start" label="First day" />
      <DateField form={form} name="end" label="Last day" minimumDate={values.start ?? undefined} />
      {Boolean(values.start) && values.start === values.end && (
        <SwitchField form={form} name="isHalfDay" label="Half day" />
      )}
      <RequestPreview preview={preview} type={values.type} hasHolidayList={Boolean(holidays)} />
      <NoteField form={form} name="reason" label="Reason" />
    </FormPage>
  );
}

/** Edits the pending request of `route.params.id`, or makes a new one without it. */
export function LeaveFormScreen({navigation, route}) {
  const id = route.params?.id;
  const query = useLeaveRequestQuery(id);
  if (id && !query.data) {
    return <FallbackPage title="Edit request" query={query} />;
  }
  return <LeaveForm request={query.data} onSaved={() => navigation.goBack()} />;
}
