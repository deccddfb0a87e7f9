import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Files from 'lucide-react-native/icons/files';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { findLabelRange } from '../../domain/tutor/sources';
import { t } from '../../i18n';
import { useUserServices } from '../../services/appServices';
import type { PageSelection } from '../../store/chapterPages';
import { sizes, spacing } from '../../theme';
import { DepthSheet } from './sheets/DepthSheet';
import { PageChoiceSheet } from './sheets/PageChoiceSheet';
import { useConversation } from './useConversation';

interface TutorControlsProps {
  chapterId: string;
  pages: PageSelection;
}

const getPagesLabel = (labels: string[]): string => {
  if (labels.length === 1) {
    return t('tutor.page', { label: labels[0] });
  }
  const range = findLabelRange(labels);
  return range
    ? t('tutor.pageRange', { first: range[0], last: range[1] })
    : t('tutor.pageCount', { count: labels.length });
};

export const TutorControls = ({ chapterId, pages }: TutorControlsProps) => {
  const { tutor } = useUserServices();
  const depth = useConversation(chapterId, conversation => conversation.depth);
  const [openSheet, setOpenSheet] = useState<'pages' | 'depth'>();
  const pagesLabel = getPagesLabel(pages.chosen.map(page => page.displayLabel));
  const depthLabel = t(`tutor.depth.${depth}`);
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label={t('tutor.pages.change', { pages: pagesLabel })}
          onPress={() => setOpenSheet('pages')}
          style={styles.control}
        >
          <Pill label={pagesLabel} icon={Files} style={styles.pill} />
        </Touchable>
        <Touchable
          aria-label={t('tutor.depth.change', { depth: depthLabel })}
          onPress={() => setOpenSheet('depth')}
          style={styles.control}
        >
          <Pill label={depthLabel} trailingIcon={ChevronDown} style={styles.pill} />
        </Touchable>
        <Pill label={t('tutor.onlyMyPages')} icon={Lock} tone="success" style={styles.pill} />
      </View>
      <PageChoiceSheet
        pages={pages}
        isVisible={openSheet === 'pages'}
        onChoose={pageIds => tutor.updateConversation(chapterId, { pageIds })}
        onClose={closeSheet}
      />
      <DepthSheet
        depth={depth}
        isVisible={openSheet === 'depth'}
        onChoose={chosenDepth => tutor.updateConversation(chapterId, { depth: chosenDepth })}
        onClose={closeSheet}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  control: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    alignSelf: 'center',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: spacing.lg,
  },
});
