import { listActiveImports } from './importProgress';

it('counts an uploaded page that is not read yet as half done', () => {
  const imports = listActiveImports([
    { importId: 'a', status: 'needs_review' },
    { importId: 'a', status: 'extracting' },
    { importId: 'a', status: 'uploading' },
  ]);

  expect(imports).toEqual([
    { importId: 'a', pageCount: 3, uploadingCount: 1, unreadCount: 2, readCount: 1, fraction: 0.5 },
  ]);
});

it('does not count a failed page as read', () => {
  const imports = listActiveImports([
    { importId: 'a', status: 'failed' },
    { importId: 'a', status: 'extracting' },
  ]);

  expect(imports).toMatchObject([{ pageCount: 2, readCount: 0 }]);
});

it('advances the fraction when a page fails', () => {
  const imports = listActiveImports([
    { importId: 'a', status: 'failed' },
    { importId: 'a', status: 'extracting' },
  ]);

  expect(imports).toMatchObject([{ fraction: 0.75 }]);
});

it('leaves out an import whose pages are all read or failed', () => {
  const imports = listActiveImports([
    { importId: 'a', status: 'approved' },
    { importId: 'a', status: 'failed' },
  ]);

  expect(imports).toEqual([]);
});

it('does not treat a second reading of a page as an import', () => {
  expect(
    listActiveImports([{ importId: 'a', status: 'extracting', extractionId: 'first' }]),
  ).toEqual([]);
});
