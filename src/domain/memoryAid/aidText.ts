import type { Schemas } from '../../services/api';

export type AidType = Schemas['MemoryAidType'];
export type AidText = Schemas['MemoryAidText'];

/** The limits of `MemoryAidText` and `MemoryAidDraftRequest` in the OpenAPI file. */
export const AID_LIMITS = {
  lineLength: 200,
  paragraphLength: 1000,
  bodyLength: 10_000,
  rowCount: 50,
  minDraftTermCount: 2,
  maxDraftTermCount: 10,
  draftTermLength: 60,
} as const;

export const EMPTY_AID_TEXT: AidText = {
  title: '',
  body: '',
  terms: [],
  pairs: [],
  loci: [],
  isGenerated: false,
};

/** Equal for equal texts, whatever the order of their keys. */
export const serializeAidText = ({ title, body, terms, pairs, loci }: AidText): string =>
  JSON.stringify([
    title,
    body,
    terms,
    pairs.map(({ term, cue, meaning }) => [term, cue, meaning]),
    loci.map(({ place, item }) => [place, item]),
  ]);

/** Every word of an aid as plain text, a line for each row. */
export const formatAidText = ({ title, body, terms, pairs, loci }: AidText): string => {
  const rows = [
    ...pairs.map(({ term, cue, meaning }) => [term, cue, meaning]),
    ...loci.map(({ place, item }) => [place, item]),
  ];
  return [title, body, ...terms, ...rows.map(row => row.filter(Boolean).join(' – '))]
    .filter(Boolean)
    .join('\n');
};

export const isBlankAidText = (text: AidText): boolean => formatAidText(text).trim() === '';
