import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import {
  findChangedRange,
  findNewCorrections,
  findSpanAtOffset,
  removeRange,
  splitParagraphs,
} from '../../../domain/proofreading';
import { useStableCallback } from '../../../hooks/useStableCallback';
import type { Proofreader } from '../useProofreader';
import { useCaret } from './useCaret';

/** Keystrokes closer together than this are undone as one edit. */
const TYPING_PAUSE_MS = 1000;

interface TextEditorOptions {
  proofreader: Proofreader;
  onCaretChange: (offset: number) => void;
}

/** Free editing of the whole text. Android's back button ends it instead of leaving the page. */
export const useTextEditor = ({ proofreader, onCaretChange }: TextEditorOptions) => {
  const { text, words, extraction, vocabulary } = proofreader;
  const [isEditing, setIsEditing] = useState(false);
  const typing = useRef({ startedAt: 0, lastKeystrokeAt: 0 });

  const typeText = (newText: string) => {
    const now = Date.now();
    const hasPaused = now - typing.current.lastKeystrokeAt > TYPING_PAUSE_MS;
    typing.current = {
      startedAt: hasPaused ? now : typing.current.startedAt,
      lastKeystrokeAt: now,
    };
    proofreader.editText(newText, {
      offset: findChangedRange(text, newText).start,
      groupKey: `typing ${typing.current.startedAt}`,
    });
  };

  const caret = useCaret({ value: text, onChangeText: typeText, onCaretChange });

  const startEditing = (offset: number) => {
    setIsEditing(true);
    caret.moveCaret(offset);
  };

  const stopEditing = useStableCallback(() => {
    const corrections = findNewCorrections(words, extraction, vocabulary);
    proofreader.addCorrections(corrections);
    setIsEditing(false);
  });
  usePreventRemove(isEditing, stopEditing);

  const removeParagraph = useStableCallback(() => {
    const paragraph = findSpanAtOffset(splitParagraphs(text), caret.getCaretOffset());
    if (paragraph) {
      const newText = removeRange(text, paragraph);
      proofreader.editText(newText, { offset: paragraph.start });
      caret.moveCaret(Math.min(paragraph.start, newText.length));
    }
  });

  return { ...caret, isEditing, startEditing, stopEditing, removeParagraph };
};

export type TextEditor = ReturnType<typeof useTextEditor>;
