import fc from 'fast-check';

import { foldText, unfoldRange } from './foldText';

describe('foldText', () => {
  it.each([
    ['Cell’s Wall', "cell's wall"],
    ['“osmosis”', '"osmosis"'],
    ['1914–18', '1914-18'],
    ['−5', '-5'],
    ['ﬁbre', 'fibre'],
    ['Ca²⁺', 'Ca2+'],
    ['H₂O', 'h2o'],
    ['HCO₃⁻', 'HCO3-'],
    ['Ca(OH)₂', 'Ca(OH)2'],
    ['5 µm', '5 μm'],
    ['ΟΔΟΣ', 'οδοσ'],
    ['cafe\u0301', 'café'],
    ['mem\u00adbrane', 'membrane'],
    ['cell\n\nwall', 'cell\u00a0wall'],
  ])('treats %p as %p', (printed, typed) => {
    expect(foldText(printed)).toBe(foldText(typed));
  });

  it.each([
    ['10²', '102'],
    ['résumé', 'resume'],
    ['1.5', '15'],
  ])('keeps %p apart from %p', (printed, typed) => {
    expect(foldText(printed)).not.toBe(foldText(typed));
  });
});

describe('unfoldRange', () => {
  it('recovers a word after any text whose length changes when folded', () => {
    const fragment = fc.constantFrom('ﬁ', '…', 'İ', '\n\n', ' ', '\u00ad', 'H₂', '𝑥', 'a');
    const surroundingText = fc.array(fragment).map(fragments => fragments.join(''));

    fc.assert(
      fc.property(surroundingText, surroundingText, (prefix, suffix) => {
        const text = `${prefix}Zn²⁺${suffix}`;
        const start = foldText(text).indexOf('zn2+');

        expect(unfoldRange(text, { start, end: start + 4 })).toEqual({
          start: prefix.length,
          end: prefix.length + 4,
        });
      }),
      { seed: 1 },
    );
  });
});
