import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { PageCrop, type PageImage } from '../../../components/PageViewer';
import { TextField } from '../../../components/TextField';
import {
  getWordBoxes,
  mergeLineBoxes,
  rankSuggestions,
  type WordSuggestions,
} from '../../../domain/proofreading';
import { t } from '../../../i18n';
import { fonts, spacing } from '../../../theme';
import { SymbolRow } from '../editor/SymbolRow';
import { useCaret } from '../editor/useCaret';
import { useDeferredText } from '../editor/useDeferredText';
import type { Proofreader } from '../useProofreader';
import type { WordCheck } from './useWordCheck';

const StepButtons = ({ check }: { check: WordCheck }) => {
  const { progress, previousWord, nextWord } = check;
  return (
    <>
      <IconButton
        icon={Undo2}
        label={t('pageReview.check.undo')}
        disabled={!check.canUndo}
        onPress={check.undo}
      />
      {progress && (
        <>
          <IconButton
            icon={ChevronLeft}
            label={t('pageReview.check.previous')}
            disabled={!previousWord}
            onPress={() => previousWord && check.stepToWord(previousWord)}
          />
          <IconButton
            icon={ChevronRight}
            label={t('pageReview.check.next')}
            disabled={!nextWord}
            onPress={() => nextWord && check.stepToWord(nextWord)}
          />
        </>
      )}
    </>
  );
};

/** The field, with suggestions under it until the learner starts typing, and symbols after. */
const WordField = ({ check, suggestions, likeliest }: WordSuggestions & { check: WordCheck }) => {
  const [wasFocused, setWasFocused] = useState(false);
  const draft = useDeferredText(check.draft, check.typeDraft);
  const { inputProps, caret } = useCaret(draft);

  const submitDraft = () => {
    draft.discardPendingText();
    check.settleWord(draft.value);
  };

  return (
    <>
      <TextField
        {...inputProps}
        label={t('pageReview.check.field')}
        isLabelHidden
        returnKeyType="done"
        onFocus={() => setWasFocused(true)}
        onSubmitEditing={submitDraft}
        style={styles.field}
      />
      {suggestions.length === 0 || wasFocused ? (
        <SymbolRow onInsert={caret.insertText} />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.row}
        >
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              accessibilityLabel={t('pageReview.check.suggestion', { word: suggestion })}
              textVariant={suggestion === likeliest ? 'readingBold' : 'reading'}
              isSelected={suggestion === likeliest}
              onPress={() => check.settleWord(suggestion)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
};

interface SettleButtonProps {
  check: WordCheck;
  likeliest: string;
}

/** Returns the text with which the primary button settles the word. */
const getReplacement = (check: WordCheck, likeliest: string): string =>
  check.hasTyped ? check.draft.trim() : likeliest;

const SecondaryButtons = ({ check, likeliest }: SettleButtonProps) => {
  const buttonProps = {
    variant: 'secondary',
    size: 'compact',
    style: styles.secondaryButton,
  } as const;
  return (
    <View style={styles.row}>
      <Button
        {...buttonProps}
        icon={Trash2}
        label={t('common.remove')}
        onPress={() => check.settleWord('')}
      />
      <Button
        {...buttonProps}
        label={t('pageReview.check.joinNext')}
        disabled={!check.canJoin}
        onPress={check.joinNextWord}
      />
      {getReplacement(check, likeliest) !== check.word.text && (
        <Button
          {...buttonProps}
          label={t('pageReview.check.keepAsIs')}
          onPress={() => check.settleWord(check.word.text)}
        />
      )}
    </View>
  );
};

const PrimaryButton = ({ check, likeliest }: SettleButtonProps) => {
  const { word } = check;
  const replacement = getReplacement(check, likeliest);
  const action = replacement === word.text ? 'keep' : 'use';
  return (
    <Button
      label={
        replacement === ''
          ? t('pageReview.check.remove', { word: word.text })
          : t(`pageReview.check.${action}`, { word: replacement })
      }
      onPress={() => check.settleWord(replacement)}
    />
  );
};

interface WordCheckSheetProps {
  check: WordCheck | null;
  proofreader: Proofreader;
  image: PageImage | null;
}

export const WordCheckSheet = ({ check, proofreader, image }: WordCheckSheetProps) => {
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const { extraction, vocabulary } = proofreader;
  const word = check?.word;
  const ranking = useMemo(
    () => word && rankSuggestions(word, extraction, vocabulary),
    [word, extraction, vocabulary],
  );
  const isOpen = check !== null && ranking !== undefined;

  return (
    <BottomSheet
      isVisible={isOpen}
      onClose={() => check?.close()}
      title={
        check?.progress
          ? t('pageReview.check.position', check.progress)
          : t('pageReview.check.single')
      }
      actions={isOpen && <StepButtons check={check} />}
      footer={isOpen && <PrimaryButton check={check} likeliest={ranking.likeliest} />}
    >
      {isOpen && (
        <>
          <View style={styles.row}>
            {image &&
              mergeLineBoxes(getWordBoxes(check.word, extraction)).map((box, index) => (
                <PageCrop
                  key={index}
                  image={image}
                  box={box}
                  accessibilityLabel={t('pageReview.check.cropLabel')}
                  style={[styles.crop, isKeyboardVisible && styles.shortCrop]}
                />
              ))}
          </View>
          <WordField key={`${check.word.start} ${check.word.text}`} check={check} {...ranking} />
          {!isKeyboardVisible && <SecondaryButtons check={check} likeliest={ranking.likeliest} />}
        </>
      )}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  secondaryButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  crop: { flex: 1, height: 116 },
  shortCrop: { height: 60 },
  field: { fontFamily: fonts.reading, fontSize: 19 },
});
