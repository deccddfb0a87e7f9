import { alignAcrostic, splitAtTerms } from './termMatching';

describe('alignAcrostic', () => {
  test('skips filler words and ignores case and accents', () => {
    expect(alignAcrostic('Pandas, of course, eat', ['prophase', 'Élan'])).toEqual([
      'Pandas',
      'eat',
    ]);
  });

  test('rejects a sentence that lacks an initial', () => {
    expect(alignAcrostic('PMAT', ['prophase', 'metaphase'])).toBeUndefined();
  });
});

describe('splitAtTerms', () => {
  const listMatches = (text: string, terms: string[]) =>
    splitAtTerms(text, terms).flatMap(segment => (segment.term ? [segment.text] : []));

  test('matches whole words and plurals, longest term first', () => {
    const text = 'Cells have a cell wall, not cellulose.';

    expect(listMatches(text, ['cell', 'cell wall'])).toEqual(['Cells', 'cell wall']);
  });

  test('treats pattern syntax in a term as text', () => {
    expect(listMatches('C++ (or C) and f(x)', ['C++', 'f(x)'])).toEqual(['C++', 'f(x)']);
  });
});
