import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BottomTabs } from './BottomTabs';
import type { SignedInParamList } from './routes';

const Stack = createNativeStackNavigator<SignedInParamList>();

export const SignedInNavigator = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Tabs" component={BottomTabs} />
  </Stack.Navigator>
);
