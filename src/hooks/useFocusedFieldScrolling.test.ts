import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { useFocusedFieldScrolling } from './useFocusedFieldScrolling';

const createView = (top, height) => ({
  measureInWindow: callback => callback(0, top, 390, height),
});

test.each([
  ['leaves a visible field where it is', createView(200, 40), []],
  ['scrolls a covered field above the keyboard', createView(500, 40), [[1156]]],
  ['scrolls a tall field only to its first line', createView(300, 900), [[1200]]],
])('%s', async (_name, field, expectedCalls) => {
  const scrollToOffset = jest.fn();
  const { viewportRef, recordScrollOffset } = renderHook(() =>
    useFocusedFieldScrolling(scrollToOffset),
  ).result.current;
  viewportRef.current = createView(100, 300);
  recordScrollOffset(1000);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);

  await KeyboardEvents.addListener.mock.lastCall[1]();

  expect(scrollToOffset.mock.calls).toEqual(expectedCalls);
});
