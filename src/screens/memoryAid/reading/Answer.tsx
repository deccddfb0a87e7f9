import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../../theme';

interface AnswerProps {
  /** Tells screen readers which answer this is. */
  name: string;
  isHidden: boolean;
  coverStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** While `isHidden`, covers its children until it is tapped. */
export const Answer = ({ name, isHidden, coverStyle, children }: AnswerProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);

  if (!isHidden || isRevealed) {
    return children;
  }
  return (
    <Touchable
      aria-label={t('memoryAid.reading.revealNamed', { name })}
      onPress={() => setIsRevealed(true)}
      style={[styles.cover, coverStyle]}
    >
      <Eye size={18} color={colors.textSecondary} />
      <AppText variant="label" color="textSecondary">
        {t('memoryAid.reading.reveal')}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  cover: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.medium,
    backgroundColor: colors.surfaceSubtle,
  },
}));
