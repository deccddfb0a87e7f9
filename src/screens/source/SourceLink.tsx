import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import type { ChapterPage } from '../../store/chapterPages';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { ChapterPageThumbnail } from '../chapter/ChapterPageThumbnail';

interface SourceLinkProps {
  page: ChapterPage;
  /** Substrings of the page's text, the main one first. */
  quotes: string[];
  /** Follows the page number, such as the heading above the quote. */
  description?: string;
}

/** "See it on the page": opens the source viewer. */
export const SourceLink = ({ page, quotes, description }: SourceLinkProps) => {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const styles = useStyles();
  const details = [t('source.title', { label: page.displayLabel }), description];
  return (
    <Touchable
      onPress={() => navigation.navigate('Source', { pageId: page.id, quotes })}
      style={styles.link}
    >
      <ChapterPageThumbnail page={page} style={styles.thumbnail} />
      <View style={styles.texts}>
        <AppText variant="subheading">{t('source.seeOnPage')}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <ChevronRight size={20} color={colors.text} />
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceSubtle,
  },
  thumbnail: { width: 42, borderRadius: radii.small },
  texts: { flex: 1, gap: 2 },
}));
