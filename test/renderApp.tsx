import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../App';
import { BottomTabs } from '../src/navigation/BottomTabs';
import type { SignedInParamList, SignedInScreenProps } from '../src/navigation/routes';
import type { AppServices } from '../src/services/appServices';
import type { FakeDevice } from './device/createFakeDevice';
import { launchServices, launchSignedIn, relaunchServices } from './launchServices';
import type { InMemoryServer } from './server';

interface RenderOptions {
  device?: FakeDevice;
}

const renderLaunch = async <Launch extends { services: AppServices }>(launch: Launch) => {
  render(
    <SafeAreaProvider>
      <App services={launch.services} />
    </SafeAreaProvider>,
  );
  await act(async () => {});
  return launch;
};

/** Renders the whole app on the Library, signed in and synced with `server`. */
export const renderApp = async (server: InMemoryServer, options?: RenderOptions) =>
  renderLaunch(await launchSignedIn(server, options));

/** Renders the whole app as on a first launch. Create an `InMemoryServer` first. */
export const renderSignedOutApp = async (options?: RenderOptions) =>
  renderLaunch(await launchServices(options));

/** Kills a signed-in app and renders it again on the same storage and files. */
export const restartApp = async (app: { services: AppServices; device: FakeDevice }) => {
  screen.unmount();
  return renderLaunch(await relaunchServices(app));
};

/** Pushes a screen without the taps that lead to it. */
export const openScreen = <Name extends keyof SignedInParamList>(
  name: Name,
  params?: SignedInParamList[Name],
): Promise<void> => {
  const { navigation } = screen.UNSAFE_getByType(BottomTabs).props as SignedInScreenProps<'Tabs'>;
  return act(async () => navigation.dispatch({ type: 'PUSH', payload: { name, params } }));
};
