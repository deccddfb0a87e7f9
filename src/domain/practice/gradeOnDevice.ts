import type { Schemas } from '../../services/api';
import { compareRecall, type DiffToken } from '../recall/compareRecall';
import { gradeQuizAnswer } from '../recall/gradeQuizAnswer';

/** Returns no score for the modes that the server grades. */
export const gradeOnDevice = (
  item: Schemas['PracticeItem'],
  answer: string,
): { score?: number; diff?: DiffToken[] } => {
  if (item.mode === 'exact') {
    const { score, diff } = compareRecall(item.passageText, answer);
    return { score, diff };
  }
  return item.mode === 'quiz' ? { score: gradeQuizAnswer(item, answer) } : {};
};
