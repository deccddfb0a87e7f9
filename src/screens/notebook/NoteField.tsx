import { StyleSheet } from 'react-native';

import { TextField } from '../../components/TextField';
import { MAX_PRACTICE_TEXT_LENGTH } from '../../domain/practice/practiceRules';
import { useRecordDetail } from '../../hooks/useRecords';
import { t } from '../../i18n';
import { useUserServices } from '../../services/appServices';
import { spacing } from '../../theme';

/** An error entry's note, saved as it is typed. */
export const NoteField = ({ entryId }: { entryId: string }) => {
  const { practice } = useUserServices();
  const detail = useRecordDetail('errorEntries', entryId);
  return (
    detail && (
      <TextField
        multiline
        label={t('practice.result.note')}
        placeholder={t('practice.result.notePlaceholder')}
        maxLength={MAX_PRACTICE_TEXT_LENGTH}
        defaultValue={detail.note}
        onChangeText={note => practice.updateErrorEntry(entryId, { note })}
        style={styles.note}
      />
    )
  );
};

const styles = StyleSheet.create({
  note: { minHeight: 68, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
