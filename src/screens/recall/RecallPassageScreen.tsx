import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TitleBar } from '../../components/TitleBar';
import { getPassageOpening, type SelectionUnit } from '../../domain/recall/passageSelection';
import { t } from '../../i18n';
import type { SignedInScreenProps } from '../../navigation/routes';
import { useLeaveWhenDeleted } from '../../navigation/useLeaveWhenDeleted';
import { useUserServices } from '../../services/appServices';
import { spacing } from '../../theme';
import { PageChips } from '../practice/parts/PageChips';
import { useApprovedPages } from '../practice/parts/useApprovedPages';
import { usePracticeQueue } from '../practice/parts/usePracticeQueue';
import { PassageChooser, type Passage } from './PassageChooser';

const UNITS = ['sentence', 'word'] as const;

export const RecallPassageScreen = ({
  navigation,
  route,
}: SignedInScreenProps<'RecallPassage'>) => {
  const { chapterId, pageIds } = route.params;
  const { practice, records } = useUserServices();
  const pages = useApprovedPages(chapterId).filter(({ id }) => pageIds.includes(id));
  const savedItems = usePracticeQueue(
    chapterId,
    pages.map(({ id }) => id),
  ).filter(item => item.mode === 'exact');
  const savedIds = savedItems.map(item => item.id);
  const [chosenPageId, setChosenPageId] = useState<string>();
  const [unit, setUnit] = useState<SelectionUnit>('sentence');
  const page = pages.find(({ id }) => id === chosenPageId) ?? pages[0];
  useLeaveWhenDeleted(!page);

  if (!page) {
    return null;
  }

  const openSession = (itemIds: string[]) =>
    navigation.navigate('PracticeSession', { itemIds, title: t('practice.modes.exact.name') });

  /** A passage that was chosen before keeps its item, and so its schedule. */
  const recallPassage = async (passage: Passage) => {
    await records.loadDetails('practiceItems', savedIds);
    const savedItem = savedItems.find(
      ({ id, sourcePageIds }) =>
        sourcePageIds[0] === page.id &&
        records.getDetail('practiceItems', id)?.passageText === passage.passageText,
    );
    const opening = getPassageOpening(passage.passageText);
    const prompt = opening ? t('recall.prompt', { opening }) : t('recall.shortPrompt');
    const item = {
      chapterId,
      mode: 'exact' as const,
      prompt,
      sourcePageIds: [page.id],
      ...passage,
    };
    openSession([savedItem?.id ?? practice.createItem(item)]);
  };

  const savedButton = savedIds.length > 0 && (
    <Button
      label={t('recall.saved', { count: savedIds.length })}
      accessibilityLabel={t('recall.practiseSaved', { count: savedIds.length })}
      variant="secondary"
      size="compact"
      onPress={() => openSession(savedIds)}
      style={styles.savedButton}
    />
  );
  const subtitle = t('practice.page', { label: page.displayLabel });

  return (
    <Screen
      background="flat"
      header={
        <TitleBar
          title={t('practice.modes.exact.name')}
          subtitle={subtitle}
          actions={savedButton}
        />
      }
    >
      <View style={styles.controls}>
        {pages.length > 1 && (
          <PageChips pages={pages} pageId={page.id} onChange={setChosenPageId} />
        )}
        <SegmentedControl
          label={t('recall.unit')}
          options={UNITS.map(value => ({ value, label: t(`recall.units.${value}`) }))}
          value={unit}
          onChange={setUnit}
        />
      </View>
      <PassageChooser
        key={`${page.id}:${unit}`}
        pageId={page.id}
        unit={unit}
        action={{ label: t('recall.start'), icon: EyeOff }}
        describeSelection={count => t('recall.chosen', { count })}
        onChoose={recallPassage}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  savedButton: { marginRight: spacing.sm },
});
