import { diffArrays } from 'diff';
import { splitWords } from './textSpans';
import type { Range } from './types';

const CONTEXT_WORD_COUNT = 4;
const MAX_EDIT_LENGTH = 4000;

export interface Excerpt {
  before: string;
  text: string;
  after: string;
}

/** Returns `range` of `text` with a few words of its line on each side. */
export const getExcerpt = (text: string, { start, end }: Range): Excerpt => {
  const lineBefore = text.slice(0, start).split('\n').at(-1) ?? '';
  const lineAfter = text.slice(end).split('\n')[0] ?? '';
  const lastHidden = splitWords(lineBefore).at(-CONTEXT_WORD_COUNT - 1);
  const firstHidden = splitWords(lineAfter)[CONTEXT_WORD_COUNT];
  return {
    before: lastHidden ? `…${lineBefore.slice(lastHidden.end)}` : lineBefore,
    text: text.slice(start, end),
    after: firstHidden ? `${lineAfter.slice(0, firstHidden.start)}…` : lineAfter,
  };
};

/** Returns one excerpt for each of the ordered `ranges`; concatenated, they form one passage. */
export const getJoinedExcerpts = (text: string, ranges: Range[]): Excerpt[] =>
  ranges.map((range, index) => {
    const excerpt = getExcerpt(text, range);
    const nextRange = ranges[index + 1];
    return {
      before: index === 0 ? excerpt.before : '',
      text: excerpt.text,
      after: nextRange ? text.slice(range.end, nextRange.start) : excerpt.after,
    };
  });

export interface Difference {
  first: Range;
  second: Range;
}

/** Lists where two texts differ, in words or in line breaks, as a range of each. */
export const findDifferences = (firstText: string, secondText: string): Difference[] => {
  const tokenize = (text: string) => text.match(/\S+ *|\s+/g) ?? [];
  const changes = diffArrays(tokenize(firstText), tokenize(secondText), {
    maxEditLength: MAX_EDIT_LENGTH,
  });
  if (!changes) {
    return [
      { first: { start: 0, end: firstText.length }, second: { start: 0, end: secondText.length } },
    ];
  }
  const differences: Difference[] = [];
  let firstOffset = 0;
  let secondOffset = 0;
  let wasEqual = true;
  for (const { added, removed, value } of changes) {
    const isEqual = !added && !removed;
    if (wasEqual && !isEqual) {
      differences.push({
        first: { start: firstOffset, end: firstOffset },
        second: { start: secondOffset, end: secondOffset },
      });
    }
    firstOffset += added ? 0 : value.join('').length;
    secondOffset += removed ? 0 : value.join('').length;
    const current = differences.at(-1);
    if (current && !isEqual) {
      current.first.end = firstOffset;
      current.second.end = secondOffset;
    }
    wasEqual = isEqual;
  }
  return differences;
};

/** Groups the differences on one line of `firstText` whose excerpts would overlap. */
export const groupDifferences = (firstText: string, differences: Difference[]): Difference[][] => {
  const groups: Difference[][] = [];
  for (const difference of differences) {
    const group = groups.at(-1);
    const gap = firstText.slice(group?.at(-1)?.first.end, difference.first.start);
    if (group && !gap.includes('\n') && splitWords(gap).length < 2 * CONTEXT_WORD_COUNT) {
      group.push(difference);
    } else {
      groups.push([difference]);
    }
  }
  return groups;
};
