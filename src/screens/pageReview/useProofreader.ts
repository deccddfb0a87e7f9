import { useMemo, useRef, useState } from 'react';

import {
  alignWords,
  buildVocabulary,
  EMPTY_HISTORY,
  findFlaggedWords,
  getHistoryForText,
  recordEdit,
  redoEdit,
  undoEdit,
  type Correction,
  type Edit,
  type Extraction,
} from '../../domain/proofreading';
import { normalizeText } from '../../domain/text/normalizeText';
import { useBookVocabulary } from '../../hooks/useBookVocabulary';
import { useUserServices } from '../../services/appServices';
import type { ChapterPage } from '../../store/chapterPages';

const EMPTY_VOCABULARY = buildVocabulary([]);

interface ProofreaderOptions {
  page: ChapterPage;
  bookId: string;
  text: string;
  extraction: Extraction | null;
}

interface EditOptions extends Partial<Pick<Edit, 'corrections' | 'groupKey'>> {
  offset: number;
  /** The candidate extraction that this edit accepts. */
  candidate?: Extraction;
}

/** A page's text, aligned with its extraction, and every way of changing it. */
export const useProofreader = ({ page, bookId, text, extraction }: ProofreaderOptions) => {
  const { pages, library } = useUserServices();
  const vocabulary = useBookVocabulary(bookId);
  const words = useMemo(() => alignWords(text, extraction), [text, extraction]);
  const flaggedWords = useMemo(
    () => findFlaggedWords(words, extraction, vocabulary),
    [words, extraction, vocabulary],
  );

  const [recordedHistory, setHistory] = useState(EMPTY_HISTORY);
  const history = getHistoryForText(recordedHistory, text);
  const correctionIds = useRef(new Map<Correction, string>());

  // The text that the learner opened or last wrote, with the extraction that it belonged to.
  const [seen, setSeen] = useState({ text, extractionId: page.extractionId });
  const acknowledgeText = (seenText: string) =>
    setSeen({ text: seenText, extractionId: page.extractionId });
  if (seen.extractionId !== page.extractionId) {
    acknowledgeText(text);
  }

  /** Kept words stay in the stored list; its readers apply the book's current vocabulary. */
  const listLowConfidenceWords = (newText: string, source: Extraction | null): string[] =>
    source
      ? findFlaggedWords(alignWords(newText, source), source, EMPTY_VOCABULARY).map(
          word => word.text,
        )
      : page.flaggedWords.filter(word => newText.includes(word));

  const saveText = (newText: string, candidate?: Extraction) => {
    acknowledgeText(newText);
    pages.savePageText({
      pageId: page.id,
      previousText: text,
      text: newText,
      approved: page.status === 'approved' && newText === text,
      flaggedWords: listLowConfidenceWords(newText, candidate ?? extraction),
      ...(candidate && { extractionId: candidate.id }),
    });
  };

  const addCorrections = (corrections: readonly Correction[]) => {
    for (const correction of corrections) {
      correctionIds.current.set(correction, library.addWordCorrection({ bookId, ...correction }));
    }
  };

  const removeCorrections = (corrections: readonly Correction[]) =>
    corrections
      .flatMap(correction => correctionIds.current.get(correction) ?? [])
      .forEach(library.removeWordCorrection);

  const editText = (newText: string, { corrections = [], candidate, ...edit }: EditOptions) => {
    const textAfter = normalizeText(newText);
    if (textAfter !== text || candidate) {
      saveText(textAfter, candidate);
    }
    if (textAfter !== text || corrections.length > 0) {
      addCorrections(corrections);
      setHistory(recordEdit(history, { ...edit, textBefore: text, textAfter, corrections }));
    }
  };

  /** Returns the edit that was undone. */
  const undo = (): Edit | undefined => {
    const edit = history.undoStack.at(-1);
    if (edit) {
      saveText(edit.textBefore);
      removeCorrections(edit.corrections);
      setHistory(undoEdit(history));
    }
    return edit;
  };

  /** Returns the edit that was redone. */
  const redo = (): Edit | undefined => {
    const edit = history.redoStack.at(-1);
    if (edit) {
      saveText(edit.textAfter);
      addCorrections(edit.corrections);
      setHistory(redoEdit(history));
    }
    return edit;
  };

  return {
    text,
    words,
    flaggedWords,
    extraction,
    vocabulary,
    canUndo: history.undoStack.length > 0,
    canRedo: history.redoStack.length > 0,
    wasChangedElsewhere: seen.text !== text,
    acknowledgeText,
    saveText,
    editText,
    addCorrections,
    undo,
    redo,
  };
};

export type Proofreader = ReturnType<typeof useProofreader>;
