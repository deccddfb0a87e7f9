import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';

import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';

export interface HistoryButtonsProps {
  canUndo: boolean;
  canRedo: boolean;
  onUndo: () => void;
  onRedo: () => void;
}

export const HistoryButtons = memo(({ canUndo, canRedo, onUndo, onRedo }: HistoryButtonsProps) => (
  <>
    <IconButton icon={Undo2} label={t('common.undo')} disabled={!canUndo} onPress={onUndo} />
    <IconButton
      icon={Redo2}
      label={t('pageReview.actions.redo')}
      disabled={!canRedo}
      onPress={onRedo}
    />
  </>
));
