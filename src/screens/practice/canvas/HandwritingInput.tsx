import { t } from '../../../i18n';
import { readData } from '../../../services/api';
import { useUserServices } from '../../../services/appServices';
import { ConfirmStep, WordsField } from '../inputs/ConfirmStep';
import type { AnswerInputProps } from '../inputs/types';
import { CanvasStep } from './CanvasStep';
import { InkPreview } from './InkPreview';
import { useInk } from './useInk';
import { usePenReading } from './usePenReading';

export const HandwritingInput = (props: AnswerInputProps) => {
  const { item, header, onSubmit } = props;
  const { api } = useUserServices();
  const ink = useInk(item.id);
  const reading = usePenReading(item.chapterId, ink.strokes, request =>
    readData(api.POST('/handwriting', request)),
  );

  if (!reading.result) {
    return <CanvasStep {...props} kind="writing" ink={ink} reading={reading} />;
  }
  const rawInput = reading.result.text;
  const editedText = ink.correctedText ?? rawInput;
  return (
    <ConfirmStep
      text={editedText}
      backAction={{ label: t('inputs.writing.back'), onPress: reading.closeResult }}
      onSubmit={() => {
        onSubmit({ rawInput, confirmedText: editedText.trim() });
        void ink.clearDraft();
      }}
    >
      {header}
      <WordsField
        label={t('inputs.confirmWords')}
        hint={t(rawInput ? 'inputs.writing.confirmHint' : 'inputs.writing.noWords')}
        value={editedText}
        onChangeText={ink.changeCorrectedText}
      />
      <InkPreview strokes={ink.strokes} label={t('inputs.writing.preview')} />
    </ConfirmStep>
  );
};
