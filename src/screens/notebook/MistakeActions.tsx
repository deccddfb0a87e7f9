import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { showToast } from '../../components/Toast';
import { useRecordState } from '../../hooks/useRecords';
import { t } from '../../i18n';
import { useUserServices } from '../../services/appServices';
import { isSourceChanged } from '../../store/practiceSelectors';
import { spacing } from '../../theme';
import type { MistakeGroup } from './groupMistakes';

interface MistakeActionsProps {
  group: MistakeGroup;
  size?: 'regular' | 'compact';
}

/** Two buttons for a row. */
export const MistakeActions = ({ group: { itemId, isResolved }, size }: MistakeActionsProps) => {
  const navigation = useNavigation();
  const { practice } = useUserServices();
  const canPractise = useRecordState(({ tables }) => {
    const item = tables.practiceItems.get(itemId);
    return item !== undefined && !isSourceChanged(item, tables.pages);
  });

  const toggleResolved = () => {
    practice.setItemResolved(itemId, !isResolved);
    showToast({
      message: t(isResolved ? 'notebook.reopened' : 'notebook.resolved'),
      action: {
        label: t('common.undo'),
        onPress: () => practice.setItemResolved(itemId, isResolved),
      },
    });
  };

  return (
    <>
      <Button
        variant="secondary"
        size={size}
        label={t(isResolved ? 'notebook.reopen' : 'practice.result.markResolved')}
        onPress={toggleResolved}
        style={styles.button}
      />
      <Button
        size={size}
        label={t(canPractise ? 'notebook.practiseAgain' : 'practice.sourceChanged')}
        disabled={!canPractise}
        onPress={() => navigation.navigate('PracticeSession', { itemIds: [itemId] })}
        style={styles.button}
      />
    </>
  );
};

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: spacing.xs } });
