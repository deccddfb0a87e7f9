import { getPageLabels } from './pageLabels';

it('uses the position of a page with no printed number', () => {
  const labels = getPageLabels([
    { id: 'a', pageLabel: 'xix' },
    { id: 'b', pageLabel: '' },
  ]);

  expect([...labels.values()]).toEqual([{ label: 'xix' }, { label: '2' }]);
});

it('adds the file name only where two pages share a label', () => {
  const labels = getPageLabels([
    { id: 'a', pageLabel: '3' },
    { id: 'b', pageLabel: '3', fileName: 'notes.pdf' },
    { id: 'c', pageLabel: '4', fileName: 'notes.pdf' },
  ]);

  expect([...labels.values()]).toEqual([
    { label: '3' },
    { label: '3', fileName: 'notes.pdf' },
    { label: '4' },
  ]);
});
