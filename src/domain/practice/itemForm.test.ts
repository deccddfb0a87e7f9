import { getItemFields, validateItemForm, type ItemForm } from './itemForm';

const quiz: ItemForm = {
  mode: 'quiz',
  pageId: 'page',
  prompt: 'Which?',
  answer: ' water ',
  wrongChoices: [],
};

it('lists the trimmed answer among the choices, and drops empty ones', () => {
  expect(getItemFields({ ...quiz, wrongChoices: ['salt', ' '] }).choices).toEqual([
    'water',
    'salt',
  ]);
});

it('drops the choices of a quiz that became an open question', () => {
  expect(getItemFields({ ...quiz, mode: 'typing', wrongChoices: ['salt'] }).choices).toEqual([]);
});

it.each<[Partial<ItemForm>, boolean, object]>([
  [{ prompt: ' ' }, true, { prompt: 'promptRequired' }],
  [{ prompt: 'a'.repeat(10_001) }, true, { prompt: 'tooLong' }],
  [{ answer: '' }, true, { answer: 'answerRequired' }],
  [{ mode: 'typing', answer: '' }, false, { answer: 'answerRequired' }],
  [{ mode: 'typing', answer: '' }, true, {}],
  [{ wrongChoices: ['water'] }, true, { wrongChoices: 'duplicateChoice' }],
])('validates the form (%#)', (changes, hasPassage, expected) => {
  expect(validateItemForm({ ...quiz, ...changes }, hasPassage)).toEqual(expected);
});
