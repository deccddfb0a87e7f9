import fc from 'fast-check';
import { buildExtraction } from '../../../test/fixtures/buildExtraction';
import { applyChanges, compareCandidate } from './candidateChanges';
import { buildVocabulary, createCorrection } from './vocabulary';

const compare = ({ read, edited = read, reread, kept = [] }) =>
  compareCandidate(
    edited,
    read === null ? null : buildExtraction(read),
    buildExtraction(reread),
    buildVocabulary(kept.map(word => createCorrection(word, word))),
  );
const merge = texts => applyChanges(texts.edited ?? texts.read, compare(texts).changes);

test('never overwrites a correction', () => {
  const texts = { read: 'the ce11 wall', edited: 'the cell wall', reread: 'the ce1l wall' };
  expect(compare(texts)).toEqual({ changes: [], protectedWordCount: 1 });
});

test('takes a better reading of the word next to a correction', () => {
  const texts = { read: 'the ce11 wa1l', edited: 'the cell wa1l', reread: 'the ce11 wall' };
  expect(merge(texts)).toBe('the cell wall');
});

test('never overwrites a kept word', () => {
  expect(merge({ read: 'the Golgi body', reread: 'the Golf body', kept: ['Golgi'] })).toBe(
    'the Golgi body',
  );
});

test('does not bring back a removed paragraph', () => {
  const read = 'first part\n\nan advert here\n\nlast part';
  const reread = 'first part\n\nan adverl here\n\nlast part';
  expect(merge({ read, edited: 'first part\n\nlast part', reread })).toBe(
    'first part\n\nlast part',
  );
});

test('keeps a typed sentence', () => {
  const texts = { read: 'one tw0', edited: 'My note. one tw0', reread: 'one two' };
  expect(merge(texts)).toBe('My note. one two');
});

test('adds paragraphs that the first reading missed', () => {
  const reread = 'Title\n\nthe body\n\nA last line';
  expect(merge({ read: 'the body', reread })).toBe(reread);
});

test('joins a word that the first reading split', () => {
  expect(merge({ read: 'a mem brane is', reread: 'a membrane is' })).toBe('a membrane is');
});

test('adds the reading to a failed page without removing what was typed', () => {
  expect(merge({ read: null, edited: 'My note', reread: 'the cell wall' })).toBe(
    'the cell wall\n\nMy note',
  );
});

test('lists adjacent differences as one change', () => {
  expect(compare({ read: 'a ce11 wa1l b', reread: 'a cell wall b' }).changes).toEqual([
    { start: 2, end: 11, replacement: 'cell wall' },
  ]);
});

test('an unedited text becomes the words of the candidate', () => {
  const words = ['a', 'the', 'cell', 'ce11', 'cellwall', 'wall', 'of', 'ion', 'lon'];
  const text = fc.array(fc.constantFrom(...words), { maxLength: 7 }).map(list => list.join(' '));
  fc.assert(
    fc.property(text, text, (read, reread) => {
      expect(merge({ read, reread }).replace(/\s+/g, ' ')).toBe(reread);
    }),
    { seed: 1, numRuns: 500 },
  );
});
