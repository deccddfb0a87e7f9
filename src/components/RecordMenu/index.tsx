import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { t } from '../../i18n';
import { ActionMenu, type MenuAction } from '../ActionMenu';
import { ConfirmDialog } from '../ConfirmDialog';
import { TitleSheet } from '../TitleSheet';

interface RecordMenuProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  renaming: {
    label: string;
    fieldLabel: string;
    maxLength: number;
    onSubmit: (title: string) => void;
  };
  deletion: { label: string; message: string; onConfirm: () => void };
  /** Listed between renaming and deletion. */
  extraActions?: MenuAction[];
}

/** The menu of a titled record, with the sheet that renames it and the dialog that deletes it. */
export const RecordMenu = ({
  isVisible,
  onClose,
  title,
  renaming,
  deletion,
  extraActions = [],
}: RecordMenuProps) => {
  const [step, setStep] = useState<'renaming' | 'confirming' | 'confirmed' | null>(null);

  return (
    <>
      <ActionMenu
        isVisible={isVisible}
        onClose={onClose}
        title={title}
        actions={[
          { label: renaming.label, icon: Pencil, onPress: () => setStep('renaming') },
          ...extraActions,
          {
            label: deletion.label,
            icon: Trash2,
            isDestructive: true,
            onPress: () => setStep('confirming'),
          },
        ]}
      />
      <TitleSheet
        isVisible={step === 'renaming'}
        onClose={() => setStep(null)}
        title={renaming.label}
        label={renaming.fieldLabel}
        initialValue={title}
        maxLength={renaming.maxLength}
        submitLabel={t('common.save')}
        onSubmit={renaming.onSubmit}
      />
      <ConfirmDialog
        isVisible={step === 'confirming'}
        onClose={() => setStep(null)}
        isDestructive
        icon={Trash2}
        title={t('common.deleteTitle', { title })}
        message={deletion.message}
        confirmLabel={t('common.delete')}
        onConfirm={() => setStep('confirmed')}
        // Deleting the record unmounts this dialog, so it waits for the exit animation.
        onHidden={step === 'confirmed' ? deletion.onConfirm : undefined}
      />
    </>
  );
};
