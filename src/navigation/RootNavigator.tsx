import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { ToastHost } from '../components/Toast';
import { useTheme } from '../theme';
import { SignedInNavigator } from './SignedInNavigator';

export const RootNavigator = () => {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <SignedInNavigator />
      <ToastHost />
    </NavigationContainer>
  );
};
