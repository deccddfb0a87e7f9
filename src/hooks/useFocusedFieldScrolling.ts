import { useEffect, useEffectEvent, useRef } from 'react';
import { TextInput, type HostInstance, type View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { spacing } from '../theme';

const measureVerticalBounds = (view: HostInstance) =>
  new Promise<{ top: number; bottom: number }>(resolve =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

/**
 * Scrolls the focused field into view once the keyboard has shortened `viewportRef`, which iOS
 * does not do. It is for sheets and draggable lists, which cannot use a `KeyboardAwareScrollView`.
 */
export const useFocusedFieldScrolling = (scrollToOffset: (offset: number) => void) => {
  const viewportRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const scrollBy = useEffectEvent((distance: number) =>
    scrollToOffset(scrollOffsetRef.current + distance),
  );

  useEffect(() => {
    const revealFocusedField = async () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !viewportRef.current) {
        return;
      }
      const [field, viewport] = await Promise.all([
        measureVerticalBounds(input),
        measureVerticalBounds(viewportRef.current),
      ]);
      // A field that is taller than the viewport keeps its first line in view.
      const distance = Math.min(
        field.bottom + spacing.lg - viewport.bottom,
        field.top - viewport.top,
      );
      if (distance > 0) {
        scrollBy(distance);
      }
    };
    const subscription = KeyboardEvents.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, []);

  const recordScrollOffset = (offset: number) => {
    scrollOffsetRef.current = offset;
  };
  return { viewportRef, recordScrollOffset };
};
