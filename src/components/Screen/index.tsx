import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme';
import { OfflineStrip } from '../OfflineStrip';
import { TopGradient } from './TopGradient';

interface ScreenProps {
  /** `flat` is for screens on which the learner reads or writes. */
  background?: 'gradient' | 'flat';
  header?: ReactNode;
  showsOfflineStrip?: boolean;
  children?: ReactNode;
}

/**
 * The frame of every screen. It applies the top and side safe areas and shrinks above the keyboard.
 * The bottom safe area belongs to the last child: an `ActionBar` or a list's content padding.
 */
export const Screen = ({
  background = 'gradient',
  header,
  showsOfflineStrip = true,
  children,
}: ScreenProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      {background === 'gradient' && <TopGradient />}
      {/* The keyboard covers the bottom safe area, so the offset cancels that padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.content,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {header}
        {showsOfflineStrip && <OfflineStrip />}
        {children}
      </KeyboardAvoidingView>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
