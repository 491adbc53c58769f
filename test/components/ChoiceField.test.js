import {Picker} from '@react-native-picker/picker';
import {fireEvent, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {Platform} from 'react-native';
import {ChoiceField} from '../../src/components/forms/ChoiceField';
import {DARK_THEME} from '../../src/theme/themes';
import {renderThemed} from '../support/renderThemed';

const OPTIONS = [
  {value: 'annual', label: 'Annual'},
  {value: 'sick', label: 'Sick'},
];

function LeaveTypeField() {
  const form = useForm({defaultValues: {type: 'annual'}});
  return <ChoiceField form={form} name="type" label="Type" options={OPTIONS} />;
}

const getPicker = () => screen.UNSAFE_getByType(Picker);

if (Platform.OS === 'ios') {
  test('shows no wheel until the field is pressed', () => {
    renderThemed(<LeaveTypeField />);

    expect(screen.UNSAFE_queryByType(Picker)).toBeNull();
  });

  test("shows the wheel's choice in the field", () => {
    renderThemed(<LeaveTypeField />);
    fireEvent.press(screen.getByLabelText('Type: Annual'));

    fireEvent(getPicker(), 'valueChange', 'sick');

    expect(screen.getByLabelText('Type: Sick')).toBeTruthy();
  });
} else {
  test("selects the dropdown's choice", () => {
    renderThemed(<LeaveTypeField />);

    fireEvent(screen.getByLabelText('Type'), 'select', {nativeEvent: {position: 1}});

    expect(getPicker().props.selectedValue).toBe('sick');
  });

  test("sets no style that replaces the dropdown's background drawable", () => {
    renderThemed(<LeaveTypeField />);

    const styleNames = Object.keys(getPicker().props.style);

    expect(styleNames.filter(name => /^(outline|boxShadow)/.test(name))).toEqual([]);
  });

  test("gives the options the dark theme's text colour", () => {
    renderThemed(<LeaveTypeField />, DARK_THEME);

    expect(getPicker().props.children[0].props.style.color).toBe(DARK_THEME.palette.text);
  });
}
