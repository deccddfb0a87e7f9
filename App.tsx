import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { DeviceProvider, type DeviceAdapters } from './src/services/device';
import { ThemeProvider } from './src/theme';

interface AppProps {
  device: DeviceAdapters;
  apiUrl: string;
}

/** The entry point supplies the safe-area context, along with the props. */
const App = ({ device }: AppProps) => (
  <GestureHandlerRootView style={styles.root}>
    <KeyboardProvider>
      <DeviceProvider device={device}>
        <ThemeProvider>
          <RootNavigator />
        </ThemeProvider>
      </DeviceProvider>
    </KeyboardProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({ root: { flex: 1 } });

export default App;
