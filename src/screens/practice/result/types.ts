import type { Attempt, PracticeItem } from '../../../hooks/usePractice';

export interface ResultProps {
  item: PracticeItem;
  attempt: Attempt;
  /** Names the button that leaves the result. */
  nextLabel: string;
  onNext: () => void;
}
