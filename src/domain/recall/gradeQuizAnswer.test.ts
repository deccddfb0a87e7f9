import { gradeQuizAnswer } from './gradeQuizAnswer';

test.each([
  ['active transport', '  Active  Transport. ', 100],
  ['phospholipid', 'phospho lipid', 100],
  ['Ca²⁺', 'ca2+', 100],
  ['1.5 mm', '1.5mm', 100],
  ['1.5', '15', 0],
  ['15', '1 5', 0],
  ['-70', '70', 0],
  ['osmosis', '', 0],
])('with the key %j, the short answer %j scores %i', (answerKey, answer, expectedScore) => {
  expect(gradeQuizAnswer({ answerKey }, answer)).toBe(expectedScore);
});

test('tells apart choices that differ only in case', () => {
  expect(gradeQuizAnswer({ answerKey: 'CO', choices: ['CO', 'Co'] }, 'Co')).toBe(0);
});
