import { t } from '../../../i18n';
import { readData } from '../../../services/api';
import { useUserServices } from '../../../services/appServices';
import { ConfirmStep, WordsField } from '../inputs/ConfirmStep';
import type { AnswerInputProps } from '../inputs/types';
import { useAnswerDraft } from '../inputs/useAnswerDraft';
import { CanvasStep } from './CanvasStep';
import { InkPreview } from './InkPreview';
import { useInk } from './useInk';
import { usePenReading } from './usePenReading';

const LABEL_SEPARATOR = ', ';

export const DrawingInput = (props: AnswerInputProps) => {
  const { item, header, onSubmit } = props;
  const { api } = useUserServices();
  const ink = useInk(item.id);
  const description = useAnswerDraft(item.id);
  const reading = usePenReading(item.chapterId, ink.strokes, request =>
    readData(api.POST('/drawings', request)),
  );

  if (!reading.result) {
    return <CanvasStep {...props} kind="drawing" ink={ink} reading={reading} />;
  }
  const { labels, drawingKey } = reading.result;
  const rawInput = labels.join(LABEL_SEPARATOR);
  const labelText = ink.correctedText ?? rawInput;
  const confirmedText = `${labelText.trim()}\n${description.text.trim()}`.trim();
  return (
    <ConfirmStep
      text={confirmedText}
      hasAttachment
      backAction={{ label: t('inputs.drawing.back'), onPress: reading.closeResult }}
      onSubmit={() => {
        onSubmit({ rawInput, confirmedText, drawingKey });
        void Promise.all([ink.clearDraft(), description.clearDraft()]);
      }}
    >
      {header}
      <InkPreview strokes={ink.strokes} label={t('inputs.drawing.sketch')} />
      <WordsField
        isShort
        label={t('inputs.drawing.confirmLabels')}
        hint={t(labels.length > 0 ? 'inputs.drawing.labelsHint' : 'inputs.drawing.noLabels')}
        value={labelText}
        onChangeText={ink.changeCorrectedText}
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
