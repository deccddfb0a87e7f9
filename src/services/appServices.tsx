import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { watchConnectivity } from './connectivity';
import { DeviceProvider, type DeviceAdapters } from './device';
import { SessionManager } from './session/SessionManager';
import type { OpenDatabase } from './storage';
import type { UserServices } from './userServices';

interface AppServiceOptions {
  apiUrl: string;
  device: DeviceAdapters;
  openDatabase?: OpenDatabase;
}

export interface AppServices {
  device: DeviceAdapters;
  queryClient: QueryClient;
  session: SessionManager;
}

/** Builds the app's services and starts restoring the stored session. Call it once. */
export const createAppServices = ({
  apiUrl,
  device,
  openDatabase = createAsyncStorage,
}: AppServiceOptions): AppServices => {
  // Screens show their own offline state and Retry, so no query pauses or repeats unseen.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const session = new SessionManager({ apiUrl, device, openDatabase, queryClient });
  watchConnectivity(apiUrl);
  void session.restoreSession();
  return { device, queryClient, session };
};

const AppServicesContext = createContext<AppServices | null>(null);
const UserServicesContext = createContext<UserServices | undefined>(undefined);

interface AppServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

export const AppServicesProvider = ({ services, children }: AppServicesProviderProps) => {
  const userServices = useStore(services.session.state, state => state.userServices);
  return (
    <AppServicesContext value={services}>
      <UserServicesContext value={userServices}>
        <DeviceProvider device={services.device}>
          <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
        </DeviceProvider>
      </UserServicesContext>
    </AppServicesContext>
  );
};

export const useAppServices = (): AppServices => {
  const services = useContext(AppServicesContext);
  if (!services) {
    throw new Error('useAppServices: no AppServicesProvider above this component');
  }
  return services;
};

export const useUserServices = (): UserServices => {
  const services = useContext(UserServicesContext);
  if (!services) {
    throw new Error('useUserServices: called while no user is signed in');
  }
  return services;
};
