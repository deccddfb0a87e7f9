import type { ComponentType, ReactNode } from 'react';

import type { Attempt, PracticeItem } from '../../../hooks/usePractice';

export type Answer = Pick<Attempt, 'rawInput' | 'confirmedText' | 'drawingKey'>;

/** An input fills the screen below the progress bar, and ends with its own `ActionBar`. */
export interface AnswerInputProps {
  item: PracticeItem;
  /** The prompt, to render above the input. */
  header: ReactNode;
  /** Saves the attempt and shows its result. An answer with no text and no drawing scores 0. */
  onSubmit: (answer: Answer) => void;
  /** Moves on without an attempt, because the input kept the answer to confirm later. */
  onDefer: () => void;
  /** Replaces this input with the item's text input. */
  onSwitchToTyping: () => void;
}

export interface AnswerInputDefinition {
  Input: ComponentType<AnswerInputProps>;
  worksOffline: boolean;
  /** Shown in the result above the answer's text, such as the sketch. */
  Attachment?: ComponentType<{ item: PracticeItem; attempt: Attempt }>;
}
