import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createAppServices, type AppServices } from '../src/services/appServices';
import type { UserServices } from '../src/services/userServices';
import { createFakeDevice, type FakeDevice } from './device/createFakeDevice';
import { IN_MEMORY_API_URL, type InMemoryServer } from './server';

const launchedServices = new Set<AppServices>();

/** Stops the app as the system would; its storage stays. */
const stopServices = async (services: AppServices): Promise<void> => {
  launchedServices.delete(services);
  await services.session.state.getState().userServices?.stop();
  services.queryClient.clear();
};

afterEach(() => Promise.all([...launchedServices].map(stopServices)));

interface LaunchOptions {
  device?: FakeDevice;
  /** Launches with the same name share their storage. */
  deviceName?: string;
}

/** Starts the app's services without any screen, and waits until the stored session is restored. */
export const launchServices = async (options: LaunchOptions = {}) => {
  const { device = createFakeDevice(), deviceName = 'phone' } = options;
  const openDatabase = (name: string) => createAsyncStorage(`${deviceName}:${name}`);
  const services = createAppServices({ apiUrl: IN_MEMORY_API_URL, device, openDatabase });
  launchedServices.add(services);
  await new Promise<void>(resolve => {
    const unsubscribe = services.session.state.subscribe(({ status }) => {
      if (status !== 'loading') {
        unsubscribe();
        resolve();
      }
    });
  });
  return { services, device, openDatabase };
};

export const getUserServices = (services: AppServices): UserServices => {
  const { userServices, status } = services.session.state.getState();
  if (!userServices) {
    throw new Error(`get user services: session status=${status}`);
  }
  return userServices;
};

/** Launches, signs in and completes the first sync. */
export const launchSignedIn = async (server: InMemoryServer, options: LaunchOptions = {}) => {
  const launch = await launchServices(options);
  await launch.services.session.confirmAge();
  await launch.services.session.startSession(server.createSession());
  const userServices = getUserServices(launch.services);
  await userServices.sync.syncNow();
  return { ...launch, ...userServices };
};

/** Kills the app and launches it again on the same storage and files. */
export const relaunchServices = async (launch: { services: AppServices; device: FakeDevice }) => {
  await stopServices(launch.services);
  const next = await launchServices({ device: launch.device });
  return { ...next, ...getUserServices(next.services) };
};
