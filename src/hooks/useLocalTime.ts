import moment from 'moment';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getLocalTime, type LocalTime } from '../domain/review/localDate';

/** The time at which the current day was first seen. It changes when the date does. */
export const useLocalTime = (): LocalTime => {
  const [localTime, setLocalTime] = useState(() => getLocalTime(new Date()));
  useEffect(() => {
    const refreshDate = () => {
      const now = getLocalTime(new Date());
      if (now.localDate !== localTime.localDate) {
        setLocalTime(now);
      }
    };
    const nextMidnight = moment().add(1, 'day').startOf('day');
    const timer = setTimeout(refreshDate, nextMidnight.diff(moment()) + 1000);
    const subscription = AppState.addEventListener('change', refreshDate);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [localTime]);
  return localTime;
};
