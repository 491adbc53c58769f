import {openMailApp, openPhoneApp} from '../utils/contactLinks';
import {ActionButton} from './ActionButton';
import {ButtonRow} from './ButtonRow';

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
          onPress={() => openPhoneApp(phone)}
        />
      ) : null}
      {email ? (
        <ActionButton
          label="E-mail"
          icon="email-outline"
          variant="secondary"
          isCompact
          onPress={() => openMailApp(email)}
        />
      ) : null}
      {children}
    </ButtonRow>
  );
}
