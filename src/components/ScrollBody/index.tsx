import type { ReactNode } from 'react';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

import { layoutStyles } from '../layoutStyles';

/** Leaves the focused field clear of the `ActionBar`, which rides above the keyboard. */
const ACTION_BAR_CLEARANCE = 96;

/** A column of cards and fields above an `ActionBar`. */
export const ScrollBody = ({ children }: { children: ReactNode }) => {
  const keyboardHeight = useKeyboardState(state => state.height);
  return (
    <KeyboardAwareScrollView
      bottomOffset={ACTION_BAR_CLEARANCE}
      // `Screen` already shrinks above the keyboard, so this cancels the scroll view's own padding.
      extraKeyboardSpace={-keyboardHeight}
      keyboardShouldPersistTaps="handled"
      style={layoutStyles.fill}
      contentContainerStyle={layoutStyles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
};
