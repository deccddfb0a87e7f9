import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { getDistinguishingFileNames } from '../../domain/pages/getDistinguishingFileNames';
import { findRangeBoxes } from '../../domain/proofreading';
import { findQuoteRanges } from '../../domain/tutor/sources';
import { useChapterOutline } from '../../hooks/useOutline';
import { usePageImage } from '../../hooks/usePageImage';
import { usePageText } from '../../hooks/usePageText';
import { useRecord } from '../../hooks/useRecords';
import { t } from '../../i18n';
import type { SignedInScreenProps } from '../../navigation/routes';
import type { ChapterPage } from '../../store/chapterPages';
import type { ChapterOutline } from '../../store/libraryOutline';
import { spacing } from '../../theme';
import { ImagePane } from '../pageReview/panes/ImagePane';
import { QuotePanel } from './QuotePanel';

interface SourcePageProps {
  outline: ChapterOutline;
  page: ChapterPage;
  quotes: string[];
}

const SourcePage = ({ outline, page, quotes }: SourcePageProps) => {
  const navigation = useNavigation();
  const pageImage = usePageImage(page);
  const { text } = usePageText(page.id);
  const [shownIndex, setShownIndex] = useState(0);

  const { extraction } = pageImage;
  const ranges = useMemo(() => findQuoteRanges(text ?? '', quotes), [text, quotes]);
  const boxesByQuote = useMemo(
    () => ranges.map(range => (range ? findRangeBoxes(text ?? '', range, extraction) : [])),
    [text, ranges, extraction],
  );
  const highlightedBoxes = useMemo(() => boxesByQuote.flat(), [boxesByQuote]);

  const fileName = getDistinguishingFileNames(outline.pages).get(page.id);
  const shownRange = ranges[shownIndex];
  const match = { matchStart: shownRange?.start, matchEnd: shownRange?.end };
  const editButton = (
    <IconButton
      icon={Pencil}
      iconSize={20}
      label={t('source.editText')}
      onPress={() => navigation.navigate('PageReview', { pageId: page.id, ...match })}
    />
  );
  const titleBar = (
    <TitleBar
      title={t('source.title', { label: page.displayLabel })}
      subtitle={fileName ?? outline.chapter.title}
      actions={editButton}
    />
  );

  return (
    <Screen background="flat" header={titleBar}>
      <View style={styles.image}>
        <ImagePane
          pageImage={pageImage}
          highlightedBoxes={highlightedBoxes}
          revealedBoxes={boxesByQuote[shownIndex]}
          isEnlargeable={false}
        />
      </View>
      <QuotePanel
        quotes={quotes}
        shownIndex={shownIndex}
        isHighlighted={pageImage.image !== null && highlightedBoxes.length > 0}
        hasTextChanged={text !== undefined && ranges.includes(undefined)}
        onShow={setShownIndex}
      />
    </Screen>
  );
};

/** A page's image with quotes highlighted on it. */
export const SourceScreen = ({ navigation, route }: SignedInScreenProps<'Source'>) => {
  const { pageId, quotes } = route.params;
  const outline = useChapterOutline(useRecord('pages', pageId)?.chapterId ?? '');
  const page = outline?.pages.find(({ id }) => id === pageId);

  if (outline && page) {
    return <SourcePage outline={outline} page={page} quotes={quotes} />;
  }
  return (
    <Screen background="flat" header={<TitleBar />}>
      <EmptyState
        icon={FileX}
        title={t('source.deletedTitle')}
        message={t('source.deletedMessage')}
      >
        <Button label={t('source.goBack')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  image: { flex: 1, marginHorizontal: spacing.md, marginBottom: spacing.md },
});
