import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  getItemMode,
  MAX_ROUND_SIZE,
  type PracticeMode,
} from '../../../domain/practice/practiceRules';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLocalTime } from '../../../hooks/useLocalTime';
import { t } from '../../../i18n';
import { useUserServices } from '../../../services/appServices';
import type { ChapterPage } from '../../../store/chapterPages';
import { selectPracticeQueue } from '../../../store/practiceQueue';
import { selectChildren } from '../../../store/records';

/** Opens a mode on some approved pages of a chapter. */
export const useStartPractice = (chapterId: string, onNoItems: (mode: PracticeMode) => void) => {
  const navigation = useNavigation();
  const { practice, records, sync } = useUserServices();
  const isOnline = useIsOnline();
  const today = useLocalTime().localDate;
  const [startingMode, setStartingMode] = useState<PracticeMode>();

  const listItemIds = (mode: PracticeMode, pages: ChapterPage[]) => {
    const pageIds = pages.map(page => page.id);
    const { tables } = records.state.getState();
    const items = selectChildren('practiceItems', tables.practiceItems, chapterId);
    return selectPracticeQueue(tables, items, pageIds, today)
      .filter(item => item.mode === getItemMode(mode))
      .map(item => item.id);
  };

  const createFreeRecallItems = async (pages: ChapterPage[]) => {
    await records.loadDetails(
      'pages',
      pages.map(page => page.id),
    );
    return pages.map(page =>
      practice.createItem({
        chapterId,
        mode: 'typing',
        prompt: t('practice.picker.freeRecallPrompt', { label: page.displayLabel }),
        sourcePageIds: [page.id],
        passageText: records.getDetail('pages', page.id)?.editedText ?? '',
      }),
    );
  };

  const prepareMissingItems = async (mode: PracticeMode, pages: ChapterPage[]) => {
    if (isOnline) {
      // The items of a page that was approved a moment ago may not have been pulled yet.
      // A failed pull leaves the items that are on the device, as when offline.
      await sync.syncNow().catch(() => undefined);
    }
    const itemIds = listItemIds(mode, pages);
    return itemIds.length === 0 && getItemMode(mode) === 'typing'
      ? createFreeRecallItems(pages.slice(0, MAX_ROUND_SIZE))
      : itemIds;
  };

  const openSession = (itemIds: string[], mode: PracticeMode) =>
    navigation.navigate('PracticeSession', {
      itemIds,
      mode,
      title: t(`practice.modes.${mode}.name`),
    });

  const startPractice = async (mode: PracticeMode, pages: ChapterPage[]) => {
    if (mode === 'exact') {
      navigation.navigate('RecallPassage', { chapterId, pageIds: pages.map(page => page.id) });
      return;
    }
    let itemIds = listItemIds(mode, pages);
    if (itemIds.length === 0) {
      setStartingMode(mode);
      itemIds = await prepareMissingItems(mode, pages).finally(() => setStartingMode(undefined));
    }
    if (itemIds.length === 0) {
      onNoItems(mode);
    } else if (navigation.isFocused()) {
      openSession(itemIds, mode);
    }
  };

  return { startingMode, startPractice };
};
