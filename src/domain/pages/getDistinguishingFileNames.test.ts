import { getDistinguishingFileNames } from './getDistinguishingFileNames';

it('returns a file name only where two pages share a label', () => {
  const fileNames = getDistinguishingFileNames([
    { id: 'a', displayLabel: '3' },
    { id: 'b', displayLabel: '3', fileName: 'notes.pdf' },
    { id: 'c', displayLabel: '4', fileName: 'notes.pdf' },
  ]);

  expect([...fileNames]).toEqual([['b', 'notes.pdf']]);
});
