import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import {
  findChangedRange,
  findNewCorrections,
  findSpanAtOffset,
  removeRange,
  splitParagraphs,
} from '../../../domain/proofreading';
import { useStableCallback } from '../../../hooks/useStableCallback';
import type { Proofreader } from '../useProofreader';
import type { EditorPaneHandle, EditorPaneProps } from './EditorPane';

/** Keystrokes closer together than this are undone as one edit. */
const TYPING_PAUSE_MS = 1000;

interface TextEditorOptions {
  proofreader: Proofreader;
  onCaretChange: (offset: number) => void;
}

/** Free editing of the whole text. Android's back button ends it instead of leaving the page. */
export const useTextEditor = ({ proofreader, onCaretChange }: TextEditorOptions) => {
  const { text, words, extraction, vocabulary } = proofreader;
  /** The caret's first position; null while the editor is closed. */
  const [initialOffset, setInitialOffset] = useState<number | null>(null);
  const isEditing = initialOffset !== null;
  const pane = useRef<EditorPaneHandle>(null);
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

  const moveCaret = (offset: number) => pane.current?.moveCaret(offset);
  const insertText = useStableCallback((symbol: string) => pane.current?.insertText(symbol));

  const stopEditing = useStableCallback(() => {
    pane.current?.flushPendingText();
    setInitialOffset(null);
  });
  usePreventRemove(isEditing, stopEditing);

  // Runs after the render that closes the editor, whose words include the last keystroke.
  const wasEditing = useRef(false);
  useEffect(() => {
    if (wasEditing.current && !isEditing) {
      proofreader.addCorrections(findNewCorrections(words, extraction, vocabulary));
    }
    wasEditing.current = isEditing;
  });

  const removeParagraph = useStableCallback(() => {
    const paragraph = findSpanAtOffset(splitParagraphs(text), pane.current?.getCaretOffset() ?? 0);
    if (paragraph) {
      const newText = removeRange(text, paragraph);
      proofreader.editText(newText, { offset: paragraph.start });
      moveCaret(Math.min(paragraph.start, newText.length));
    }
  });

  const paneProps: EditorPaneProps = {
    text,
    initialOffset: initialOffset ?? 0,
    onChangeText: typeText,
    onCaretChange,
    ref: pane,
  };

  return {
    isEditing,
    paneProps,
    startEditing: (offset: number) => setInitialOffset(offset),
    stopEditing,
    moveCaret,
    insertText,
    removeParagraph,
  };
};
