import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { countDaysBetween, formatLocalDate } from '../../domain/review/localDate';
import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { useTabBarInset } from '../../navigation/FloatingTabBar';
import type { DueItems } from '../../store/dueItems';

export const NothingDue = ({ next }: Pick<DueItems, 'next'>) => {
  const navigation = useNavigation();
  const today = useLocalTime().localDate;

  const describeNextReview = ({ date, itemCount: count }: NonNullable<DueItems['next']>) =>
    countDaysBetween(today, date) === 1
      ? t('review.nextTomorrow', { count })
      : t('review.nextOnDate', { count, date: formatLocalDate(date, 'dddd D MMMM') });

  return (
    <EmptyState
      drawing="cards"
      icon={Check}
      title={t('review.emptyTitle')}
      message={next ? describeNextReview(next) : t('review.emptyMessage')}
      bottomInset={useTabBarInset()}
    >
      <Button
        label={t('review.openLibrary')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
      />
    </EmptyState>
  );
};
