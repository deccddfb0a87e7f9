import { useTranslation } from 'react-i18next';

import { readData } from '../../../services/api';
import { useUserServices } from '../../../services/appServices';
import { ConfirmStep, WordsField } from '../inputs/ConfirmStep';
import type { AnswerInputProps } from '../inputs/types';
import { useAnswerDraft } from '../inputs/useAnswerDraft';
import { CanvasStep } from './CanvasStep';
import { InkPreview } from './InkPreview';
import { useCorrectionDraft } from './useCorrectionDraft';
import { useInk } from './useInk';
import { usePenReading } from './usePenReading';

const LABEL_SEPARATOR = ', ';

export const DrawingInput = (props: AnswerInputProps) => {
  const { item, header, onSubmit } = props;
  const { t } = useTranslation();
  const { api } = useUserServices();
  const ink = useInk(item.id);
  const description = useAnswerDraft(item.id);
  const correction = useCorrectionDraft(item.id);
  const reading = usePenReading(item.chapterId, ink.strokes, {
    sendRequest: request => readData(api.POST('/drawings', request)),
    onResult: ({ labels }) => correction.setRecognizedText(labels.join(LABEL_SEPARATOR)),
  });

  if (!reading.result) {
    return <CanvasStep {...props} kind="drawing" ink={ink} reading={reading} />;
  }
  const { labels, drawingKey } = reading.result;
  const confirmedText = `${correction.text.trim()}\n${description.text.trim()}`.trim();
  return (
    <ConfirmStep
      text={confirmedText}
      hasAttachment
      backAction={{ label: t('inputs.drawing.back'), onPress: reading.closeResult }}
      onSubmit={() => {
        onSubmit({ rawInput: labels.join(LABEL_SEPARATOR), confirmedText, drawingKey });
        void Promise.all([ink.clearDraft(), correction.clearDraft(), description.clearDraft()]);
      }}
    >
      {header}
      <InkPreview strokes={ink.strokes} label={t('inputs.drawing.sketch')} />
      <WordsField
        isShort
        label={t('inputs.drawing.confirmLabels')}
        hint={t(labels.length > 0 ? 'inputs.drawing.labelsHint' : 'inputs.drawing.noLabels')}
        value={correction.text}
        onChangeText={correction.changeText}
      />
      <WordsField
        isShort
        label={t('inputs.drawing.description')}
        placeholder={t('inputs.drawing.descriptionPlaceholder')}
        hint={t('inputs.drawing.descriptionHint')}
        value={description.text}
        onChangeText={description.changeText}
      />
    </ConfirmStep>
  );
};
