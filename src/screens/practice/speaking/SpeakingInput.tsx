import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useState } from 'react';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { ScrollBody } from '../../../components/ScrollBody';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRecordings } from '../../../hooks/useRecordings';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useUserServices } from '../../../services/appServices';
import type { Recording } from '../../../services/speech';
import { ConfirmStep, WordsField, WordsFieldSkeleton } from '../inputs/ConfirmStep';
import { RecognitionBar } from '../inputs/RecognitionBar';
import type { AnswerInputProps } from '../inputs/types';
import { UNASSISTED_KEYBOARD_PROPS } from '../inputs/unassistedKeyboard';
import { PlaybackCard } from './PlaybackCard';
import { getRecordingStage, type RecordingStage } from './recordingStage';
import { RecordStep } from './RecordStep';

interface RecordingStepProps extends AnswerInputProps {
  recording: Recording;
  redoAction: { label: string; onPress: () => void };
}

const TranscriptStep = ({ item, header, recording, redoAction, onSubmit }: RecordingStepProps) => {
  const { recordings, records } = useUserServices();

  const submitWords = async () => {
    onSubmit({ rawInput: recording.recognizedText, confirmedText: recording.editedText.trim() });
    await records.save();
    await recordings.removeRecording(item.id);
  };

  return (
    <ConfirmStep text={recording.editedText} backAction={redoAction} onSubmit={() => submitWords()}>
      {header}
      <PlaybackCard recording={recording} />
      <WordsField
        {...(item.mode === 'exact' && UNASSISTED_KEYBOARD_PROPS)}
        label={t('inputs.confirmWords')}
        hint={t('inputs.speaking.confirmHint')}
        value={recording.editedText}
        onChangeText={text => recordings.editText(item.id, text)}
      />
    </ConfirmStep>
  );
};

const PendingBar = (props: RecordingStepProps & { stage: Exclude<RecordingStage, 'ready'> }) => {
  const { item, recording, stage, redoAction, onDefer } = props;
  const { recordings } = useUserServices();

  if (stage === 'transcribing') {
    return (
      <RecognitionBar
        message={t('inputs.speaking.transcribing')}
        onStop={() => recordings.stopTranscription(item.id)}
      />
    );
  }
  const notices = {
    offline: <Notice tone="info" icon={CloudOff} message={t('inputs.speaking.offline')} />,
    stopped: <Notice message={t('inputs.speaking.stopped')} />,
    silent: <Notice tone="warning" icon={MicOff} message={t('inputs.speaking.silent')} />,
    failed: <Notice tone="error" message={getErrorMessage(recording.errorCode)} />,
  };
  // Sending the same audio again would give the same result.
  const isUnusable =
    stage === 'silent' ||
    (stage === 'failed' &&
      (recording.errorCode === 'recording_unreadable' ||
        recording.errorCode === 'recording_too_long'));
  if (isUnusable) {
    return (
      <ActionBar accessory={notices[stage]}>
        <Button
          label={t('inputs.speaking.recordAgain')}
          icon={Mic}
          onPress={() => recordings.removeRecording(item.id)}
          style={layoutStyles.fill}
        />
      </ActionBar>
    );
  }
  return (
    <ActionBar accessory={notices[stage]}>
      <Button variant="secondary" {...redoAction} />
      <Button
        label={t(stage === 'offline' ? 'common.continue' : 'common.retry')}
        onPress={stage === 'offline' ? onDefer : () => recordings.retryTranscription(item.id)}
        style={layoutStyles.fill}
      />
    </ActionBar>
  );
};

/** Record, transcribe, confirm. The recording stays on the device until Submit. */
export const SpeakingInput = (props: AnswerInputProps) => {
  const { recordings } = useUserServices();
  const isOnline = useIsOnline();
  const recording = useRecordings().find(({ itemId }) => itemId === props.item.id);
  const [isRedoRequested, setIsRedoRequested] = useState(false);
  const redoAction = { label: t('inputs.speaking.redo'), onPress: () => setIsRedoRequested(true) };

  const renderStep = () => {
    if (!recording) {
      return <RecordStep {...props} />;
    }
    const stepProps = { ...props, recording, redoAction };
    const stage = getRecordingStage(recording, isOnline);
    return stage === 'ready' ? (
      <TranscriptStep {...stepProps} />
    ) : (
      <>
        <ScrollBody>
          {props.header}
          <PlaybackCard recording={recording} />
          {stage === 'transcribing' && <WordsFieldSkeleton />}
        </ScrollBody>
        <PendingBar {...stepProps} stage={stage} />
      </>
    );
  };

  return (
    <>
      {renderStep()}
      <ConfirmDialog
        isVisible={isRedoRequested}
        isDestructive
        icon={Mic}
        title={t('inputs.speaking.redoTitle')}
        message={t('inputs.speaking.redoMessage')}
        confirmLabel={t('inputs.speaking.discard')}
        onConfirm={() => {
          setIsRedoRequested(false);
          void recordings.removeRecording(props.item.id);
        }}
        onClose={() => setIsRedoRequested(false)}
      />
    </>
  );
};
