import {Linking} from 'react-native';
import {openPhoneApp} from './contactLinks';

test.each([
  ['020 7946 0018', 'tel:02079460018'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['(212) 555-0142 ext. 12', 'tel:2125550142'],
])('dials %s as %s', (phone, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();

  openPhoneApp(phone);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});
