import { buildExtraction } from '../../../test/fixtures/buildExtraction';
import { alignWords } from './alignWords';
import { rankSuggestions } from './suggestions';
import { buildVocabulary, createCorrection } from './vocabulary';

const rank = (reading, fields, pairs = []) => {
  const extraction = buildExtraction(reading, { wordFields: { [reading]: fields } });
  const vocabulary = buildVocabulary(pairs.map(pair => createCorrection(...pair)));
  return rankSuggestions(alignWords(reading, extraction)[0], extraction, vocabulary);
};

test('the word as read is likeliest unless the recogniser prefers a suggestion', () => {
  expect(rank('Golgi', { suggestions: ['Golf'] }).likeliest).toBe('Golgi');
});

test('a suggestion that the recogniser prefers is likeliest', () => {
  expect(rank('lons', { suggestions: ['ions'], isSuggestionLikelier: true }).likeliest).toBe(
    'ions',
  );
});

test('an earlier correction comes first, with the punctuation of this occurrence', () => {
  expect(rank('(lons),', { suggestions: ['(lens),'] }, [['lons.', 'ions.']])).toEqual({
    suggestions: ['(ions),', '(lens),'],
    likeliest: '(ions),',
  });
});

test('an earlier correction takes the capital that starts a sentence', () => {
  expect(rank('Solnte', {}, [['solnte', 'solute']]).likeliest).toBe('Solute');
});

test('the newest correction of a reading comes first', () => {
  const pairs = [
    ['lons', 'lens'],
    ['lons', 'ions'],
  ];
  expect(rank('lons', {}, pairs).suggestions).toEqual(['ions', 'lens']);
});

test('a reading that was also kept stays likeliest', () => {
  const pairs = [
    ['four', 'flour'],
    ['four', 'four'],
  ];
  expect(rank('four', {}, pairs)).toEqual({ suggestions: ['flour'], likeliest: 'four' });
});

test('suggests a similar term of the book', () => {
  expect(rank('aquaporln', {}, [['aquaporin', 'aquaporin']]).suggestions).toEqual(['aquaporin']);
});

test('gives at most three suggestions', () => {
  const { suggestions } = rank('lons', { suggestions: ['a', 'b', 'c'] }, [['lons', 'ions']]);
  expect(suggestions).toEqual(['ions', 'a', 'b']);
});
