import { alignWords, collectSourceIndexes } from './alignWords';
import { removeRange, replaceRange } from './textSpans';
import type { AlignedWord, Extraction, Range } from './types';
import { isKnownWord, type Vocabulary } from './vocabulary';

/** Replaces a range of the page's text. An insertion's `replacement` includes its separator. */
export interface TextChange extends Range {
  replacement: string;
}

export interface CandidateComparison {
  /** What the candidate reads differently where the learner changed nothing, in text order. */
  changes: TextChange[];
  /** How many corrected or kept words the candidate reads differently. They stay as they are. */
  protectedWordCount: number;
}

/** Consecutive words of the page's text that stand for the same candidate words, or for none. */
interface WordGroup extends Range {
  source: Range | null;
  isDifferent: boolean;
  isProtected: boolean;
}

const groupWords = (words: readonly AlignedWord[], isProtected: readonly boolean[]) => {
  const groups: WordGroup[] = [];
  words.forEach(({ start, end, source, isEdited }, index) => {
    const group = { start, end, source, isDifferent: isEdited, isProtected: !!isProtected[index] };
    const previous = groups.at(-1);
    if (previous?.source && source && isEdited && previous.source.end === source.start + 1) {
      previous.end = end;
      previous.source = { start: previous.source.start, end: source.end };
      previous.isProtected ||= group.isProtected;
    } else {
      groups.push(group);
    }
  });
  return groups;
};

const sliceWords = ({ ocrText, words }: Extraction, indexes: Range | null): string =>
  indexes ? ocrText.slice(words[indexes.start]?.start, words[indexes.end - 1]?.end) : '';

/** Inserts each of `newIndexes` after the text of the candidate word that precedes it. */
const listInsertions = (
  candidate: Extraction,
  newIndexes: ReadonlySet<number>,
  groups: readonly WordGroup[],
): TextChange[] => {
  const offsetAfterIndex = new Map(groups.map(({ source, end }) => [source?.end, end]));
  const insertions = new Map<number, string>();
  let offset = 0;
  candidate.words.forEach((word, index) => {
    offset = offsetAfterIndex.get(index) ?? offset;
    if (newIndexes.has(index)) {
      const { ocrText, words } = candidate;
      const withSeparator =
        offset === 0
          ? ocrText.slice(word.start, words[index + 1]?.start) + (words[index + 1] ? '' : '\n\n')
          : ocrText.slice(words[index - 1]?.end, word.end);
      insertions.set(offset, (insertions.get(offset) ?? '') + withSeparator);
    }
  });
  return [...insertions].map(([start, replacement]) => ({ start, end: start, replacement }));
};

/** Joins changes that only white space separates, so that a reread line is one change. */
const joinAdjacentChanges = (text: string, changes: readonly TextChange[]): TextChange[] => {
  const joined: TextChange[] = [];
  for (const change of changes) {
    const previous = joined.at(-1);
    const gap = previous && text.slice(previous.end, change.start);
    if (previous === undefined || gap === undefined || gap.trim() !== '') {
      joined.push({ ...change });
      continue;
    }
    const isInsertionThenDeletion = previous.start === previous.end && change.replacement === '';
    if (isInsertionThenDeletion && previous.start === 0) {
      previous.replacement = previous.replacement.trimEnd();
    } else if (previous.replacement === '') {
      previous.replacement = change.replacement.trimStart();
    } else if (change.replacement !== '') {
      previous.replacement += gap + change.replacement;
    }
    previous.end = change.end;
  }
  return joined;
};

/**
 * Compares `text`, which was edited from `current`, with a new reading of the page. Words that the
 * learner typed, corrected, kept, moved or removed yield no change.
 */
export const compareCandidate = (
  text: string,
  current: Extraction | null,
  candidate: Extraction,
  vocabulary: Vocabulary,
): CandidateComparison => {
  const textToCurrent = alignWords(text, current);
  const textToCandidate = alignWords(text, candidate);
  const groups = groupWords(
    textToCandidate,
    textToCurrent.map(word => word.isEdited || isKnownWord(word.text, vocabulary)),
  );

  const retainedIndexes = collectSourceIndexes(textToCurrent);
  const matchedIndexes = collectSourceIndexes(textToCandidate);
  const newIndexes = new Set<number>();
  alignWords(candidate.ocrText, current).forEach(({ source }, index) => {
    const wasRemovedByLearner = source !== null && !retainedIndexes.has(source.start);
    if (!matchedIndexes.has(index) && !wasRemovedByLearner) {
      newIndexes.add(index);
    }
  });

  const differences = groups.filter(group => group.isDifferent);
  const replacements = differences
    .filter(group => !group.isProtected)
    .map(({ start, end, source }) => ({ start, end, replacement: sliceWords(candidate, source) }));
  const changes = [...replacements, ...listInsertions(candidate, newIndexes, groups)].sort(
    (first, second) => first.start - second.start || first.end - second.end,
  );
  return {
    changes: joinAdjacentChanges(text, changes),
    protectedWordCount: differences.length - replacements.length,
  };
};

/** `changes` must be in text order. */
export const applyChanges = (text: string, changes: readonly TextChange[]): string => {
  const changed = changes.reduceRight(
    (result, change) =>
      change.replacement === ''
        ? removeRange(result, change)
        : replaceRange(result, change, change.replacement),
    text,
  );
  return changes.length > 0 ? changed.trim() : text;
};
