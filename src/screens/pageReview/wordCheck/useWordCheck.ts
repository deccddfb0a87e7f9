import { useState } from 'react';

import {
  createCorrection,
  findSpanAtOffset,
  removeRange,
  replaceRange,
  type AlignedWord,
  type Range,
} from '../../../domain/proofreading';
import { normalizeText } from '../../../domain/text/normalizeText';
import type { Proofreader } from '../useProofreader';

interface CheckState {
  /** `word` is the word at `offset`; `nextFlagged` is the first flagged word from there on. */
  target: 'word' | 'nextFlagged';
  offset: number;
  /** False for a word that was opened on its own, after which the sheet closes. */
  isStepping: boolean;
  settledCount: number;
  /** Typing is saved into the page at once; `word` remembers what the draft stands in for. */
  typing?: { word: AlignedWord; draft: string; groupKey: string };
}

const findTargetWord = (state: CheckState, { text, words, flaggedWords }: Proofreader) => {
  const { typing, target, offset } = state;
  if (typing) {
    // Another device's edit can move the draft, and then its range must not be written to.
    return text.startsWith(typing.draft, typing.word.start) ? typing.word : undefined;
  }
  return target === 'word'
    ? findSpanAtOffset(words, offset)
    : (flaggedWords.find(word => word.start >= offset) ?? flaggedWords[0]);
};

const joinWords = (first: AlignedWord, separator: string, second: AlignedWord): AlignedWord => ({
  start: first.start,
  end: second.end,
  text: first.text + separator + second.text,
  source:
    first.source && second.source?.start === first.source.end
      ? { start: first.source.start, end: second.source.end }
      : first.source,
  isEdited: true,
});

/** Steps through the flagged words, or opens any one word. `current` is null while it is closed. */
export const useWordCheck = (proofreader: Proofreader) => {
  const { text, words, flaggedWords } = proofreader;
  const [state, setState] = useState<CheckState | null>(null);
  const word = state ? findTargetWord(state, proofreader) : undefined;
  if (state && !word) {
    setState(null);
  }

  const openWord = (opened: AlignedWord) =>
    setState({
      target: 'word',
      offset: opened.start,
      isStepping: flaggedWords.includes(opened),
      settledCount: 0,
    });
  const openFlaggedWords = () =>
    setState({ target: 'nextFlagged', offset: 0, isStepping: true, settledCount: 0 });

  if (!state || !word) {
    return { openWord, openFlaggedWords, current: null };
  }

  const { typing, isStepping, settledCount } = state;
  const draft = typing?.draft ?? word.text;
  const draftRange = { start: word.start, end: word.start + draft.length };
  const earlierWords = flaggedWords.filter(other => other.end <= draftRange.start);
  const laterWords = flaggedWords.filter(other => other.start >= draftRange.end);

  const writeDraft = (original: AlignedWord, range: Range, newDraft: string) => {
    const groupKey = typing?.groupKey ?? `word ${Date.now()}`;
    proofreader.editText(replaceRange(text, range, newDraft), { offset: word.start, groupKey });
    setState({ ...state, typing: { word: original, draft: newDraft, groupKey } });
  };

  const typeDraft = (typed: string) => writeDraft(word, draftRange, normalizeText(typed));

  const followingWord = words.find(other => other.start > draftRange.end);

  /** Repairs a word that was read in two parts: the draft then stands in for both. */
  const joinNextWord = () => {
    if (followingWord) {
      const range = { start: word.start, end: followingWord.end };
      const joined = joinWords(
        word,
        text.slice(draftRange.end, followingWord.start),
        followingWord,
      );
      writeDraft(joined, range, draft + followingWord.text);
    }
  };

  /** An empty `replacement` removes the word. Returns the change in the text's length. */
  const replaceWord = (replacement: string): number => {
    const trimmed = replacement.trim();
    const newText =
      trimmed === '' ? removeRange(text, draftRange) : replaceRange(text, draftRange, trimmed);
    const correction = createCorrection(word.text, trimmed);
    proofreader.editText(newText, {
      offset: word.start,
      corrections: correction ? [correction] : [],
      groupKey: typing?.groupKey,
    });
    return newText.length - text.length;
  };

  const settleWord = (replacement: string) => {
    replaceWord(replacement);
    setState(
      isStepping
        ? { target: 'nextFlagged', offset: word.start, isStepping, settledCount: settledCount + 1 }
        : null,
    );
  };

  const hasTyped = draft !== word.text;

  /** Leaving a word settles what was typed into it. */
  const stepToWord = (other: AlignedWord) => {
    const lengthChange = hasTyped ? replaceWord(draft) : 0;
    setState({
      target: 'nextFlagged',
      offset: other.start + (other.start > word.start ? lengthChange : 0),
      isStepping,
      settledCount: settledCount + (hasTyped ? 1 : 0),
    });
  };

  const close = () => {
    if (hasTyped) {
      replaceWord(draft);
    }
    setState(null);
  };

  const undo = () =>
    setState({
      target: 'word',
      offset: proofreader.undo()?.offset ?? word.start,
      isStepping,
      settledCount: typing ? settledCount : settledCount - 1,
    });

  const position = settledCount + earlierWords.length + 1;
  const current = {
    word,
    draft,
    hasTyped,
    progress: isStepping ? { position, total: position + laterWords.length } : null,
    previousWord: earlierWords.at(-1),
    nextWord: laterWords[0],
    canUndo: proofreader.canUndo && (typing !== undefined || settledCount > 0),
    canJoin: followingWord !== undefined,
    typeDraft,
    joinNextWord,
    settleWord,
    stepToWord,
    undo,
    close,
  };
  return { openWord, openFlaggedWords, current };
};

export type WordCheck = NonNullable<ReturnType<typeof useWordCheck>['current']>;
