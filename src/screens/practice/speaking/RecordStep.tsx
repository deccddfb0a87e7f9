import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { PermissionDialog } from '../../../components/PermissionDialog';
import { usePermission } from '../../../hooks/usePermission';
import { useIsSpeechAvailable } from '../../../hooks/useRecordings';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { GiveUpButton } from '../inputs/GiveUpButton';
import type { AnswerInputProps } from '../inputs/types';
import { RecorderCard } from './RecorderCard';
import { useRecorder } from './useRecorder';

export const RecordStep = ({ item, header, onSubmit, onSwitchToTyping }: AnswerInputProps) => {
  const { ensurePermission, permissionPrompt } = usePermission();
  const isAvailable = useIsSpeechAvailable();
  const { status, durationMs, levels, startRecording, endRecording } = useRecorder(item.id);
  const isRecording = status === 'recording';

  const requestRecording = async () => {
    if (await ensurePermission('microphone')) {
      await startRecording();
    }
  };

  return (
    <>
      <ScrollView contentContainerStyle={[layoutStyles.content, styles.content]}>
        {header}
        {isAvailable || isRecording ? (
          <RecorderCard isRecording={isRecording} durationMs={durationMs} levels={levels} />
        ) : (
          <Notice tone="warning" icon={MicOff} message={getErrorMessage('speech_unavailable')} />
        )}
      </ScrollView>
      {isRecording ? (
        <ActionBar>
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={() => endRecording('discard')}
          />
          <Button
            label={t('inputs.speaking.finish')}
            icon={Check}
            onPress={() => endRecording('keep')}
            style={layoutStyles.fill}
          />
        </ActionBar>
      ) : (
        <ActionBar
          accessory={
            status === 'failed' && (
              <Notice tone="error" icon={MicOff} message={t('inputs.speaking.recorderFailed')} />
            )
          }
        >
          <GiveUpButton
            disabled={status === 'busy'}
            onPress={() => onSubmit({ rawInput: '', confirmedText: '' })}
          />
          {isAvailable ? (
            <Button
              label={t('inputs.speaking.record')}
              icon={Mic}
              isLoading={status === 'busy'}
              onPress={() => requestRecording()}
              style={layoutStyles.fill}
            />
          ) : (
            <Button
              label={t('inputs.speaking.typeInstead')}
              onPress={onSwitchToTyping}
              style={layoutStyles.fill}
            />
          )}
        </ActionBar>
      )}
      <PermissionDialog prompt={permissionPrompt} />
    </>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
