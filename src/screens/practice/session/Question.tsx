import { useState } from 'react';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { gradeOnDevice } from '../../../domain/practice/gradeOnDevice';
import {
  getAttemptMode,
  getItemMode,
  isEmptyAnswer,
  type PracticeMode,
} from '../../../domain/practice/practiceRules';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { PracticeItem } from '../../../hooks/usePractice';
import { t } from '../../../i18n';
import { useUserServices } from '../../../services/appServices';
import { selectItemHistory } from '../../../store/practiceSelectors';
import { ANSWER_INPUTS, listAvailableInputs } from '../inputs/answerInputs';
import type { Answer } from '../inputs/types';
import { PromptCard } from './PromptCard';

interface QuestionProps {
  item: PracticeItem;
  sessionTitle: string;
  /** Defaults to the input of the item's last attempt. */
  preferredInput?: PracticeMode;
  onAnswer: (attemptId: string) => void;
  onDefer: () => void;
}

export const Question = ({
  item,
  sessionTitle,
  preferredInput,
  onAnswer,
  onDefer,
}: QuestionProps) => {
  const { practice, records } = useUserServices();
  const isOnline = useIsOnline();
  const availableInputs = listAvailableInputs(item.mode, isOnline);
  const [inputMode, setInputMode] = useState(() => {
    const { lastAttempt } = selectItemHistory(records.getTable('attempts'), item.id);
    const preferred = preferredInput ?? lastAttempt?.mode;
    return availableInputs.find(mode => mode === preferred) ?? availableInputs[0] ?? item.mode;
  });
  const mode = getAttemptMode(item.mode, inputMode);

  const submitAnswer = (answer: Answer) => {
    const grade = gradeOnDevice(item, answer.confirmedText);
    const attemptId = practice.submitAnswer({ itemId: item.id, mode, ...answer, ...grade });
    if (grade.score === undefined && isEmptyAnswer(answer)) {
      practice.setOwnGrade(attemptId, false);
    }
    onAnswer(attemptId);
  };

  // The input in use stays when the connection drops, so that its contents are not lost.
  const inputOptions = listAvailableInputs(item.mode, true)
    .filter(value => value === inputMode || availableInputs.includes(value))
    .map(value => {
      const name = value === 'speaking' || value === 'writing' ? value : 'typing';
      return { value, label: t(`practice.session.inputs.${name}`) };
    });
  const header = (
    <>
      <PromptCard item={item} mode={mode} sessionTitle={sessionTitle} />
      {inputOptions.length > 1 && (
        <SegmentedControl
          label={t('practice.session.inputChoice')}
          options={inputOptions}
          value={inputMode}
          onChange={setInputMode}
        />
      )}
    </>
  );

  const { Input } = ANSWER_INPUTS[inputMode];
  return (
    <Input
      item={item}
      header={header}
      onSubmit={submitAnswer}
      onDefer={onDefer}
      onSwitchToTyping={() => setInputMode(getItemMode(item.mode))}
    />
  );
};
