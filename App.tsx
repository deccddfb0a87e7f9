import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppServicesProvider, type AppServices } from './src/services/appServices';
import { ThemeProvider } from './src/theme';

interface AppProps {
  services: AppServices;
}

/** Each entry point builds `services` on its own device adapters, and supplies the safe area. */
const App = ({ services }: AppProps) => (
  <GestureHandlerRootView style={styles.root}>
    <KeyboardProvider>
      <AppServicesProvider services={services}>
        <ThemeProvider>
          <RootNavigator />
        </ThemeProvider>
      </AppServicesProvider>
    </KeyboardProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({ root: { flex: 1 } });

export default App;
