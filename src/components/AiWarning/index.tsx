import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { t } from '../../i18n';
import { createThemedStyles, fonts, radii, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';

/** Accompanies everything that a study engine wrote or graded. */
export const AiWarning = () => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <Info size={14} color={colors.textSecondary} />
      <AppText variant="badge" color="textSecondary" style={styles.message}>
        {t('common.aiWarning')}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.medium,
    backgroundColor: colors.surfaceSubtle,
  },
  message: { flex: 1, fontFamily: fonts.medium },
}));
