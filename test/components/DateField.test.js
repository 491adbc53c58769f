import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {Platform} from 'react-native';
import {DateField} from '../../src/components/forms/DateField';
import {renderThemed} from '../support/renderThemed';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));
jest.mock('../../src/context/ServicesContext', () => ({
  usePlatformAdapters: () => require('../../src/services/platform/datePicker'),
}));
jest.mock('../../src/context/TenantContext', () => ({useTenant: () => ({today: '2026-02-03'})}));

function DueDateField() {
  const form = useForm({defaultValues: {dueDate: null}});
  return <DateField form={form} name="dueDate" label="Due" />;
}

/** Returns the options that the native picker received. */
function openPicker() {
  renderThemed(<DueDateField />);
  fireEvent.press(screen.getByLabelText('Due: Choose'));
  return (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];
}

test("opens an empty field on the tenant's date", () => {
  expect(openPicker().value).toEqual(new Date(2026, 1, 3, 12));
});

test('shows the picked date', () => {
  const {onValueChange} = openPicker();

  act(() => onValueChange({}, new Date(2026, 1, 16, 12)));

  expect(screen.getByLabelText('Due: Mon 16 Feb 2026')).toBeTruthy();
});

if (Platform.OS === 'android') {
  test('stays empty when the dialog is dismissed', () => {
    const {onDismiss} = openPicker();

    act(() => onDismiss());

    expect(screen.getByLabelText('Due: Choose')).toBeTruthy();
  });
}
