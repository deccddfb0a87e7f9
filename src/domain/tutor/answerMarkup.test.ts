import { parseAnswer } from './answerMarkup';

const plain = (text: string) => ({ kind: 'text', text, isBold: false });
const bold = (text: string) => ({ kind: 'text', text, isBold: true });

describe('parseAnswer', () => {
  it('takes a leading heading as the title', () => {
    expect(parseAnswer('# Page 84 explains\n\nText')).toEqual({
      title: 'Page 84 explains',
      blocks: [{ kind: 'paragraph', spans: [plain('Text')] }],
    });
  });

  it('reads headings and both kinds of list item', () => {
    expect(parseAnswer('## Related\n\n- One\n2. Two').blocks).toEqual([
      { kind: 'heading', spans: [plain('Related')] },
      { kind: 'listItem', marker: '•', spans: [plain('One')] },
      { kind: 'listItem', marker: '2.', spans: [plain('Two')] },
    ]);
  });

  it('reads bold text and joins adjacent citation markers', () => {
    expect(parseAnswer('**Water** moves. [^2][^1]').blocks[0]?.spans).toEqual([
      bold('Water'),
      plain(' moves. '),
      { kind: 'citations', numbers: [2, 1] },
    ]);
  });

  it('shows escaped page text literally', () => {
    expect(parseAnswer('\\- 2\\*\\*3 [\\^1] a\\\\b').blocks).toEqual([
      { kind: 'paragraph', spans: [plain('- 2**3 [^1] a\\b')] },
    ]);
  });

  it('shows no asterisks while a bold phrase is still streaming', () => {
    expect(parseAnswer('It is **osmo').blocks[0]?.spans).toEqual([plain('It is '), bold('osmo')]);
  });
});
