import { v4 as createUuid } from 'uuid';

import { normalizeText } from '../text/normalizeText';
import { EMPTY_AID_TEXT, type AidText, type AidType } from './aidText';

/** A term, a pair or a locus. */
export interface AidRow {
  /** Identifies the row while the editor is open. */
  key: string;
  /** The term, or the locus's place. */
  name: string;
  /** The pair's cue, or the locus's item. */
  cue: string;
  meaning: string;
}

/** An aid's text as the editor holds it, blank rows included. */
export interface AidForm extends Pick<AidText, 'title' | 'body' | 'isGenerated'> {
  rows: AidRow[];
}

export const createAidRow = (name = '', cue = '', meaning = ''): AidRow => ({
  key: createUuid(),
  name,
  cue,
  meaning,
});

export const createAidForm = ({ terms, pairs, loci, ...text }: AidText): AidForm => {
  const rows = [
    ...terms.map(term => createAidRow(term)),
    ...pairs.map(pair => createAidRow(pair.term, pair.cue, pair.meaning)),
    ...loci.map(locus => createAidRow(locus.place, locus.item)),
  ];
  const { title, body, isGenerated } = text;
  return { title, body, isGenerated, rows: rows.length > 0 ? rows : [createAidRow()] };
};

const cleanField = (text: string) => normalizeText(text).trim();

export const isBlankRow = ({ name, cue, meaning }: Omit<AidRow, 'key'>): boolean =>
  (name + cue + meaning).trim() === '';

/** Returns the text in the form that the server stores, without blank rows. */
export const convertFormToText = (type: AidType, form: AidForm): AidText => {
  const rows = form.rows
    .filter(row => !isBlankRow(row))
    .map(row => ({
      term: cleanField(row.name),
      cue: cleanField(row.cue),
      meaning: cleanField(row.meaning),
    }));
  const text = { ...EMPTY_AID_TEXT, title: cleanField(form.title), isGenerated: form.isGenerated };
  if (type === 'palace') {
    return { ...text, loci: rows.map((row, order) => ({ order, place: row.term, item: row.cue })) };
  }
  if (type === 'association') {
    return { ...text, pairs: rows };
  }
  return { ...text, body: cleanField(form.body), terms: rows.map(row => row.term) };
};

/** A title, terms and places are input to a draft. Anything else would be replaced by it. */
export const hasTextThatDraftReplaces = (form: AidForm): boolean =>
  [form.body, ...form.rows.flatMap(row => [row.cue, row.meaning])].some(text => text.trim());
