import { useNavigation } from '@react-navigation/native';

import { t } from '../../i18n';
import type { ScheduledItem } from '../../store/practiceSelectors';

export const useStartReview = () => {
  const navigation = useNavigation();
  return (items: ScheduledItem[]) =>
    navigation.navigate('PracticeSession', {
      itemIds: items.map(({ item }) => item.id),
      title: t('tabs.Review'),
    });
};
