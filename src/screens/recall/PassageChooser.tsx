import type { LucideIcon } from 'lucide-react-native';
import { useCallback, useState } from 'react';
import { ScrollView } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { layoutStyles } from '../../components/layoutStyles';
import { SkeletonText } from '../../components/Skeleton';
import { isPracticeTextTooLong } from '../../domain/practice/practiceRules';
import type { Range } from '../../domain/proofreading';
import {
  selectRange,
  type PassageSelection,
  type SelectionUnit,
} from '../../domain/recall/passageSelection';
import { splitRecallWords } from '../../domain/recall/recallWords';
import { useExtraction } from '../../hooks/queries/useExtraction';
import { usePageText } from '../../hooks/usePageText';
import { useRecord } from '../../hooks/useRecords';
import { t } from '../../i18n';
import { SelectableText } from './SelectableText';

export interface Passage {
  passageText: string;
  passageStart: number;
  passageEnd: number;
}

interface PassageChooserProps {
  pageId: string;
  unit: SelectionUnit;
  /** The button that confirms the passage. */
  action: { label: string; icon: LucideIcon };
  describeSelection: (wordCount: number) => string;
  onChoose: (passage: Passage) => void;
}

export const PassageChooser = ({
  pageId,
  unit,
  action,
  describeSelection,
  onChoose,
}: PassageChooserProps) => {
  const { text } = usePageText(pageId);
  const extraction = useExtraction(useRecord('pages', pageId)?.extractionId).data ?? null;
  const [selection, setSelection] = useState<PassageSelection>();
  const pressRange = useCallback(
    (range: Range) => setSelection(current => selectRange(current, range, unit)),
    [unit],
  );
  const { start: passageStart = 0, end: passageEnd = 0, isOpen = false } = selection ?? {};
  const passageText = text?.slice(passageStart, passageEnd) ?? '';
  const isTooLong = isPracticeTextTooLong(passageText);
  const wordCount = splitRecallWords(passageText).length;

  const getInstruction = () => {
    if (isOpen || isTooLong) {
      return t(isOpen ? 'recall.tapLastWord' : 'recall.tooLong');
    }
    if (wordCount === 0) {
      return t(unit === 'word' ? 'recall.tapFirstWord' : 'recall.tapSentence');
    }
    return describeSelection(wordCount);
  };
  const instruction = (
    <AppText variant="label" color={isTooLong ? 'error' : 'text'} align="center" aria-live="polite">
      {getInstruction()}
    </AppText>
  );

  return (
    <>
      <ScrollView contentContainerStyle={layoutStyles.content}>
        {text === undefined ? (
          <SkeletonText />
        ) : (
          <SelectableText
            pageText={text}
            extraction={extraction}
            unit={unit}
            selection={selection}
            onPress={pressRange}
          />
        )}
      </ScrollView>
      <ActionBar accessory={instruction}>
        <Button
          {...action}
          disabled={wordCount === 0 || isOpen || isTooLong}
          onPress={() => onChoose({ passageText, passageStart, passageEnd })}
          style={layoutStyles.fill}
        />
      </ActionBar>
    </>
  );
};
