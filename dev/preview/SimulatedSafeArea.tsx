import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Takes the place of `SafeAreaProvider`, which reports no insets in a desktop browser. */
export const SimulatedSafeArea = ({ children }: { children: ReactNode }) => {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>
        {children}
        <div className="camera-cutout" />
        <div className="home-indicator" />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
};
