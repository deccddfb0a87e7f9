import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import type { Edit } from '../../domain/proofreading';
import type { Proofreader } from './useProofreader';

interface HistoryButtonsProps {
  proofreader: Proofreader;
  onChanged: (edit: Edit) => void;
}

export const HistoryButtons = ({ proofreader, onChanged }: HistoryButtonsProps) => {
  const { t } = useTranslation();
  const reportEdit = (edit: Edit | undefined) => edit && onChanged(edit);
  return (
    <>
      <IconButton
        icon={Undo2}
        label={t('common.undo')}
        disabled={!proofreader.canUndo}
        onPress={() => reportEdit(proofreader.undo())}
      />
      <IconButton
        icon={Redo2}
        label={t('pageReview.actions.redo')}
        disabled={!proofreader.canRedo}
        onPress={() => reportEdit(proofreader.redo())}
      />
    </>
  );
};
