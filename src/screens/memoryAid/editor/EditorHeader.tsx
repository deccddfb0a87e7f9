import { StyleSheet, View } from 'react-native';

import { AiWarning } from '../../../components/AiWarning';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { AID_LIMITS } from '../../../domain/memoryAid/aidText';
import { alignAcrostic, getInitial, splitAtTerms } from '../../../domain/memoryAid/termMatching';
import { useRecordState } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { AidConflict } from '../parts/AidConflict';
import { InlineField } from './InlineField';
import type { AidEditor } from './useAidEditor';

interface BodyHintProps {
  body: string;
  terms: string[];
}

const InitialsHint = ({ body, terms }: BodyHintProps) => {
  const initials = terms.map(getInitial).join(' ');
  const isAcrostic = alignAcrostic(body, terms) !== undefined;
  return (
    <AppText variant="badge" color={isAcrostic ? 'success' : 'textSecondary'}>
      {t(isAcrostic ? 'memoryAid.editor.initialsMatch' : 'memoryAid.editor.initials', { initials })}
    </AppText>
  );
};

const MissingTermsHint = ({ body, terms }: BodyHintProps) => {
  const usedTerms = new Set(splitAtTerms(body, terms).map(segment => segment.term));
  const missingTerms = terms.filter(term => !usedTerms.has(term));
  return (
    missingTerms.length > 0 && (
      <AppText variant="badge" color="textSecondary">
        {t('memoryAid.editor.missingTerms', { terms: missingTerms.join(', ') })}
      </AppText>
    )
  );
};

const BodyCard = ({ editor, type }: { editor: AidEditor; type: 'mnemonic' | 'story' }) => {
  const { body, rows } = editor.form;
  const terms = rows.map(row => row.name.trim()).filter(Boolean);
  const Hint = type === 'mnemonic' ? InitialsHint : MissingTermsHint;
  return (
    <>
      <Card>
        <AppText variant="caption" color="textSecondary" aria-hidden>
          {t(`memoryAid.editor.${type}.bodyLabel`)}
        </AppText>
        <InlineField
          label={t(`memoryAid.editor.${type}.bodyLabel`)}
          placeholder={t(`memoryAid.editor.${type}.bodyPlaceholder`)}
          variant="reading"
          maxLength={AID_LIMITS.bodyLength}
          value={body}
          onChangeText={text => editor.changeForm(() => ({ body: text }))}
          style={styles[type]}
        />
        {terms.length > 0 && <Hint body={body} terms={terms} />}
      </Card>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.rowsTitle}>
        {t(`memoryAid.editor.${type}.rowsTitle`)}
      </AppText>
    </>
  );
};

interface EditorHeaderProps {
  editor: AidEditor;
  onChangeTerms: () => void;
}

/** Everything above the rows: notices, the title, and a mnemonic's or a story's body. */
export const EditorHeader = ({ editor, onChangeTerms }: EditorHeaderProps) => {
  const { type, form, saved } = editor;
  const hasStorageFailure = useRecordState(state => state.hasStorageFailure);
  return (
    <View style={styles.header}>
      {hasStorageFailure && <Notice tone="error" message={t('memoryAid.editor.storageFailure')} />}
      {saved && <AidConflict aidId={saved.id} onResolved={editor.reloadForm} />}
      {editor.showsDraft && (
        <Notice
          message={t('common.aiWarning')}
          action={{ label: t('memoryAid.editor.changeTerms'), onPress: onChangeTerms }}
        />
      )}
      {form.isGenerated && !editor.showsDraft && <AiWarning />}
      <Card style={styles.titleCard}>
        <AppText variant="caption" color="textSecondary" aria-hidden>
          {t('memoryAid.editor.title')}
        </AppText>
        <InlineField
          label={t('memoryAid.editor.title')}
          placeholder={t(`memoryAid.types.${type}.titlePlaceholder`)}
          variant="heading"
          isSingleParagraph
          maxLength={AID_LIMITS.lineLength}
          value={form.title}
          onChangeText={title => editor.changeForm(() => ({ title }))}
          style={styles.title}
        />
      </Card>
      {(type === 'mnemonic' || type === 'story') && <BodyCard editor={editor} type={type} />}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: 6 },
  titleCard: { paddingTop: 14, paddingBottom: 6 },
  title: { marginTop: -spacing.xs },
  mnemonic: { minHeight: 66, paddingVertical: 6, fontSize: 20, lineHeight: 30 },
  story: { minHeight: 200, paddingVertical: 6 },
  rowsTitle: { marginTop: spacing.sm, marginLeft: spacing.xs },
});
