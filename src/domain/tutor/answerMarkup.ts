export type AnswerSpan =
  | { kind: 'text'; text: string; isBold: boolean }
  /** Adjacent citation markers. */
  | { kind: 'citations'; numbers: number[] };

export interface AnswerBlock {
  kind: 'heading' | 'paragraph' | 'listItem';
  /** The bullet or number of a list item. */
  marker?: string;
  spans: AnswerSpan[];
}

export interface ParsedAnswer {
  /** The answer's first line, if that is a top-level heading. */
  title?: string;
  blocks: AnswerBlock[];
}

const HEADING_PATTERN = /^(#{1,6})(?: +|$)/;
const LIST_ITEM_PATTERN = /^(?:[-*•]|(\d{1,3}\.)) +/;
const INLINE_TOKEN_PATTERN = /(\\[\\*^#.-]|\*\*|(?:\[\^\d+\])+)/;

/** Bold that is still open at the end of the line stays bold, as it does while text streams. */
const parseSpans = (line: string): AnswerSpan[] => {
  const spans: AnswerSpan[] = [];
  let isBold = false;
  line.split(INLINE_TOKEN_PATTERN).forEach((piece, index) => {
    const isToken = index % 2 === 1;
    const previous = spans[spans.length - 1];
    if (isToken && piece === '**') {
      isBold = !isBold;
    } else if (isToken && piece.startsWith('[')) {
      spans.push({ kind: 'citations', numbers: (piece.match(/\d+/g) ?? []).map(Number) });
    } else if (piece) {
      const text = isToken ? piece.slice(1) : piece;
      if (previous?.kind === 'text' && previous.isBold === isBold) {
        previous.text += text;
      } else {
        spans.push({ kind: 'text', text, isBold });
      }
    }
  });
  return spans;
};

const parseBlock = (line: string): AnswerBlock => {
  const heading = HEADING_PATTERN.exec(line);
  if (heading) {
    return { kind: 'heading', spans: parseSpans(line.slice(heading[0].length)) };
  }
  const listItem = LIST_ITEM_PATTERN.exec(line);
  if (listItem) {
    const spans = parseSpans(line.slice(listItem[0].length));
    return { kind: 'listItem', marker: listItem[1] ?? '•', spans };
  }
  return { kind: 'paragraph', spans: parseSpans(line) };
};

/** Parses the markup of `TutorMessage.text`. Each line that has text is one block. */
export const parseAnswer = (text: string): ParsedAnswer => {
  const lines = text.split('\n').map(line => line.trim());
  const blocks = lines.filter(Boolean).map(parseBlock);
  if (!text.startsWith('# ')) {
    return { blocks };
  }
  const titleSpans = blocks.shift()?.spans ?? [];
  return {
    title: titleSpans.map(span => (span.kind === 'text' ? span.text : '')).join(''),
    blocks,
  };
};
