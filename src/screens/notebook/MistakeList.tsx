import Check from 'lucide-react-native/icons/check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layoutStyles } from '../../components/layoutStyles';
import { SegmentedControl } from '../../components/SegmentedControl';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import type { MistakeGroup } from './groupMistakes';
import { MistakeCard } from './MistakeCard';

const STATUSES = ['unresolved', 'resolved'] as const;

/** Enough cards to fill a phone; the list renders the rest as they come near. */
export const INITIAL_CARD_COUNT = 2;

interface MistakeListProps {
  groups: MistakeGroup[];
  /** Offered when `groups` is empty. */
  emptyAction: { label: string; onPress: () => void };
}

/** The mistakes, filtered by whether they are resolved. */
export const MistakeList = ({ groups, emptyAction }: MistakeListProps) => {
  const insets = useSafeAreaInsets();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('unresolved');
  const filterGroups = (name: typeof status) =>
    groups.filter(group => group.isResolved === (name === 'resolved'));
  const shownGroups = filterGroups(status);
  const otherStatus = status === 'resolved' ? 'unresolved' : 'resolved';

  if (groups.length === 0) {
    return (
      <EmptyState
        drawing="cards"
        icon={NotebookPen}
        title={t('notebook.emptyTitle')}
        message={t('practice.picker.noErrorsMessage')}
        bottomInset={insets.bottom}
      >
        <Button {...emptyAction} />
      </EmptyState>
    );
  }
  return (
    <>
      <View style={styles.filter}>
        <SegmentedControl
          label={t('notebook.statusFilter')}
          options={STATUSES.map(value => ({
            value,
            label: t(`notebook.statuses.${value}.label`, { count: filterGroups(value).length }),
          }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      {shownGroups.length === 0 ? (
        <EmptyState
          drawing="cards"
          icon={Check}
          title={t(`notebook.statuses.${status}.emptyTitle`)}
          message={t(`notebook.statuses.${status}.emptyMessage`)}
          bottomInset={insets.bottom}
        >
          <Button
            label={t(`notebook.statuses.${otherStatus}.show`)}
            onPress={() => setStatus(otherStatus)}
          />
        </EmptyState>
      ) : (
        <FlatList
          key={status}
          data={shownGroups}
          keyExtractor={group => group.itemId}
          renderItem={({ item }) => <MistakeCard group={item} />}
          initialNumToRender={INITIAL_CARD_COUNT}
          maxToRenderPerBatch={INITIAL_CARD_COUNT}
          windowSize={5}
          contentContainerStyle={[
            layoutStyles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
