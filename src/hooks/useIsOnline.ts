import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const getIsOnline = () => onlineManager.isOnline();

/** Whether the API is reachable. */
export const useIsOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, getIsOnline);
