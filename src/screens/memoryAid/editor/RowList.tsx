import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ReorderableList } from '../../../components/ReorderableList';
import { showToast } from '../../../components/Toast';
import { Touchable } from '../../../components/Touchable';
import { createAidRow, isBlankRow, type AidRow } from '../../../domain/memoryAid/aidForm';
import { AID_LIMITS } from '../../../domain/memoryAid/aidText';
import { getInitial } from '../../../domain/memoryAid/termMatching';
import { t } from '../../../i18n';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import { MARKER_SIZE, RouteStep } from '../parts/RouteStep';
import { RowCard } from './RowCard';
import type { AidEditor } from './useAidEditor';

const AddRowButton = ({ label, onPress }: { label: string; onPress: () => void }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.addButton}>
      <View style={styles.addIcon}>
        <Plus size={18} color={colors.onAccent} />
      </View>
      <AppText variant="subheading">{label}</AppText>
    </Touchable>
  );
};

/** The terms, pairs or loci of an aid, to add, edit, drag and remove. */
export const RowList = ({ editor, header }: { editor: AidEditor; header: ReactElement }) => {
  const { type, form } = editor;
  const [addedKey, setAddedKey] = useState<string>();
  const changeRows = (getRows: (rows: AidRow[]) => AidRow[]) =>
    editor.changeForm(({ rows }) => ({ rows: getRows(rows) }));
  const getIndex = (row: AidRow) => form.rows.findIndex(({ key }) => key === row.key);
  const getTitle = (row: AidRow) =>
    row.name.trim() || t(`memoryAid.types.${type}.nameLabel`, { number: getIndex(row) + 1 });

  const insertRow = (row: AidRow, index: number) =>
    changeRows(rows => {
      if (rows.length >= AID_LIMITS.rowCount) {
        showToast({ message: t('memoryAid.editor.rowLimit', { count: AID_LIMITS.rowCount }) });
        return rows;
      }
      return [...rows.slice(0, index), row, ...rows.slice(index)];
    });

  const addRow = () => {
    const row = createAidRow();
    setAddedKey(row.key);
    insertRow(row, form.rows.length);
  };

  const removeRow = (row: AidRow) => {
    changeRows(rows => rows.filter(({ key }) => key !== row.key));
    if (!isBlankRow(row)) {
      showToast({
        message: t('memoryAid.editor.removedRow', { name: getTitle(row) }),
        action: { label: t('common.undo'), onPress: () => insertRow(row, getIndex(row)) },
      });
    }
  };

  const changeRow = (key: string, changes: Partial<AidRow>) =>
    changeRows(rows => rows.map(row => (row.key === key ? { ...row, ...changes } : row)));

  return (
    <ReorderableList
      items={form.rows}
      initialRowCount={5}
      getId={row => row.key}
      getTitle={getTitle}
      onReorder={keys =>
        changeRows(rows => keys.flatMap(key => rows.filter(row => row.key === key)))
      }
      header={header}
      footer={<AddRowButton label={t(`memoryAid.types.${type}.addRow`)} onPress={addRow} />}
      renderRow={({ item: row, dragHandle }) => {
        const number = getIndex(row) + 1;
        return (
          <RouteStep marker={(type === 'mnemonic' && getInitial(row.name)) || String(number)}>
            <RowCard
              type={type}
              row={row}
              number={number}
              title={getTitle(row)}
              dragHandle={dragHandle}
              autoFocus={row.key === addedKey && isBlankRow(row)}
              onChange={changes => changeRow(row.key, changes)}
              onRemove={() => removeRow(row)}
            />
          </RouteStep>
        );
      }}
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  addIcon: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
