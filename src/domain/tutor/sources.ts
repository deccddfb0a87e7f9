import type { Schemas } from '../../services/api';
import type { Range } from '../proofreading';

/** The citations of one page. */
export interface PageSource {
  pageId: string;
  quotes: string[];
  heading?: string;
}

/** Groups citations by page, in the order of each page's first citation. */
export const groupCitationsByPage = (citations: readonly Schemas['Citation'][]): PageSource[] => {
  const sources = new Map<string, PageSource>();
  for (const { pageId, quote, heading } of citations) {
    const source = sources.get(pageId) ?? { pageId, quotes: [], heading };
    source.quotes.push(quote);
    sources.set(pageId, source);
  }
  return [...sources.values()];
};

/** Returns where each quote first occurs in `text`, or `undefined` if it no longer does. */
export const findQuoteRanges = (text: string, quotes: readonly string[]): (Range | undefined)[] =>
  quotes.map(quote => {
    const start = text.indexOf(quote);
    return start < 0 ? undefined : { start, end: start + quote.length };
  });

/** Returns the first and last of `labels` if they are consecutive numbers, such as 82, 83, 84. */
export const findLabelRange = (labels: readonly string[]): [string, string] | undefined => {
  const [first, last] = [labels[0], labels[labels.length - 1]];
  const isConsecutive = labels.every((label, index) => Number(label) === Number(first) + index);
  return first && last && isConsecutive ? [first, last] : undefined;
};
