import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ScheduledItem } from '../../store/practiceSelectors';

export const useStartReview = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (items: ScheduledItem[]) =>
    navigation.navigate('PracticeSession', {
      itemIds: items.map(({ item }) => item.id),
      title: t('tabs.Review'),
    });
};
