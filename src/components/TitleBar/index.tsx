import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface TitleBarProps {
  title?: string;
  subtitle?: string;
  /** `large` is for the root of a tab, and has no back button. */
  size?: 'regular' | 'large';
  /** Replaces the default, `navigation.goBack()`. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Replaces the title, for example with a search field. */
  children?: ReactNode;
}

export const TitleBar = ({
  title,
  subtitle,
  size = 'regular',
  onBack,
  actions,
  children,
}: TitleBarProps) => {
  const navigation = useNavigation();
  const isLarge = size === 'large';

  return (
    <View style={[styles.bar, isLarge && styles.largeBar]}>
      {!isLarge && (
        <IconButton
          icon={ChevronLeft}
          iconSize={26}
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        {children}
        {title ? (
          <AppText role="heading" variant={isLarge ? 'title' : 'heading'} numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  largeBar: { minHeight: 68, paddingLeft: 20, paddingRight: spacing.md },
  titles: { flex: 1 },
});
