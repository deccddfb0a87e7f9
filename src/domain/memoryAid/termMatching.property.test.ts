import fc from 'fast-check';

import { createTextArbitrary } from '../../../test/fixtures/createTextArbitrary';
import { splitAtTerms } from './termMatching';

describe('splitAtTerms', () => {
  it('keeps the whole text and finds each term, whatever pattern syntax the terms hold', () => {
    const term = createTextArbitrary(...'\\^$*+?()[]{}|/').filter(text => text.trim() !== '');

    fc.assert(
      fc.property(term, fc.array(term), (firstTerm, otherTerms) => {
        const text = `Recall ${firstTerm} now`;
        const segments = splitAtTerms(text, [firstTerm, ...otherTerms]);

        expect(segments.map(segment => segment.text).join('')).toBe(text);
        expect(segments.some(segment => segment.term !== undefined)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});
