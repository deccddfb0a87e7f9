import type { TextInputProps } from 'react-native';

/** Keyboard suggestions would supply the words that the learner is recalling. */
export const UNASSISTED_KEYBOARD_PROPS = {
  autoCorrect: false,
  autoCapitalize: 'none',
  autoComplete: 'off',
  spellCheck: false,
} satisfies TextInputProps;
