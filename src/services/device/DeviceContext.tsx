import { createContext, useContext, type ReactNode } from 'react';
import type { DeviceAdapters } from './types';

const DeviceContext = createContext<DeviceAdapters | null>(null);

interface DeviceProviderProps {
  device: DeviceAdapters;
  children: ReactNode;
}

export const DeviceProvider = ({ device, children }: DeviceProviderProps) => (
  <DeviceContext value={device}>{children}</DeviceContext>
);

export const useDevice = (): DeviceAdapters => {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice: no DeviceProvider above this component');
  }
  return device;
};
