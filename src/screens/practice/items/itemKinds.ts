import { getItemMode, type PracticeMode } from '../../../domain/practice/practiceRules';
import { t } from '../../../i18n';
import { PRACTICE_MODES } from '../modes';

/** An exact recall is made by choosing a passage instead. */
export const listWritableKinds = (): PracticeMode[] =>
  PRACTICE_MODES.filter(mode => mode !== 'exact' && getItemMode(mode) === mode);

export const getItemKindName = (mode: PracticeMode): string =>
  t(mode === 'typing' ? 'practice.items.open' : `practice.modes.${mode}.name`);
