import { buildBox, buildExtraction } from '../../../test/fixtures/buildExtraction';
import { alignWords } from './alignWords';
import { findRestorableLines, restoreLine } from './leftOutLines';

const header = { text: 'Chapter 4', kind: 'header', box: buildBox(0.1, 0.02, 0.2, 0.03) };
const footer = { text: '84', kind: 'footer', box: buildBox(0.1, 0.95, 0.1, 0.03) };
const text = 'first\n\nlast';
const extraction = buildExtraction(text, {
  leftOutLines: [header, footer],
  wordFields: {
    first: { boxes: [buildBox(0.1, 0.2, 0.1, 0.03)] },
    last: { boxes: [buildBox(0.1, 0.8, 0.1, 0.03)] },
  },
});
const restore = (line, into = text) =>
  restoreLine(into, line, alignWords(into, extraction), extraction);

test('restores a header before the text', () => {
  expect(restore(header)).toBe(`Chapter 4\n\n${text}`);
});

test('restores a footer after the text', () => {
  expect(restore(footer)).toBe(`${text}\n\n84`);
});

test('restores a line into an empty page', () => {
  expect(restore(header, '')).toBe('Chapter 4');
});

test('a restored line is no longer restorable', () => {
  expect(findRestorableLines(restore(header), extraction)).toEqual([footer]);
});
