import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { layoutStyles } from '../layoutStyles';

/** Leaves the focused field clear of the `ActionBar`, which rides above the keyboard. */
const ACTION_BAR_CLEARANCE = 96;

/** A column of cards and fields above an `ActionBar`. */
export const ScrollBody = ({ children }: { children: ReactNode }) => (
  <KeyboardAwareScrollView
    bottomOffset={ACTION_BAR_CLEARANCE}
    keyboardShouldPersistTaps="handled"
    style={layoutStyles.fill}
    contentContainerStyle={layoutStyles.content}
  >
    {children}
  </KeyboardAwareScrollView>
);
