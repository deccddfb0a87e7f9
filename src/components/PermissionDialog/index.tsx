import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';

import type { PermissionPrompt } from '../../hooks/usePermission';
import { t } from '../../i18n';
import { ConfirmDialog } from '../ConfirmDialog';

const ICONS = { camera: Camera, photos: Images, microphone: Mic };

const CONFIRM_LABEL_KEYS = {
  undetermined: 'common.continue',
  denied: 'common.openSettings',
  unavailable: 'common.done',
} as const;

/** Answers only once hidden, because iOS presents no picker while a modal is closing. */
const PromptDialog = ({ name, status, onAnswer }: PermissionPrompt) => {
  const [isAccepted, setIsAccepted] = useState<boolean | null>(null);
  return (
    <ConfirmDialog
      isVisible={isAccepted === null}
      icon={ICONS[name]}
      title={t(`permissions.${name}.${status}.title`)}
      message={t(`permissions.${name}.${status}.message`)}
      confirmLabel={t(CONFIRM_LABEL_KEYS[status])}
      cancelLabel={t('permissions.notNow')}
      onConfirm={() => setIsAccepted(true)}
      onClose={() => setIsAccepted(false)}
      onHidden={() => onAnswer(isAccepted === true)}
    />
  );
};

interface PermissionDialogProps {
  /** From `usePermission`. */
  prompt: PermissionPrompt | null;
}

export const PermissionDialog = ({ prompt }: PermissionDialogProps) =>
  prompt && <PromptDialog key={prompt.status} {...prompt} />;
