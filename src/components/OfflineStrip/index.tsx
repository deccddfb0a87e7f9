import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';

export const OfflineStrip = () => {
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <View style={styles.strip} aria-live="polite">
      <CloudOff size={15} color={colors.onInverse} />
      <AppText variant="badge" color="onInverse" style={styles.label}>
        {t('common.offline')}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.medium,
    backgroundColor: colors.inverseSurface,
  },
  label: { flexShrink: 1 },
}));
