import {Linking} from 'react-native';
import {ActionButton, ButtonRow} from '../../components';
import {notifyProblem} from '../../utils/notifications';

function openLink(url, failureMessage) {
  Linking.openURL(url).catch(() => notifyProblem(failureMessage));
}

/** Drops the "(0)" of a number such as "+44 (0)20 7946 0018", and any extension. */
function buildPhoneUrl(phone) {
  const [number] = phone.replace(/^(\+\d+\s*)\(0\)/, '$1').split(/ext|x/i);
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

/** Call and E-mail for the details that exist, followed by the buttons in `children`. */
export function ContactButtons({phone, email, children}) {
  if (!phone && !email && !children) {
    return null;
  }
  return (
    <ButtonRow>
      {phone ? (
        <ActionButton
          label="Call"
          icon="phone-outline"
          variant="secondary"
          isCompact
          onPress={() => openLink(buildPhoneUrl(phone), "This device can't make calls.")}
        />
      ) : null}
      {email ? (
        <ActionButton
          label="E-mail"
          icon="email-outline"
          variant="secondary"
          isCompact
          onPress={() => openLink(`mailto:${email}`, 'No e-mail app is set up on this device.')}
        />
      ) : null}
      {children}
    </ButtonRow>
  );
}
