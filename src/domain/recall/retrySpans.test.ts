import fc from 'fast-check';
import { compareRecall, summarizeDiff } from './compareRecall';
import { compareRetry, splitRetrySpans, type RetrySpan } from './retrySpans';

const PASSAGE = 'The cell membrane controls entry, and exit.';

const splitAfterAnswer = (passage: string, answer: string) =>
  splitRetrySpans(passage, compareRecall(passage, answer).diff);

const joinWords = ({ words }: RetrySpan) => words.map(word => word.text).join(' ');

it('blanks each run of wrong words, and no extra word', () => {
  const spans = splitAfterAnswer(PASSAGE, 'the wall controls all entry and');

  expect(spans.filter(span => span.isBlank).map(joinWords)).toEqual(['cell membrane', 'exit.']);
});

it('keeps only the words that are still wrong', () => {
  const spans = splitAfterAnswer(PASSAGE, 'the controls entry and');

  const diff = compareRetry(spans, { 1: 'cell wall', 5: 'EXIT' });

  expect(diff.filter(({ kind }) => kind !== 'ok')).toEqual([
    { kind: 'changed', token: 'membrane', answerToken: 'wall' },
  ]);
});

it('scores 100 once every blank holds its own words', () => {
  const words = fc.constantFrom('cell', 'well-known', '-5', 'Ca²⁺', 'Cl-', '(water),', '1.5');
  const text = fc.array(words, { minLength: 1 }).map(list => list.join(' '));

  fc.assert(
    fc.property(text, text, (passage, answer) => {
      const spans = splitAfterAnswer(passage, answer);
      expect(summarizeDiff(compareRetry(spans, spans.map(joinWords))).score).toBe(100);
    }),
    { seed: 7 },
  );
});
