import CircleStop from 'lucide-react-native/icons/circle-stop';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { layoutStyles } from '../../../components/layoutStyles';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { sizes, useTheme } from '../../../theme';
import type { GradingStatus, useGrading } from './useGrading';

const getStatusMessage = (status: GradingStatus): string => {
  switch (status) {
    case 'grading':
    case 'offline':
    case 'stopped':
      return t(`practice.result.${status}Message`);
    case 'page_not_approved':
      return t('practice.result.unapprovedMessage');
    default:
      return getErrorMessage(status);
  }
};

export const UngradedCard = (grading: ReturnType<typeof useGrading>) => {
  const { colors } = useTheme();
  const isGrading = grading.status === 'grading';
  const isPaused = grading.status === 'offline' || grading.status === 'stopped';
  return (
    <Card style={layoutStyles.stack}>
      <View style={layoutStyles.row}>
        {isGrading ? (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={colors.primary}
            style={styles.spinner}
          />
        ) : (
          <IconTile icon={isPaused ? Clock : TriangleAlert} tone={isPaused ? 'neutral' : 'error'} />
        )}
        <View aria-live="polite" style={layoutStyles.texts}>
          <AppText role="heading" variant="subheading">
            {t(isGrading ? 'practice.result.grading' : 'practice.result.ungraded')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {getStatusMessage(grading.status)}
          </AppText>
        </View>
      </View>
      {grading.status !== 'offline' && (
        <Button
          label={t(isGrading ? 'practice.result.stop' : 'common.retry')}
          icon={isGrading ? CircleStop : RotateCw}
          variant="secondary"
          size="compact"
          onPress={isGrading ? grading.stopGrading : grading.retryGrading}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
