import { useMemo } from 'react';
import { buildVocabulary, type Vocabulary } from '../domain/proofreading';
import { useChildRecords } from './useRecords';

/** The words that the learner corrected, kept or typed in a book. */
export const useBookVocabulary = (bookId: string): Vocabulary => {
  const corrections = useChildRecords('wordCorrections', bookId);
  return useMemo(
    () =>
      buildVocabulary(
        [...corrections].sort(
          (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
        ),
      ),
    [corrections],
  );
};
