import fc from 'fast-check';

import { createTextArbitrary } from '../../../test/fixtures/createTextArbitrary';
import { gradeQuizAnswer } from './gradeQuizAnswer';
import { splitSelectableRanges } from './passageSelection';
import { splitRecallWords } from './recallWords';

const pageText = createTextArbitrary('Dr. ', 'It ends. ', '1,200.5', 'Cl-', '(', '/', '=');

const removeSpaces = (text: string) => text.replace(/\s/g, '');

describe('splitSelectableRanges', () => {
  it.each(['sentence', 'word'] as const)('offers all of any text once, by %s', unit => {
    fc.assert(
      fc.property(pageText, text => {
        const ranges = splitSelectableRanges(text, unit).flat();
        const selectableText = ranges.map(({ start, end }) => text.slice(start, end)).join('');

        expect(removeSpaces(selectableText)).toBe(removeSpaces(text));
      }),
      { seed: 1 },
    );
  });
});

describe('splitRecallWords', () => {
  it('gives ordered ranges that hold whole characters', () => {
    fc.assert(
      fc.property(pageText, text => {
        splitRecallWords(text).forEach((word, index, words) => {
          expect(text.slice(word.start, word.end)).toBe(word.text);
          expect(word.text).not.toMatch(/\p{Surrogate}/u);
          expect(word.start).toBeGreaterThanOrEqual(words[index - 1]?.end ?? 0);
        });
      }),
      { seed: 1 },
    );
  });
});

describe('gradeQuizAnswer', () => {
  it('accepts any short answer that equals its key, and refuses it with a further word', () => {
    fc.assert(
      fc.property(pageText, answerKey => {
        expect(gradeQuizAnswer({ answerKey }, answerKey)).toBe(100);
        expect(gradeQuizAnswer({ answerKey }, `${answerKey} not`)).toBe(0);
      }),
      { seed: 1 },
    );
  });
});
