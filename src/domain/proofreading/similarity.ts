import { diffChars } from 'diff';

/** Longer runs are URLs or unspaced scripts, for which a character diff is slow and useless. */
const MAX_COMPARED_LENGTH = 60;

/** Returns the share of the two words' characters that they have in common, from 0 to 1. */
export const measureSimilarity = (first: string, second: string): number => {
  const left = first.slice(0, MAX_COMPARED_LENGTH).toLowerCase();
  const right = second.slice(0, MAX_COMPARED_LENGTH).toLowerCase();
  const sharedLength = diffChars(left, right)
    .filter(change => !change.added && !change.removed)
    .reduce((sum, change) => sum + change.value.length, 0);
  return (2 * sharedLength) / (left.length + right.length);
};
