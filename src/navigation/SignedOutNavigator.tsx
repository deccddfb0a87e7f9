import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { EmailAddressScreen } from '../screens/auth/EmailAddressScreen';
import { EmailCodeScreen } from '../screens/auth/EmailCodeScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import type { SignedOutParamList } from './routes';

const Stack = createNativeStackNavigator<SignedOutParamList>();

export const SignedOutNavigator = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="EmailAddress" component={EmailAddressScreen} />
    <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
  </Stack.Navigator>
);
