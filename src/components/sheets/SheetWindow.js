import {Modal} from 'react-native';

/** Covers the whole app while mounted. Android's back button calls `onRequestClose`. */
export function SheetWindow({label, onRequestClose, children}) {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
