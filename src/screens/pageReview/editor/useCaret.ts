import { useEffect, useRef, useState } from 'react';
import type { TextInput, TextInputSelectionChangeEvent } from 'react-native';

import { replaceRange, type Range } from '../../../domain/proofreading';
import { useStableCallback } from '../../../hooks/useStableCallback';

interface CaretOptions {
  value: string;
  onChangeText: (text: string) => void;
  onCaretChange?: (offset: number) => void;
}

/** Tracks a text field's caret, and moves it or inserts text at it on request. */
export const useCaret = ({ value, onChangeText, onCaretChange }: CaretOptions) => {
  const input = useRef<TextInput>(null);
  const range = useRef<Range>({ start: value.length, end: value.length });
  // A `selection` prop that is always set fights Android's keyboard, so it is set only on request.
  const [requestedCaret, setRequestedCaret] = useState<Range>();

  useEffect(() => {
    if (requestedCaret) {
      input.current?.focus();
      setRequestedCaret(undefined);
    }
  }, [requestedCaret]);

  const recordCaret = (newRange: Range) => {
    range.current = newRange;
    onCaretChange?.(newRange.start);
  };

  const moveCaret = (offset: number) => {
    recordCaret({ start: offset, end: offset });
    setRequestedCaret(range.current);
  };

  const insertText = useStableCallback((text: string) => {
    onChangeText(replaceRange(value, range.current, text));
    moveCaret(range.current.start + text.length);
  });

  const inputProps = {
    ref: input,
    value,
    selection: requestedCaret,
    // The learner copies what is printed, so the keyboard must not improve on it.
    autoCorrect: false,
    autoCapitalize: 'none',
    spellCheck: false,
    smartInsertDelete: false,
    onChangeText,
    onSelectionChange: ({ nativeEvent }: TextInputSelectionChangeEvent) =>
      recordCaret(nativeEvent.selection),
  } as const;

  const getCaretOffset = () => range.current.start;
  return { inputProps, caret: { moveCaret, insertText, getCaretOffset } };
};

export type Caret = ReturnType<typeof useCaret>['caret'];
