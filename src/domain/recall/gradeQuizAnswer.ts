import { splitRecallWords } from './recallWords';

interface QuizItem {
  answerKey?: string;
  choices?: string[];
}

/** Spacing is ignored, except between numbers: `1 5` is not `15`. */
const getShortAnswerKey = (answer: string): string =>
  splitRecallWords(answer)
    .map(word => word.key)
    .reduce((joined, key) => joined + (/\d$/.test(joined) && /^\d/.test(key) ? ' ' : '') + key, '');

/** A choice must be the right one itself; a short answer is compared like exact recall. */
export const gradeQuizAnswer = ({ answerKey = '', choices = [] }: QuizItem, answer: string) => {
  const expectedKey = getShortAnswerKey(answerKey);
  const isCorrect =
    choices.length > 0 || expectedKey === ''
      ? answer === answerKey
      : getShortAnswerKey(answer) === expectedKey;
  return isCorrect ? 100 : 0;
};
