import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { Pill } from '../../../components/Pill';
import { RowGroup } from '../../../components/RowGroup';
import { Touchable } from '../../../components/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRecordings } from '../../../hooks/useRecordings';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { useTheme, type Tone } from '../../../theme';
import { ItemRow } from '../parts/ItemRow';
import { getRecordingStage, type RecordingStage } from './recordingStage';

const STAGE_TONES: Record<RecordingStage, Tone> = {
  offline: 'neutral',
  transcribing: 'info',
  stopped: 'neutral',
  failed: 'error',
  silent: 'warning',
  ready: 'success',
};

/** The spoken answers that have not been submitted. It renders nothing when there are none. */
export const WaitingRecordingsCard = () => {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const items = useRecords('practiceItems');
  const recordings = useRecordings().filter(({ itemId }) => items.has(itemId));
  if (recordings.length === 0) {
    return null;
  }
  return (
    <RowGroup title={t('inputs.waiting.title', { count: recordings.length })}>
      {recordings.map(recording => {
        const { itemId } = recording;
        const stage = getRecordingStage(recording, isOnline);
        const label = t(`inputs.waiting.stages.${stage}`);
        return (
          <Touchable
            key={itemId}
            onPress={() =>
              navigation.navigate('PracticeSession', { itemIds: [itemId], mode: 'speaking' })
            }
          >
            <ItemRow
              itemId={itemId}
              mode="speaking"
              footer={<Pill label={label} tone={STAGE_TONES[stage]} style={styles.stage} />}
            >
              <ChevronRight size={20} color={colors.textSecondary} />
            </ItemRow>
          </Touchable>
        );
      })}
    </RowGroup>
  );
};

const styles = StyleSheet.create({ stage: { alignSelf: 'flex-start' } });
