import fc from 'fast-check';
import { alignToWords } from './alignWords';

const listSources = (text, source) => {
  const sourceWords = source.split(/\s+/);
  return alignToWords(text, sourceWords).map(
    word => word.source && sourceWords.slice(word.source.start, word.source.end).join(' '),
  );
};

test('aligns a corrected word with its misreading', () => {
  expect(listSources('the cell wall', 'the ce11 wall')).toEqual(['the', 'ce11', 'wall']);
});

test('marks only the corrected word as edited', () => {
  const words = alignToWords('the cell wall', ['the', 'ce11', 'wall']);
  expect(words.map(word => word.isEdited)).toEqual([false, true, false]);
});

test('gives an inserted word no source', () => {
  expect(listSources('the thin wall', 'the wall')).toEqual(['the', null, 'wall']);
});

test('aligns both halves of a split word with it', () => {
  expect(listSources('in a membrane', 'in amembrane')).toEqual(['in', 'amembrane', 'amembrane']);
});

test('aligns a joined word with both halves', () => {
  expect(listSources('a membrane is', 'a mem brane is')).toEqual(['a', 'mem brane', 'is']);
});

test('aligns a corrected word next to a removed passage', () => {
  const source = 'start one two three four five six seven solnte end';
  expect(listSources('start solute end', source)).toEqual(['start', 'solnte', 'end']);
});

test('follows a moved paragraph', () => {
  const words = alignToWords('e f g h i\n\na b c d', 'a b c d e f g h i'.split(' '));
  expect(words.map(word => word.source.start)).toEqual([4, 5, 6, 7, 8, 0, 1, 2, 3]);
});

test('reports offsets in UTF-16 code units', () => {
  expect(alignToWords('𝑥 axis', ['𝑥', 'axis'])[1]).toMatchObject({ start: 3, end: 7 });
});

test('an unedited word always equals its source, and no source is shared by two of them', () => {
  const wordList = fc.array(fc.constantFrom('a', 'the', 'cell', 'ce11', 'wall', 'of', 'ion'));
  fc.assert(
    fc.property(wordList, wordList, (sourceWords, textWords) => {
      const unedited = alignToWords(textWords.join(' '), sourceWords).filter(w => !w.isEdited);
      const indexes = unedited.map(word => word.source.start);
      expect(indexes.map(index => sourceWords[index])).toEqual(unedited.map(word => word.text));
      expect(new Set(indexes).size).toBe(indexes.length);
    }),
    { seed: 1 },
  );
});
