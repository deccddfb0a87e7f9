import type { Schemas } from '../../services/api';

export type PracticeMode = Schemas['PracticeMode'];

export const MAX_ROUND_SIZE = 10;

/** A lower score goes into the error notebook. */
export const MIN_PASSING_SCORE = 70;

export const isFailedAttempt = ({ score }: { score: number | null }): boolean =>
  score !== null && score < MIN_PASSING_SCORE;

/** The API's limit on a prompt, an answer or a note. */
export const MAX_PRACTICE_TEXT_LENGTH = 10_000;

export const isPracticeTextTooLong = (text: string): boolean =>
  Array.from(text).length > MAX_PRACTICE_TEXT_LENGTH;

/** Speaking and handwriting have no items of their own: they answer open questions. */
export const getItemMode = (mode: PracticeMode): PracticeMode =>
  mode === 'speaking' || mode === 'writing' ? 'typing' : mode;

/** The inputs that can answer an item, the default first. */
export const listInputModes = (itemMode: PracticeMode): PracticeMode[] => {
  if (getItemMode(itemMode) === 'typing') {
    return ['typing', 'speaking', 'writing'];
  }
  return itemMode === 'exact' ? ['exact', 'speaking'] : [itemMode];
};

/** A spoken exact recall is still an exact recall. */
export const getAttemptMode = (itemMode: PracticeMode, inputMode: PracticeMode): PracticeMode =>
  itemMode === 'exact' ? itemMode : inputMode;

/** The learner chose "Don't know". */
export const isEmptyAnswer = (answer: { confirmedText: string; drawingKey?: string }): boolean =>
  answer.confirmedText === '' && !answer.drawingKey;
