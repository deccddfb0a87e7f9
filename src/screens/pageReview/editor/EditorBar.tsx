import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { t } from '../../../i18n';
import { spacing, useIsNarrowWindow } from '../../../theme';
import { HistoryButtons, type HistoryButtonsProps } from '../HistoryButtons';
import { SymbolRow } from './SymbolRow';

interface EditorBarProps extends HistoryButtonsProps {
  hasText: boolean;
  onInsertSymbol: (symbol: string) => void;
  onRemoveParagraph: () => void;
  onDone: () => void;
}

/** The tools above the keyboard. */
export const EditorBar = memo(
  ({ hasText, onInsertSymbol, onRemoveParagraph, onDone, ...historyProps }: EditorBarProps) => {
    const isNarrow = useIsNarrowWindow();
    return (
      <ActionBar accessory={<SymbolRow onInsert={onInsertSymbol} />}>
        <View style={styles.tools}>
          <HistoryButtons {...historyProps} />
          <Button
            label={t('pageReview.editor.removeParagraph')}
            icon={isNarrow ? undefined : Trash2}
            variant="plain"
            size="compact"
            disabled={!hasText}
            onPress={onRemoveParagraph}
            style={styles.removeButton}
          />
        </View>
        <Button label={t('common.done')} size="compact" onPress={onDone} />
      </ActionBar>
    );
  },
);

const styles = StyleSheet.create({
  tools: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  removeButton: { flexShrink: 1, paddingHorizontal: spacing.sm },
});
