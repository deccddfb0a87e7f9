import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getLocalTime, type LocalTime } from '../domain/review/localDate';

let sharedTime: LocalTime | undefined;

const getSharedTime = (): LocalTime => {
  const now = getLocalTime(new Date());
  if (
    now.localDate !== sharedTime?.localDate ||
    now.utcOffsetMinutes !== sharedTime.utcOffsetMinutes
  ) {
    sharedTime = now;
  }
  return sharedTime;
};

const subscribeToDate = (onChange: () => void) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const notifyAndReschedule = () => {
    onChange();
    scheduleMidnightTimer();
  };
  const scheduleMidnightTimer = () => {
    const nextMidnightMs = new Date().setHours(24, 0, 0, 0);
    clearTimeout(timer);
    timer = setTimeout(notifyAndReschedule, nextMidnightMs - Date.now() + 1000);
  };
  scheduleMidnightTimer();
  const subscription = AppState.addEventListener('change', notifyAndReschedule);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
};

/**
 * The time at which the current day and time zone were first seen. Every caller gets the same
 * object, so that memoised selectors are shared.
 */
export const useLocalTime = (): LocalTime => useSyncExternalStore(subscribeToDate, getSharedTime);
