import { getPassageOpening, selectRange, splitSelectableRanges } from './passageSelection';

const listSentences = (text: string) =>
  splitSelectableRanges(text, 'sentence')
    .flat()
    .map(({ start, end }) => text.slice(start, end));

it.each([
  ['Cells divide. Why? They grow!', ['Cells divide.', 'Why?', 'They grow!']],
  ['Osmosis\n\nWater moves\nslowly.', ['Osmosis', 'Water moves\nslowly.']],
  ['He said “stop.” It did.', ['He said “stop.”', 'It did.']],
  ['See Fig. 3 by Dr. J. Hooke. It is 0.8 mm.', ['See Fig. 3 by Dr. J. Hooke.', 'It is 0.8 mm.']],
  ['Ions, e.g. Na, etc. cross it.', ['Ions, e.g. Na, etc. cross it.']],
])('splits %j into sentences', (text, expected) => {
  expect(listSentences(text)).toEqual(expected);
});

it('joins two tapped words in either order', () => {
  const first = selectRange(undefined, { start: 10, end: 14 }, 'word');

  expect(selectRange(first, { start: 0, end: 3 }, 'word')).toEqual({
    start: 0,
    end: 14,
    isOpen: false,
  });
});

it('starts a new selection on the third tap', () => {
  const passage = { start: 0, end: 14, isOpen: false };

  expect(selectRange(passage, { start: 4, end: 8 }, 'word')).toEqual({
    start: 4,
    end: 8,
    isOpen: true,
  });
});

it.each([
  ['plasma membrane', ''],
  ['the cell membrane controls entry', 'the'],
  ['word, '.repeat(100), 'word, word, word, word'],
])('reveals at most a fifth of a passage, and four words (%#)', (passage, expected) => {
  expect(getPassageOpening(passage)).toBe(expected);
});
