import Trash2 from 'lucide-react-native/icons/trash-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { TitleBar } from '../../../components/TitleBar';
import { t } from '../../../i18n';
import type { SignedInScreenProps } from '../../../navigation/routes';
import { ItemStep } from './ItemStep';
import { RoundSummary } from './RoundSummary';
import { useRounds, type Outcome } from './useRounds';

export const PracticeSessionScreen = ({
  navigation,
  route,
}: SignedInScreenProps<'PracticeSession'>) => {
  const { itemIds, mode, title = t('practice.title') } = route.params;
  const rounds = useRounds(itemIds);
  const { currentItemId } = rounds;

  if (currentItemId) {
    // The result of a session's only item is its summary.
    const finishItem = (outcome: Outcome) =>
      itemIds.length === 1 ? navigation.goBack() : rounds.finishItem(currentItemId, outcome);
    return (
      <ItemStep
        key={currentItemId}
        itemId={currentItemId}
        preferredInput={mode}
        title={title}
        index={rounds.itemIds.indexOf(currentItemId)}
        itemCount={rounds.itemIds.length}
        onFinish={finishItem}
      />
    );
  }

  const needsConnection = rounds.offlineItemCount > 0;
  return (
    <Screen header={<TitleBar title={title} />}>
      {rounds.itemIds.length > 0 ? (
        <RoundSummary rounds={rounds} onDone={navigation.goBack} />
      ) : (
        <EmptyState
          drawing="cards"
          icon={needsConnection ? WifiOff : Trash2}
          title={t(needsConnection ? 'common.needsConnection' : 'practice.session.emptyTitle')}
          message={t(`practice.session.${needsConnection ? 'offlineMessage' : 'emptyMessage'}`)}
        >
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
};
