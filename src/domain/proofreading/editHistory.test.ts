import { EMPTY_HISTORY, getHistoryForText, recordEdit, redoEdit, undoEdit } from './editHistory';

const buildEdit = (textBefore, textAfter, groupKey) => ({
  textBefore,
  textAfter,
  offset: 0,
  corrections: [],
  groupKey,
});
const record = (...edits) => edits.reduce(recordEdit, EMPTY_HISTORY);

test('redo reverses undo', () => {
  const history = record(buildEdit('a', 'b'), buildEdit('b', 'c'));
  expect(redoEdit(undoEdit(history))).toEqual(history);
});

test('edits with one group key are undone together', () => {
  const history = record(buildEdit('a', 'ab', 'typing'), buildEdit('ab', 'abc', 'typing'));
  expect(history.undoStack).toEqual([buildEdit('a', 'abc', 'typing')]);
});

test('a new edit discards the undone ones', () => {
  const history = recordEdit(undoEdit(record(buildEdit('a', 'b'))), buildEdit('a', 'c'));
  expect(history.redoStack).toEqual([]);
});

test('a history does not apply to text that changed elsewhere', () => {
  expect(getHistoryForText(record(buildEdit('a', 'b')), 'other')).toBe(EMPTY_HISTORY);
});

test('a fully undone history applies to the original text', () => {
  const history = undoEdit(record(buildEdit('a', 'b')));
  expect(getHistoryForText(history, 'a')).toBe(history);
});
