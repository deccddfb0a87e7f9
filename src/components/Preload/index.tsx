import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts components that load the next screen's data, so that it opens without a skeleton. They
 * render after this screen's content, and only while it is focused.
 */
export const Preload = ({ children }: { children: ReactNode }) =>
  useDeferredValue(useIsFocused() ? children : null, null);
