import ImageIcon from 'lucide-react-native/icons/image';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { t } from '../../i18n';
import type { ChapterPage } from '../../store/chapterPages';
import { radii, spacing, toneColors, useTheme } from '../../theme';

const CAUSES = ['blurred', 'blank', 'picture'] as const;
const BADGE_SIZE = 52;

/** Fills the text pane of a page that has no text, with the cause and what to do next. */
export const NoTextMessage = ({ page }: { page: ChapterPage }) => {
  const { colors } = useTheme();
  const cause =
    page.status === 'approved'
      ? 'keptAsPicture'
      : (CAUSES.find(name => page.notices.includes(name)) ?? 'empty');
  const isPoorPhoto = cause === 'blurred' || cause === 'blank';
  const Icon = isPoorPhoto ? TriangleAlert : ImageIcon;
  const { foreground, background } = toneColors[isPoorPhoto ? 'warning' : 'neutral'];

  return (
    <View style={styles.content}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        <Icon size={24} color={colors[foreground]} />
      </View>
      <AppText role="heading" variant="subheading" align="center">
        {t(`pageReview.noText.${cause}.title`)}
      </AppText>
      <AppText variant="paragraph" color="textSecondary" align="center" style={styles.message}>
        {t(`pageReview.noText.${cause}.message`)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
  },
  message: { maxWidth: 300 },
});
