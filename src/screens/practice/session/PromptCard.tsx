import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { layoutStyles } from '../../../components/layoutStyles';
import { Pill } from '../../../components/Pill';
import type { PracticeMode } from '../../../domain/practice/practiceRules';
import { splitRecallWords } from '../../../domain/recall/recallWords';
import type { PracticeItem } from '../../../hooks/usePractice';
import { t } from '../../../i18n';
import { useIsShortWindow } from '../../../theme';
import { MODE_APPEARANCES } from '../modes';
import { useSourcePage } from '../parts/useSourcePage';

interface PromptCardProps {
  item: PracticeItem;
  mode: PracticeMode;
  /** The card names its mode unless the title above it already does. */
  sessionTitle: string;
}

export const PromptCard = ({ item, mode, sessionTitle }: PromptCardProps) => {
  const page = useSourcePage(item);
  const modeName = t(`practice.modes.${mode}.name`);
  const wordCount = useMemo(
    () => (item.mode === 'exact' ? splitRecallWords(item.passageText).length : 0),
    [item],
  );
  // The length of a passage is part of its question, so that row stays on a small phone.
  const showsDetails = !useIsShortWindow() || wordCount > 0;
  return (
    <Card style={layoutStyles.stack}>
      {showsDetails && (
        <View style={layoutStyles.wrappingRow}>
          {modeName !== sessionTitle && <Pill {...MODE_APPEARANCES[mode]} label={modeName} />}
          {page && <Pill label={t('practice.page', { label: page.displayLabel })} />}
          {wordCount > 0 && <Pill label={t('recall.wordCount', { count: wordCount })} />}
        </View>
      )}
      <AppText role="heading" variant="readingBold" style={styles.prompt}>
        {item.prompt}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({ prompt: { fontSize: 19 } });
