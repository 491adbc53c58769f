import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {datePicker} from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const {DatePicker} = datePicker;
const onChange = jest.fn();
const onClose = jest.fn();

function createPicker(props) {
  return <DatePicker mode="date" onChange={onChange} onClose={onClose} {...props} />;
}

function getNativeOptions() {
  return (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test("shows a date and its limits as days in the phone's time zone", () => {
  render(createPicker({value: '2026-05-01', minimumDate: '2026-03-29', maximumDate: '2026-12-31'}));

  expect(getNativeOptions()).toMatchObject({
    value: new Date(2026, 4, 1, 12),
    minimumDate: new Date(2026, 2, 29, 12),
    maximumDate: new Date(2026, 11, 31, 12),
  });
});

test.each([
  [{minimumDate: '2099-01-01'}, new Date(2099, 0, 1, 12)],
  [{maximumDate: '2020-01-01'}, new Date(2020, 0, 1, 12)],
])('starts an empty field within %j', (limits, expected) => {
  render(createPicker({value: null, ...limits}));

  expect(getNativeOptions().value).toEqual(expected);
});

test.each([0, 23])('reports the local day of a date chosen at hour %i, and closes', hour => {
  render(createPicker({value: '2026-05-01'}));

  getNativeOptions().onValueChange({}, new Date(2026, 4, 20, hour));

  expect(onChange).toHaveBeenLastCalledWith('2026-05-20');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('shows a time in UTC', () => {
  render(createPicker({mode: 'time', value: '02:30'}));

  expect(getNativeOptions()).toMatchObject({
    value: new Date('2000-01-01T02:30:00Z'),
    timeZoneName: 'UTC',
  });
});

test('reports a chosen time', () => {
  render(createPicker({mode: 'time', value: '02:30'}));

  getNativeOptions().onValueChange({}, new Date('2000-01-01T17:05:00Z'));

  expect(onChange).toHaveBeenLastCalledWith('17:05');
});

if (Platform.OS === 'ios') {
  test('reports the selection that it opens with', () => {
    render(createPicker({value: '2026-05-01'}));

    expect(onChange.mock.calls).toEqual([['2026-05-01']]);
  });

  test('stays open while the month wheel turns', () => {
    render(createPicker({value: '2026-01-31'}));

    getNativeOptions().onValueChange({}, new Date(2026, 1, 28, 12));

    expect(onClose).not.toHaveBeenCalled();
  });

  test('stays open while the time wheels turn', () => {
    render(createPicker({mode: 'time', value: '09:00'}));

    getNativeOptions().onValueChange({}, new Date('2000-01-01T10:00:00Z'));

    expect(onClose).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  test('closes without a change when the dialog is dismissed', () => {
    render(createPicker({value: null}));

    getNativeOptions().onDismiss();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('does not open the dialog again when the field renders again', () => {
    const {rerender} = render(createPicker({value: '2026-05-01'}));

    rerender(createPicker({value: '2026-05-01', onChange: jest.fn()}));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog when it is unmounted', () => {
    const {unmount} = render(createPicker({value: '2026-05-01'}));

    unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
