import { useEffect, useRef } from 'react';
import { TextInput, type HostInstance, type View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { spacing } from '../../theme';

const measureVerticalBounds = (view: HostInstance) =>
  new Promise<{ top: number; bottom: number }>(resolve =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

/**
 * Scrolls the focused field into view once the keyboard has shortened the list, which iOS does not
 * do. The draggable list cannot render a `KeyboardAwareScrollView`.
 */
export const useFocusedFieldScrolling = <Item>() => {
  const viewportRef = useRef<View>(null);
  const listRef = useRef<FlatList<Item>>(null);
  const scrollOffsetRef = useRef(0);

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
        listRef.current?.scrollToOffset({ offset: scrollOffsetRef.current + distance });
      }
    };
    const subscription = KeyboardEvents.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, []);

  const recordScrollOffset = (offset: number) => {
    scrollOffsetRef.current = offset;
  };
  return { viewportRef, listRef, recordScrollOffset };
};
