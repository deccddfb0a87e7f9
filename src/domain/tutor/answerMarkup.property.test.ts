import fc from 'fast-check';

import { createTextArbitrary } from '../../../test/fixtures/createTextArbitrary';
import { parseAnswer } from './answerMarkup';

const markup = createTextArbitrary('**', '*', '# ', '- ', '2. ', '[^1]', '[^', ']', '\\');

const listSpans = (text: string) => parseAnswer(text).blocks.flatMap(block => block.spans);

const readText = (text: string) =>
  listSpans(text)
    .map(span => (span.kind === 'text' ? span.text : ''))
    .join('');

const keepLetters = (text: string) => text.replace(/\P{L}/gu, '');

describe('parseAnswer', () => {
  it('shows every letter of any text, in order', () => {
    fc.assert(
      fc.property(markup, text => {
        const shownText = (parseAnswer(text).title ?? '') + readText(text);

        expect(keepLetters(shownText)).toBe(keepLetters(text));
      }),
      { seed: 1 },
    );
  });

  it('shows an escaped line literally', () => {
    const line = markup.map(text => text.replaceAll('\n', ' ').trim());

    fc.assert(
      fc.property(line, text => {
        expect(readText(`Quote: ${text.replace(/[\\*^#.-]/g, '\\$&')}!`)).toBe(`Quote: ${text}!`);
      }),
      { seed: 1 },
    );
  });
});
