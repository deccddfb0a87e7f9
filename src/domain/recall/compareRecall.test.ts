import { diffArrays } from 'diff';
import fc from 'fast-check';
import { compareRecall, findWrongRanges } from './compareRecall';

const PASSAGE = 'the cell membrane controls entry';
const getKinds = (passage, answer) => compareRecall(passage, answer).diff.map(token => token.kind);

test('marks an omitted word as missing', () => {
  expect(compareRecall(PASSAGE, 'the membrane controls entry').diff[1]).toEqual({
    token: 'cell',
    kind: 'missing',
  });
});

test('scores the fraction of passage words that match', () => {
  expect(compareRecall(PASSAGE, 'the membrane controls entry').score).toBe(80);
});

test('pairs an adjacent missing and extra word as changed', () => {
  expect(compareRecall('is wrapped in', 'is covered in').diff[1]).toEqual({
    token: 'wrapped',
    kind: 'changed',
    answerToken: 'covered',
  });
});

test('shows an extra word', () => {
  expect(getKinds('a double layer', 'a thin double layer')).toEqual(['ok', 'extra', 'ok', 'ok']);
});

test('rounds a half up', () => {
  expect(compareRecall('a b c d e f g h', 'a').score).toBe(13);
});

test.each([
  ['The cell’s wall.', "the cell's wall"],
  ['The cell’s wall.', 'the cells wall'],
  ['Ca²⁺ and H₂O', 'Ca2+ and H2O'],
  ['HCO₃⁻ and Cl⁻.', 'HCO3- and Cl-'],
  ['well-known—or not', 'well known or not'],
  ['an X-ray', 'an x ray'],
  ['1914–18', '1914 18'],
  ['(−5)', '-5'],
  ['x=-5', 'x=−5'],
  ['1,000 cells', '1000 cells'],
  ['red, green', 'red,green'],
  ['see Fig. 3 — below', 'see fig 3 below'],
  ['ﬁbre', 'fibre'],
  ['caf\u00e9', 'cafe\u0301'],
  ['«Привет», мир!', 'привет мир'],
  ['细胞膜，控制。', '细胞膜控制'],
])('%j equals %j', (passage, answer) => {
  expect(new Set(getKinds(passage, answer))).toEqual(new Set(['ok']));
});

test.each([
  ['-5', '5'],
  ['1.5', '15'],
  ['.5', '5'],
  ['1/2', '12'],
  ['10²', '102'],
  ['10⁻²', '10²'],
  ['Ca²⁺', 'Ca2'],
  ['Cl⁻', 'Cl'],
  ['résumé', 'resume'],
  ['कि', 'क'],
])('%j differs from %j', (passage, answer) => {
  expect(compareRecall(passage, answer).score).toBe(0);
});

test('joins neighbouring wrong words into one range to retry', () => {
  const { diff } = compareRecall(PASSAGE, 'the controls exit');

  const ranges = findWrongRanges(PASSAGE, diff);

  expect(ranges.map(({ start, end }) => PASSAGE.slice(start, end))).toEqual([
    'cell membrane',
    'entry',
  ]);
});

describe('for any passage and answer', () => {
  const words = fc.array(fc.constantFrom('the', 'cell', 'wall', 'of', 'water', '1.5'), {
    minLength: 1,
    maxLength: 30,
  });
  const assertProperty = predicate => fc.assert(fc.property(words, words, predicate), { seed: 1 });

  test('the diff holds every passage word in order', () =>
    assertProperty((passage, answer) => {
      const { diff } = compareRecall(passage.join(' '), answer.join(' '));
      expect(diff.filter(({ kind }) => kind !== 'extra').map(({ token }) => token)).toEqual(
        passage,
      );
    }));

  test('the diff holds every answer word in order', () =>
    assertProperty((passage, answer) => {
      const { diff } = compareRecall(passage.join(' '), answer.join(' '));
      const answerTokens = diff.filter(({ kind }) => kind !== 'missing');
      expect(answerTokens.map(({ token, answerToken }) => answerToken ?? token)).toEqual(answer);
    }));

  test('as many words match as in the shortest edit script', () =>
    assertProperty((passage, answer) => {
      const commonWords = diffArrays(passage, answer)
        .filter(({ added, removed }) => !added && !removed)
        .flatMap(({ value }) => value);
      const { matchedWordCount } = compareRecall(passage.join(' '), answer.join(' '));
      expect(matchedWordCount).toBe(commonWords.length);
    }));

  test('extra words cost nothing', () =>
    assertProperty((passage, extraWords) => {
      const answer = passage.flatMap((word, index) => [extraWords[index] ?? '', word]);
      expect(compareRecall(passage.join(' '), answer.join(' ')).score).toBe(100);
    }));
});
