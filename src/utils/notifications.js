import {AccessibilityInfo, Keyboard} from 'react-native';
import Toast from 'react-native-toast-message';
import {describeError} from '../services/api/describeError';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 5000;
const MAX_SHORT_MESSAGE_LENGTH = 50;

let activeToast = null;

/** The timer of a replaced toast may still end, and must not take the latest toast with it. */
function handleToastHidden(toast) {
  if (toast === activeToast) {
    activeToast = null;
  } else {
    showActiveToast();
  }
}

/** Shows the latest toast for the rest of its time, on whichever host is current. */
export function showActiveToast() {
  const toast = activeToast;
  const visibilityTime = toast ? toast.expiryTime - Date.now() : 0;
  if (visibilityTime > 0) {
    Toast.show({
      ...toast.options,
      position: Keyboard.isVisible() ? 'top' : 'bottom',
      visibilityTime,
      onHide: () => handleToastHidden(toast),
    });
  }
}

function openToast(type, message, action) {
  AccessibilityInfo.announceForAccessibility(message);
  const isLong = type === 'error' || action || message.length > MAX_SHORT_MESSAGE_LENGTH;
  const durationMs = isLong ? LONG_DURATION_MS : SHORT_DURATION_MS;
  activeToast = {
    options: {type, text1: message, props: {action}},
    expiryTime: Date.now() + durationMs,
  };
  showActiveToast();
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
