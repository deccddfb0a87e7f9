import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import SquarePen from 'lucide-react-native/icons/square-pen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { TitleBar } from '../../../components/TitleBar';
import { useChapterPages } from '../../../hooks/useLibrary';
import { useChildRecords, useRecord, useRecordState } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import type { SignedInScreenProps } from '../../../navigation/routes';
import { useLeaveWhenDeleted } from '../../../navigation/useLeaveWhenDeleted';
import { isSourceChanged } from '../../../store/practiceSelectors';
import type { ItemSummary } from '../../../store/records';
import { spacing, useTheme } from '../../../theme';
import { PRACTICE_MODES } from '../modes';
import { ItemRow } from '../parts/ItemRow';
import { useApprovedPages } from '../parts/useApprovedPages';
import { getItemKindName } from './itemKinds';

const compareItems = (first: ItemSummary, second: ItemSummary) =>
  PRACTICE_MODES.indexOf(first.mode) - PRACTICE_MODES.indexOf(second.mode) ||
  Date.parse(first.createdAt) - Date.parse(second.createdAt);

const useItemSections = (chapterId: string, items: readonly ItemSummary[]) => {
  const pages = useChapterPages(chapterId);
  const sortedItems = [...items].sort(compareItems);
  const pageSections = pages.map(page => ({
    key: page.id,
    title: t('practice.page', { label: page.displayLabel }),
    data: sortedItems.filter(item => item.sourcePageIds[0] === page.id),
  }));
  const deletedSection = {
    key: 'deleted',
    title: t('practice.items.deletedPage'),
    data: sortedItems.filter(item => !pages.some(page => page.id === item.sourcePageIds[0])),
  };
  return [...pageSections, deletedSection].filter(section => section.data.length > 0);
};

const ItemCard = memo(({ item }: { item: ItemSummary }) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const hasChanged = useRecordState(({ tables }) => isSourceChanged(item, tables.pages));
  const openEditor = () =>
    navigation.navigate('PracticeItemEditor', { chapterId: item.chapterId, itemId: item.id });
  const footer = (
    <View style={layoutStyles.wrappingRow}>
      <AppText variant="caption" color="textSecondary">
        {getItemKindName(item.mode)}
      </AppText>
      {hasChanged && (
        <Pill tone="warning" icon={TriangleAlert} label={t('practice.sourceChanged')} />
      )}
    </View>
  );
  return (
    <Card onPress={openEditor} style={styles.card}>
      <ItemRow itemId={item.id} footer={footer}>
        <ChevronRight size={20} color={colors.textSecondary} />
      </ItemRow>
    </Card>
  );
});

export const PracticeItemsScreen = ({
  navigation,
  route,
}: SignedInScreenProps<'PracticeItems'>) => {
  const { chapterId } = route.params;
  const items = useChildRecords('practiceItems', chapterId);
  const sections = useItemSections(chapterId, items);
  const hasApprovedPage = useApprovedPages(chapterId).length > 0;
  const hasChangedItem = useRecordState(({ tables }) =>
    items.some(item => isSourceChanged(item, tables.pages)),
  );
  useLeaveWhenDeleted(!useRecord('chapters', chapterId));

  const subtitle = t('practice.items.count', { count: items.length });

  return (
    <Screen header={<TitleBar title={t('practice.items.title')} subtitle={subtitle} />}>
      {items.length > 0 ? (
        <SectionList
          sections={sections}
          windowSize={5}
          stickySectionHeadersEnabled={false}
          ListHeaderComponent={
            hasChangedItem ? (
              <Notice tone="warning" message={t('practice.items.sourceChangedNotice')} />
            ) : null
          }
          renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
          renderItem={({ item }) => <ItemCard item={item} />}
          contentContainerStyle={styles.list}
        />
      ) : (
        <EmptyState
          drawing="cards"
          icon={SquarePen}
          title={t('practice.picker.noItems')}
          message={t('practice.items.emptyMessage')}
        />
      )}
      <ActionBar>
        <Button
          label={t(hasApprovedPage ? 'practice.items.write' : 'practice.picker.needsApproval')}
          icon={Plus}
          disabled={!hasApprovedPage}
          onPress={() => navigation.navigate('PracticeItemEditor', { chapterId })}
          style={layoutStyles.fill}
        />
      </ActionBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  card: { marginBottom: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
