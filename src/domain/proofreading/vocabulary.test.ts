import { buildExtraction } from '../../../test/fixtures/buildExtraction';
import { alignWords } from './alignWords';
import {
  buildVocabulary,
  countWordsToCheck,
  createCorrection,
  findFlaggedWords,
  findNewCorrections,
} from './vocabulary';

const low = { isLowConfidence: true };
const extraction = buildExtraction('Golgi, makes a solnte and cOuld four', {
  wordFields: { 'Golgi,': low, solnte: low, cOuld: low },
});

const listFlagged = (text, corrections = []) =>
  findFlaggedWords(alignWords(text, extraction), extraction, buildVocabulary(corrections)).map(
    word => word.text,
  );

describe('findFlaggedWords', () => {
  test('flags low-confidence words', () => {
    expect(listFlagged(extraction.ocrText)).toEqual(['Golgi,', 'solnte', 'cOuld']);
  });

  test('does not flag an edited word', () => {
    expect(listFlagged('Golgi, makes a solute and could four')).toEqual(['Golgi,']);
  });

  test('does not flag a word that was kept with other punctuation', () => {
    const corrections = [createCorrection('(Golgi)', '(Golgi)')];
    expect(listFlagged(extraction.ocrText, corrections)).not.toContain('Golgi,');
  });

  test('does not flag a word that was typed as a correction', () => {
    const corrections = [createCorrection('Go1gi', 'Golgi')];
    expect(listFlagged(extraction.ocrText, corrections)).not.toContain('Golgi,');
  });

  test('still flags a known word that was read with a wrong capital', () => {
    const corrections = [createCorrection('could', 'could')];
    expect(listFlagged(extraction.ocrText, corrections)).toContain('cOuld');
  });

  test('flags a confident reading that was corrected before', () => {
    expect(listFlagged(extraction.ocrText, [createCorrection('four', 'flour')])).toContain('four');
  });

  test('does not flag a short confident word after one correction', () => {
    expect(listFlagged(extraction.ocrText, [createCorrection('a', 'at')])).not.toContain('a');
  });
});

test('counts the stored flagged words that are still unknown', () => {
  const vocabulary = buildVocabulary([createCorrection('Golgi', 'Golgi')]);
  expect(countWordsToCheck(['Golgi,', 'solnte'], vocabulary)).toBe(1);
});

test('creates no correction longer than the API accepts', () => {
  expect(createCorrection('a', 'b'.repeat(201))).toBeNull();
});

describe('findNewCorrections', () => {
  const findIn = (text, corrections = []) =>
    findNewCorrections(alignWords(text, extraction), extraction, buildVocabulary(corrections));

  test('learns a respelling', () => {
    expect(findIn('Golgi, makes a solute and cOuld four')).toEqual([
      { reading: 'solnte', correction: 'solute' },
    ]);
  });

  test('does not learn a rewording', () => {
    expect(findIn('Golgi, builds a solnte and cOuld four')).toEqual([]);
  });

  test('does not learn a correction twice', () => {
    const corrections = [createCorrection('solnte', 'solute')];
    expect(findIn('Golgi, makes a solute and cOuld four', corrections)).toEqual([]);
  });
});
