import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { createExcerpt, type SearchMatch } from '../../domain/text/searchText';
import { t } from '../../i18n';
import { createThemedStyles, fonts, spacing } from '../../theme';

export interface PageLocation {
  bookTitle: string;
  chapterTitle: string;
  pageLabel: string;
}

interface SearchResultProps {
  match: SearchMatch;
  location: PageLocation;
}

export const SearchResult = ({ match, location }: SearchResultProps) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const excerpt = useMemo(() => createExcerpt(match), [match]);

  const openMatch = () =>
    navigation.navigate('PageReview', {
      pageId: match.document.id,
      matchStart: excerpt.range.start,
      matchEnd: excerpt.range.end,
    });

  return (
    <Card onPress={openMatch} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="label" numberOfLines={1}>
            {location.chapterTitle}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {location.bookTitle}
          </AppText>
        </View>
        <Pill label={t('search.pageLabel', { label: location.pageLabel })} />
      </View>
      <AppText variant="excerpt" numberOfLines={3}>
        {excerpt.before}
        <Text style={styles.match}>{excerpt.match}</Text>
        {excerpt.after}
      </AppText>
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', gap: spacing.sm },
  titles: { flex: 1 },
  match: { fontFamily: fonts.readingBold, backgroundColor: colors.highlight },
}));
