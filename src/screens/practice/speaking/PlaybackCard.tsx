import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { layoutStyles } from '../../../components/layoutStyles';
import { ProgressBar } from '../../../components/ProgressBar';
import { showToast } from '../../../components/Toast';
import { t } from '../../../i18n';
import { useDevice } from '../../../services/device';
import type { Recording } from '../../../services/speech';
import { spacing } from '../../../theme';
import { formatDuration } from './formatDuration';

export const PlaybackCard = ({ recording: { file, durationMs } }: { recording: Recording }) => {
  const { player } = useDevice();
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    const playback = player
      .startPlayback(file, { onProgress: setPositionMs, onEnd: () => setIsPlaying(false) })
      .catch(() => {
        setIsPlaying(false);
        showToast({ message: t('inputs.speaking.playbackFailed') });
      });
    return () => {
      void playback.then(active => active?.stop());
    };
  }, [isPlaying, player, file]);

  return (
    <Card style={[layoutStyles.row, styles.card]}>
      <IconButton
        icon={isPlaying ? Square : Play}
        label={t(isPlaying ? 'inputs.speaking.stopPlayback' : 'inputs.speaking.play')}
        fill="primary"
        color="iconOnPrimary"
        iconSize={16}
        isIconSolid
        onPress={() => {
          setPositionMs(0);
          setIsPlaying(!isPlaying);
        }}
      />
      <ProgressBar
        label={t('inputs.speaking.position')}
        fraction={isPlaying ? Math.min(positionMs / Math.max(durationMs, 1), 1) : 0}
        style={layoutStyles.fill}
      />
      <AppText variant="label" color="textSecondary">
        {formatDuration(isPlaying ? positionMs : Math.max(durationMs, 1000))}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingLeft: spacing.sm },
});
