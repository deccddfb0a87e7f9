import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '../../../components/ActionBar';
import { ActionMenu } from '../../../components/ActionMenu';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { layoutStyles } from '../../../components/layoutStyles';
import type { AidType } from '../../../domain/memoryAid/aidText';
import { useChildRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { AID_TYPE_ICONS, AID_TYPES } from '../aidTypes';
import { AidCard } from './AidCard';

const FirstAidChoices = ({ onChoose }: { onChoose: (type: AidType) => void }) => {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <ScrollView contentContainerStyle={[layoutStyles.content, { paddingBottom }]}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="heading">
          {t('memoryAid.list.emptyTitle')}
        </AppText>
        <AppText variant="paragraph" color="textSecondary">
          {t('memoryAid.list.emptyMessage')}
        </AppText>
      </View>
      {AID_TYPES.map(type => (
        <Card key={type} onPress={() => onChoose(type)} style={layoutStyles.row}>
          <IconTile {...AID_TYPE_ICONS[type]} size={52} />
          <View style={layoutStyles.texts}>
            <AppText variant="subheading">{t(`memoryAid.types.${type}.name`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`memoryAid.types.${type}.description`)}
            </AppText>
            <AppText variant="excerpt">{t(`memoryAid.types.${type}.example`)}</AppText>
          </View>
        </Card>
      ))}
    </ScrollView>
  );
};

export const MemoryAidsTab = ({ chapterId }: { chapterId: string }) => {
  const navigation = useNavigation();
  const aids = [...useChildRecords('memoryAids', chapterId)].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  const [isChoosingType, setIsChoosingType] = useState(false);
  const createAid = (type: AidType) => navigation.navigate('MemoryAidEditor', { chapterId, type });

  if (aids.length === 0) {
    return <FirstAidChoices onChoose={createAid} />;
  }
  return (
    <>
      <FlatList
        data={aids}
        keyExtractor={aid => aid.id}
        renderItem={({ item }) => <AidCard aidId={item.id} />}
        contentContainerStyle={layoutStyles.content}
      />
      <ActionBar>
        <Button
          label={t('memoryAid.list.create')}
          icon={Plus}
          onPress={() => setIsChoosingType(true)}
          style={layoutStyles.fill}
        />
      </ActionBar>
      <ActionMenu
        isVisible={isChoosingType}
        onClose={() => setIsChoosingType(false)}
        title={t('memoryAid.list.create')}
        actions={AID_TYPES.map(type => ({
          label: t(`memoryAid.types.${type}.name`),
          description: t(`memoryAid.types.${type}.description`),
          icon: AID_TYPE_ICONS[type].icon,
          onPress: () => createAid(type),
        }))}
      />
    </>
  );
};

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
