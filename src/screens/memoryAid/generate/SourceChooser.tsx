import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../../components/ErrorState';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useUserServices } from '../../../services/appServices';
import type { ChapterPage } from '../../../store/chapterPages';
import { spacing } from '../../../theme';
import { PageChips } from '../../practice/parts/PageChips';
import { PassageChooser } from '../../recall/PassageChooser';
import { TermChooser, TermChooserSkeleton } from './TermChooser';
import type { AidGenerator } from './useAidGenerator';

const SOURCES = ['terms', 'passage'] as const;

interface SourceChooserProps {
  chapterId: string;
  pages: ChapterPage[];
  generator: AidGenerator;
}

/** Offers the terms of the whole chapter, or of a passage that the learner marks first. */
export const SourceChooser = ({ chapterId, pages, generator }: SourceChooserProps) => {
  const { memoryAids } = useUserServices();
  const { passage } = generator.choice;
  const [isMarkingPassage, setIsMarkingPassage] = useState(false);
  const [chosenPageId, setChosenPageId] = useState<string>();
  const pageId = (pages.find(page => page.id === chosenPageId) ?? pages[0])?.id ?? '';
  const pageVersions = pages.map(page => `${page.id} ${page.changeSequence}`);
  const suggestions = useQuery({
    queryKey: ['memoryAidTerms', chapterId, pageVersions, passage],
    queryFn: () => memoryAids.suggestTerms({ chapterId, passage }),
    staleTime: Infinity,
  });

  const changeSource = (source: (typeof SOURCES)[number]) => {
    setIsMarkingPassage(source === 'passage');
    generator.changeChoice({ passage: undefined });
  };

  const choosePassage = (passageText: string) => {
    setIsMarkingPassage(false);
    generator.changeChoice({ passage: passageText, terms: [] });
  };

  const renderStep = () => {
    if (isMarkingPassage) {
      return (
        <PassageChooser
          key={pageId}
          pageId={pageId}
          unit="sentence"
          action={{ label: t('memoryAid.generate.usePassage'), icon: Check }}
          describeSelection={count => t('memoryAid.generate.passageLength', { count })}
          onChoose={({ passageText }) => choosePassage(passageText)}
        />
      );
    }
    if (suggestions.isError) {
      return (
        <ErrorState
          title={t('memoryAid.generate.termsFailed')}
          message={getErrorMessage(suggestions.error)}
          onRetry={suggestions.refetch}
        />
      );
    }
    return suggestions.data ? (
      <TermChooser
        key={passage}
        suggestions={suggestions.data}
        generator={generator}
        onChangePassage={() => changeSource('passage')}
      />
    ) : (
      <TermChooserSkeleton passage={passage} onChangePassage={() => changeSource('passage')} />
    );
  };

  return (
    <>
      <View style={styles.controls}>
        <SegmentedControl
          label={t('memoryAid.generate.source')}
          options={SOURCES.map(value => ({
            value,
            label: t(`memoryAid.generate.sources.${value}`),
          }))}
          value={isMarkingPassage || passage ? 'passage' : 'terms'}
          onChange={changeSource}
        />
        {isMarkingPassage && pages.length > 1 && (
          <PageChips pages={pages} pageId={pageId} onChange={setChosenPageId} />
        )}
      </View>
      {renderStep()}
    </>
  );
};

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
