import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';

interface CorrectWordButtonProps {
  word: string;
  onPress: () => void;
}

/** Floats over the text pane while a word is selected. */
export const CorrectWordButton = ({ word, onPress }: CorrectWordButtonProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <Pencil size={16} color={colors.accent} />
      <AppText variant="label" color="onInverse" numberOfLines={1} style={styles.label}>
        {t('pageReview.correctWord', { word })}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.sm,
    maxWidth: '85%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 4px 14px ${colors.shadowStrong}`,
  },
  label: { flexShrink: 1 },
}));
