import { buildBox, buildExtraction } from '../../../test/fixtures/buildExtraction';
import { alignWords } from './alignWords';
import { findRangeBoxes, findWordAtPoint, mergeLineBoxes } from './wordBoxes';

const extraction = buildExtraction('the ce11 wall');
const editedText = 'Note: the cell wall';

test('finds the edited word under a point of the image', () => {
  const word = findWordAtPoint({ x: 0.2, y: 0.01 }, alignWords(editedText, extraction), extraction);
  expect(word.text).toBe('cell');
});

test('finds no word in the margin', () => {
  const words = alignWords(editedText, extraction);
  expect(findWordAtPoint({ x: 0.5, y: 0.9 }, words, extraction)).toBeNull();
});

test('finds the boxes of a range of edited text', () => {
  expect(findRangeBoxes(editedText, { start: 10, end: 19 }, extraction)).toEqual([
    ...extraction.words[1].boxes,
    ...extraction.words[2].boxes,
  ]);
});

test('merges the boxes of one line and keeps the next line apart', () => {
  const boxes = [
    buildBox(0.5, 0, 0.125, 0.1),
    buildBox(0.75, 0, 0.25, 0.1),
    buildBox(0, 0.2, 0.1, 0.1),
  ];
  expect(mergeLineBoxes(boxes)).toEqual([buildBox(0.5, 0, 0.5, 0.1), boxes[2]]);
});
