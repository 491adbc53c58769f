import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {MINUTE_MS} from '../utils/dates';

/** Returns the current time, renewed at the start of each minute and on return from the background. */
export function useCurrentMinute() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateTime = () => setNow(new Date());
    const timer = setTimeout(updateTime, MINUTE_MS - (now.getTime() % MINUTE_MS));
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);
  return now;
}
