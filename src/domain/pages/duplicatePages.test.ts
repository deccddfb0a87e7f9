import { findDuplicatePages } from './duplicatePages';

const createPage = (id: string, fields = {}) => ({ id, sourceHash: id, pageLabel: '', ...fields });

it('pairs two pages from the same file', () => {
  const pages = [createPage('a', { sourceHash: 'h' }), createPage('b', { sourceHash: 'h' })];

  expect(findDuplicatePages(pages)).toMatchObject([{ reason: 'sameFile', pages }]);
});

it('pairs two photos with the same printed number', () => {
  const pages = [createPage('a', { pageLabel: '84' }), createPage('b', { pageLabel: '84' })];

  expect(findDuplicatePages(pages)).toMatchObject([{ reason: 'sameNumber', pages }]);
});

it('lets a PDF share a page number with a photo', () => {
  const pages = [
    createPage('a', { pageLabel: '1' }),
    createPage('b', { pageLabel: '1', fileName: 'notes.pdf' }),
  ];

  expect(findDuplicatePages(pages)).toEqual([]);
});

it('does not pair photos that are still uploading', () => {
  const pages = [createPage('a', { sourceHash: '' }), createPage('b', { sourceHash: '' })];

  expect(findDuplicatePages(pages)).toEqual([]);
});
