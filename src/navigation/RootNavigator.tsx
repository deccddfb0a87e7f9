import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { Screen } from '../components/Screen';
import { ToastHost } from '../components/Toast';
import { useSession } from '../hooks/useSession';
import { useTheme } from '../theme';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export const RootNavigator = () => {
  const { colors, isDark } = useTheme();
  const { status, userServices } = useSession();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  if (status === 'loading') {
    return <Screen showsOfflineStrip={false} />;
  }
  return (
    <NavigationContainer
      key={userServices?.instanceId}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {userServices ? <SignedInNavigator /> : <SignedOutNavigator />}
      <ToastHost />
    </NavigationContainer>
  );
};
