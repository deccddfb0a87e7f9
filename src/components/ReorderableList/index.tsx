import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { moveItem } from '../../domain/library/moveItem';
import { useFocusedFieldScrolling } from '../../hooks/useFocusedFieldScrolling';
import { t } from '../../i18n';
import { sizes, spacing, useTheme } from '../../theme';
import { GripVertical } from '../singlePathIcons';

export interface MoveAction {
  name: 'moveUp' | 'moveDown';
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

export interface ReorderableRow<Item> {
  item: Item;
  /** A spacer in a list of one. */
  dragHandle: ReactNode;
  /** The alternative to dragging, to be offered as buttons or in a menu. */
  moveActions: MoveAction[];
}

interface ReorderableListProps<Item> {
  items: Item[];
  getId: (item: Item) => string;
  getTitle: (item: Item) => string;
  renderRow: (row: ReorderableRow<Item>) => ReactNode;
  onReorder: (orderedIds: string[]) => void;
  /** Enough rows to fill a phone; the list renders the rest afterwards. */
  initialRowCount: number;
  header?: ReactElement;
  footer?: ReactElement;
}

/** Leaves the edge swipe that goes back to the navigator. */
const DRAG_ACTIVATION_DISTANCE = 8;

export const ReorderableList = <Item,>({
  items,
  getId,
  getTitle,
  renderRow,
  onReorder,
  initialRowCount,
  header,
  footer,
}: ReorderableListProps<Item>) => {
  const { colors } = useTheme();
  const listRef = useRef<FlatList<Item>>(null);
  const { viewportRef, recordScrollOffset } = useFocusedFieldScrolling(offset =>
    listRef.current?.scrollToOffset({ offset }),
  );
  const ids = items.map(getId);

  const getMoveActions = (index: number): MoveAction[] => {
    const moveTo = (toIndex: number) => () => onReorder(moveItem(ids, index, toIndex));
    const moveUp: MoveAction = {
      name: 'moveUp',
      label: t('common.moveUp'),
      icon: ArrowUp,
      onPress: moveTo(index - 1),
    };
    const moveDown: MoveAction = {
      name: 'moveDown',
      label: t('common.moveDown'),
      icon: ArrowDown,
      onPress: moveTo(index + 1),
    };
    return [...(index > 0 ? [moveUp] : []), ...(index < ids.length - 1 ? [moveDown] : [])];
  };

  return (
    <View ref={viewportRef} collapsable={false} style={styles.list}>
      <DraggableFlatList
        ref={listRef}
        onScrollOffsetChange={recordScrollOffset}
        data={items}
        extraData={ids.join()}
        initialNumToRender={initialRowCount}
        keyExtractor={getId}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        onDragEnd={({ data, from, to }) => {
          if (from !== to) {
            onReorder(data.map(getId));
          }
        }}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        containerStyle={styles.list}
        style={styles.list}
        contentContainerStyle={styles.content}
        renderItem={({ item, drag, isActive }) => {
          const moveActions = getMoveActions(ids.indexOf(getId(item)));
          const dragHandle =
            items.length === 1 ? (
              <View style={styles.handleSpacer} />
            ) : (
              <Pressable
                role="button"
                aria-label={t('common.reorder', { title: getTitle(item) })}
                accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
                onAccessibilityAction={event =>
                  moveActions
                    .find(action => action.name === event.nativeEvent.actionName)
                    ?.onPress()
                }
                onPressIn={drag}
                style={styles.handle}
              >
                <GripVertical size={20} color={colors.textSecondary} />
              </Pressable>
            );
          return (
            <View style={[styles.row, isActive && styles.draggedRow]}>
              {renderRow({ item, dragHandle, moveActions })}
            </View>
          );
        }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: spacing.lg },
  row: { paddingHorizontal: spacing.lg, paddingVertical: 5 },
  draggedRow: { transform: [{ scale: 1.03 }] },
  handleSpacer: { width: spacing.lg },
  handle: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
