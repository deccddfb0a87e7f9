import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { t } from '../../i18n';
import { ConfirmDialog } from '../ConfirmDialog';

/** Asks before the screen is left while it has unsaved changes. */
export const DiscardGuard = ({ hasChanges }: { hasChanges: boolean }) => {
  const navigation = useNavigation();
  const [leave, setLeave] = useState<() => void>();
  const [isConfirmed, setIsConfirmed] = useState(false);
  usePreventRemove(hasChanges, ({ data }) =>
    setLeave(() => () => navigation.dispatch(data.action)),
  );

  return (
    <ConfirmDialog
      isVisible={leave !== undefined && !isConfirmed}
      onClose={() => setLeave(undefined)}
      isDestructive
      icon={Trash2}
      title={t('practice.editor.discardTitle')}
      message={t('practice.editor.discardMessage')}
      confirmLabel={t('practice.editor.discard')}
      cancelLabel={t('practice.editor.keepEditing')}
      onConfirm={() => setIsConfirmed(true)}
      onHidden={isConfirmed ? leave : undefined}
    />
  );
};
