import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { spacing } from '../../../theme';
import { SymbolRow } from './SymbolRow';
import type { TextEditor } from './useTextEditor';

interface EditorBarProps {
  editor: TextEditor;
  historyButtons: ReactNode;
}

/** The tools above the keyboard. */
export const EditorBar = ({ editor, historyButtons }: EditorBarProps) => {
  const { t } = useTranslation();
  return (
    <ActionBar accessory={<SymbolRow onInsert={editor.insertText} />}>
      <View style={styles.tools}>
        {historyButtons}
        <Button
          label={t('pageReview.editor.paragraph')}
          accessibilityLabel={t('pageReview.editor.removeParagraph')}
          icon={Trash2}
          variant="plain"
          size="compact"
          disabled={editor.inputProps.value.trim() === ''}
          onPress={editor.removeParagraph}
          style={styles.removeButton}
        />
      </View>
      <Button label={t('common.done')} size="compact" onPress={editor.stopEditing} />
    </ActionBar>
  );
};

const styles = StyleSheet.create({
  tools: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  removeButton: { flexShrink: 1, paddingHorizontal: spacing.sm },
});
