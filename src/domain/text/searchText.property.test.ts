import fc from 'fast-check';

import { createTextArbitrary } from '../../../test/fixtures/createTextArbitrary';
import { normalizeText } from './normalizeText';
import { createExcerpt, createSearchDocument, searchDocuments } from './searchText';

describe('createExcerpt', () => {
  const storedText = createTextArbitrary('💧💧💧💧💧💧💧💧').map(normalizeText);

  it('marks the query, and cuts no character in half, within any text', () => {
    fc.assert(
      fc.property(storedText, storedText, (prefix, suffix) => {
        const document = createSearchDocument('page', `${prefix}Osmosis!${suffix}`);
        const [excerpt] = searchDocuments([document], 'osmosis').map(createExcerpt);

        expect(excerpt?.match).toBe('Osmosis');
        expect(`${excerpt?.before} ${excerpt?.after}`).not.toMatch(/\p{Surrogate}/u);
      }),
      { seed: 1 },
    );
  });
});

describe('normalizeText', () => {
  it('gives valid text without NUL, which it leaves unchanged', () => {
    fc.assert(
      fc.property(createTextArbitrary('\0', '\ud83d', '\udca7', '\u0301'), text => {
        const normalized = normalizeText(text);

        expect(normalized).not.toMatch(/\p{Surrogate}/u);
        expect(normalized).not.toContain('\0');
        expect(normalizeText(normalized)).toBe(normalized);
      }),
      { seed: 1 },
    );
  });
});
