import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Row, RowGroup } from '../../components/RowGroup';
import { showToast } from '../../components/Toast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRecords } from '../../hooks/useRecords';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useAppServices } from '../../services/appServices';
import { useTheme } from '../../theme';

const ICONS = { data: Trash2, account: UserX };

/** Names the library with its non-zero counts, such as "your whole library (1 book, 3 pages)". */
const useLibraryDescription = (): string => {
  const counts = (
    [
      ['settings.bookCount', useRecords('books').size],
      ['settings.pageCount', useRecords('pages').size],
      ['settings.attemptCount', useRecords('attempts').size],
    ] as const
  )
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, { count }))
    .join(', ');
  return counts ? t('settings.libraryWithCounts', { counts }) : t('settings.library');
};

const DeletionRow = ({ scope }: { scope: keyof typeof ICONS }) => {
  const { colors } = useTheme();
  const { session } = useAppServices();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const library = useLibraryDescription();
  const deletion = useMutation({
    mutationFn: () => (scope === 'data' ? session.deleteAllData() : session.deleteAccount()),
    onSuccess: () => showToast({ message: t(`settings.deletion.${scope}.done`) }),
  });

  const describeDeletion = () => {
    if (!isOnline) {
      return t('common.needsConnection');
    }
    return deletion.error
      ? getErrorMessage(deletion.error)
      : t(`settings.deletion.${scope}.detail`);
  };

  return (
    <>
      <Row
        isDestructive
        icon={ICONS[scope]}
        label={t(`settings.deletion.${scope}.label`)}
        description={describeDeletion()}
        disabled={!isOnline || deletion.isPending}
        trailing={
          deletion.isPending ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.error} />
          ) : undefined
        }
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={ICONS[scope]}
        title={t(`settings.deletion.${scope}.title`)}
        message={t(`settings.deletion.${scope}.message`, { library })}
        confirmLabel={t(`settings.deletion.${scope}.confirm`)}
        onConfirm={() => {
          setIsConfirming(false);
          deletion.mutate();
        }}
      />
    </>
  );
};

export const DeletionSection = () => (
  <RowGroup title={t('settings.yourData')}>
    <DeletionRow scope="data" />
    <DeletionRow scope="account" />
  </RowGroup>
);
