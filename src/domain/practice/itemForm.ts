import type { Schemas } from '../../services/api';
import { isPracticeTextTooLong, type PracticeMode } from './practiceRules';

/** The API allows six choices, of which one is right. */
export const MAX_WRONG_CHOICE_COUNT = 5;

export interface ItemForm {
  mode: PracticeMode;
  pageId: string;
  prompt: string;
  answer: string;
  wrongChoices: string[];
}

type ItemFormError = 'promptRequired' | 'answerRequired' | 'duplicateChoice' | 'tooLong';

export type ItemFormErrors = Partial<Record<'prompt' | 'answer' | 'wrongChoices', ItemFormError>>;

export const createItemForm = (item: Schemas['PracticeItem']): ItemForm => ({
  mode: item.mode,
  pageId: item.sourcePageIds[0] ?? '',
  prompt: item.prompt,
  answer: item.answerKey ?? '',
  wrongChoices: item.choices?.filter(choice => choice !== item.answerKey) ?? [],
});

/** Empty choices are dropped, and a quiz with no wrong choice takes a short answer. */
export const getItemFields = ({ mode, prompt, answer, wrongChoices }: ItemForm) => {
  const answerKey = answer.trim();
  const otherChoices = wrongChoices.map(choice => choice.trim()).filter(Boolean);
  const choices = mode === 'quiz' && otherChoices.length > 0 ? [answerKey, ...otherChoices] : [];
  return { prompt: prompt.trim(), answerKey, choices };
};

/** An item that has a passage can be graded against it, and so needs no answer unless a quiz. */
export const validateItemForm = (form: ItemForm, hasPassage: boolean): ItemFormErrors => {
  const { prompt, answerKey, choices } = getItemFields(form);
  const errors: ItemFormErrors = {};
  if (prompt === '') {
    errors.prompt = 'promptRequired';
  } else if (isPracticeTextTooLong(prompt)) {
    errors.prompt = 'tooLong';
  }
  if (answerKey === '' && (form.mode === 'quiz' || !hasPassage)) {
    errors.answer = 'answerRequired';
  } else if (isPracticeTextTooLong(answerKey)) {
    errors.answer = 'tooLong';
  }
  if (new Set(choices).size < choices.length) {
    errors.wrongChoices = 'duplicateChoice';
  } else if (choices.slice(1).some(isPracticeTextTooLong)) {
    errors.wrongChoices = 'tooLong';
  }
  return errors;
};
