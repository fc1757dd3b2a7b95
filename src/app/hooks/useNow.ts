import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../../entities/dates';

/** Returns the current time, updated on each full minute and when the app returns to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const timeout = setTimeout(updateNow, MINUTE_MS - (now.getTime() % MINUTE_MS));
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [now]);

  return now;
}
