import {Linking} from 'react-native';
import {notifyProblem} from './notifications';

/** Drops the "(0)" of a number such as "+44 (0)20 7946 0018", and any extension. */
export function openPhoneApp(phone) {
  const [number] = phone.replace(/^(\+\d+\s*)\(0\)/, '$1').split(/ext|x/i);
  Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`).catch(() =>
    notifyProblem("This phone can't make calls."),
  );
}

export function openMailApp(email) {
  Linking.openURL(`mailto:${email}`).catch(() => notifyProblem('This phone has no e-mail app.'));
}
