import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Notice } from '../../../components/Notice';
import { TextField } from '../../../components/TextField';
import { MAX_PRACTICE_TEXT_LENGTH } from '../../../domain/practice/practiceRules';
import type { Attempt } from '../../../hooks/usePractice';
import { useRecord, useRecordDetail, useRecordState } from '../../../hooks/useRecords';
import { useUserServices } from '../../../services/appServices';
import { getErrorEntryId, isFailedAttempt } from '../../../store/actions/createPracticeActions';
import { selectErrorItemIds } from '../../../store/practiceSelectors';
import { spacing, useTheme } from '../../../theme';
import { layoutStyles } from '../layoutStyles';

const ErrorEntryCard = ({ entryId }: { entryId: string }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { practice } = useUserServices();
  const entry = useRecord('errorEntries', entryId);
  const detail = useRecordDetail('errorEntries', entryId);
  if (!entry) {
    return null;
  }
  return (
    <Card style={layoutStyles.stack}>
      <View style={layoutStyles.row}>
        <IconTile icon={NotebookPen} size={36} />
        <AppText aria-hidden variant="subheading" style={layoutStyles.fill}>
          {t('practice.result.addToNotebook')}
        </AppText>
        <Switch
          aria-label={t('practice.result.addToNotebook')}
          value={!entry.isDismissed}
          trackColor={{ false: colors.borderStrong, true: colors.success }}
          onValueChange={isAdded => practice.updateErrorEntry(entryId, { isDismissed: !isAdded })}
        />
      </View>
      {!entry.isDismissed && detail && (
        <TextField
          multiline
          label={t('practice.result.note')}
          placeholder={t('practice.result.notePlaceholder')}
          maxLength={MAX_PRACTICE_TEXT_LENGTH}
          defaultValue={detail.note}
          onChangeText={note => practice.updateErrorEntry(entryId, { note })}
          style={styles.note}
        />
      )}
    </Card>
  );
};

const ResolveNotice = ({ itemId }: { itemId: string }) => {
  const { t } = useTranslation();
  const { practice } = useUserServices();
  const hasOpenError = useRecordState(({ tables }) =>
    selectErrorItemIds(tables.errorEntries).has(itemId),
  );
  const action = {
    label: t('practice.result.markResolved'),
    onPress: () => practice.setItemResolved(itemId, true),
  };
  const message = t('practice.result.inNotebook');
  return (
    hasOpenError && <Notice tone="success" icon={NotebookPen} message={message} action={action} />
  );
};

/** A failed attempt's notebook entry or, after a pass, the offer to resolve the earlier ones. */
export const NotebookCard = ({ attempt }: { attempt: Attempt }) =>
  isFailedAttempt(attempt) ? (
    <ErrorEntryCard entryId={getErrorEntryId(attempt.id)} />
  ) : (
    <ResolveNotice itemId={attempt.itemId} />
  );

const styles = StyleSheet.create({
  note: { minHeight: 68, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
