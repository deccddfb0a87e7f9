// Hermes has no crypto.getRandomValues, which uuid needs, so this import comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import App from './App';
import { name as appName } from './app.json';
import { createAppServices } from './src/services/appServices';
import {
  createNativeDevice,
  parsePhoneSettings,
  syncNativeAppearance,
} from './src/services/device/native';

const { apiUrl, googleClientId } = parsePhoneSettings(Config, __DEV__);
const services = createAppServices({ device: createNativeDevice(googleClientId), apiUrl });
syncNativeAppearance();

const PhoneApp = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App services={services} />
  </SafeAreaProvider>
);

AppRegistry.registerComponent(appName, () => PhoneApp);
