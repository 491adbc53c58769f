import {AccessibilityInfo, Keyboard} from 'react-native';
import Toast from 'react-native-toast-message';
import {describeError} from '../services/api/describeError';

// A sheet has its own toast host. The delay lets a closing sheet unmount first, so that the toast
// opens on the host that stays.
const HOST_HANDOVER_DELAY_MS = 80;
const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 5000;

function openToast(type, message, action) {
  AccessibilityInfo.announceForAccessibility(message);
  const visibilityTime = type === 'error' || action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  setTimeout(() => {
    const position = Keyboard.isVisible() ? 'top' : 'bottom';
    Toast.show({type, text1: message, props: {action}, position, visibilityTime});
  }, HOST_HANDOVER_DELAY_MS);
}

/** `action` is an optional `{label, onPress}`, such as Undo. */
export function notifySuccess(message, action) {
  openToast('success', message, action);
}

/** Confirms a write, saying so when it is still waiting in the queue. */
export function notifyWriteOutcome(outcome, message, action) {
  if (outcome?.isQueued) {
    openToast('info', `${message}. It will sync later.`, action);
  } else {
    notifySuccess(message, action);
  }
}

export function notifyProblem(message) {
  openToast('error', message);
}

export function notifyError(error) {
  notifyProblem(describeError(error));
}
