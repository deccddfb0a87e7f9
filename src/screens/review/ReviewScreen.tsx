import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useTabBarInset } from '../../navigation/FloatingTabBar';

export const ReviewScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabBarInset = useTabBarInset();

  return (
    <Screen header={<TitleBar size="large" title={t('tabs.Review')} />}>
      <EmptyState
        drawing="cards"
        icon={Check}
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage')}
        bottomInset={tabBarInset}
      >
        <Button
          label={t('review.openLibrary')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
        />
      </EmptyState>
    </Screen>
  );
};
