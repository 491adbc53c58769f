import {useRef, useState} from 'react';
import {notifyError} from '../utils/notifications';

/**
 * Wraps `action` for a button: returns `[runAction, isRunning]`, ignores taps while it runs, and
 * passes a failure to `onError`, which shows a toast by default.
 */
export function useAsyncAction(action, onError = notifyError) {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
