import type { components } from '../../services/api/schema';

export type Extraction = components['schemas']['Extraction'];
export type ExtractedWord = components['schemas']['ExtractedWord'];
export type LeftOutLine = components['schemas']['LeftOutLine'];
export type Quadrilateral = components['schemas']['Quadrilateral'];

/** A half-open range of UTF-16 code units, or of array indexes. */
export interface Range {
  start: number;
  end: number;
}

/** A substring with its offsets. A word is a run between white space, with its punctuation. */
export interface TextSpan extends Range {
  text: string;
}

export interface AlignedWord extends TextSpan {
  /** Indexes of the source words that this word stands for; null for an inserted word. */
  source: Range | null;
  /** Whether the word differs from its source, or has none. */
  isEdited: boolean;
}

/** How the learner settled a word. A kept word has `correction` equal to `reading`. */
export interface Correction {
  reading: string;
  correction: string;
}

/** Coordinates from 0 to 1 in the stored image, before display rotation. */
export interface Point {
  x: number;
  y: number;
}
