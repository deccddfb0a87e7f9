import { createExcerpt, createSearchDocument, searchDocuments } from './searchText';

const searchTexts = (texts: string[], query: string) =>
  searchDocuments(
    texts.map((text, index) => createSearchDocument(String(index), text)),
    query,
  );

const findTexts = (texts: string[], query: string) =>
  searchTexts(texts, query).map(match => match.document.text);

describe('searchDocuments', () => {
  it('finds nothing for a blank query', () => {
    expect(findTexts(['The cell wall'], '  ')).toEqual([]);
  });

  it('requires every word of the query', () => {
    expect(findTexts(['The cell wall', 'The cell membrane'], 'wall cell')).toEqual([
      'The cell wall',
    ]);
  });

  it('ranks the phrase before separate words', () => {
    expect(findTexts(['A wall of a cell', 'A cell wall'], 'cell wall')).toEqual([
      'A cell wall',
      'A wall of a cell',
    ]);
  });

  it('ranks the start of a word before its middle', () => {
    expect(findTexts(['A solution', 'An ion'], 'ion')).toEqual(['An ion', 'A solution']);
  });

  it('treats pattern characters as text', () => {
    expect(findTexts(['a.*b', 'a and b'], '.*')).toEqual(['a.*b']);
  });
});

describe('createExcerpt', () => {
  it('gives the offsets of the match in the original text', () => {
    const excerpts = searchTexts(['Ions\n\nThe Ca²⁺ pump'], 'ca2+').map(createExcerpt);

    expect(excerpts).toEqual([
      { range: { start: 10, end: 14 }, before: 'Ions The ', match: 'Ca²⁺', after: ' pump' },
    ]);
  });

  it('cuts long context between words', () => {
    const text = `${'membrane '.repeat(20)}osmosis${' diffusion'.repeat(20)}`;

    const [excerpt] = searchTexts([text], 'osmosis').map(createExcerpt);

    expect(excerpt?.before).toMatch(/^…(membrane )+$/);
    expect(excerpt?.after).toMatch(/^( diffusion)+…$/);
  });
});
