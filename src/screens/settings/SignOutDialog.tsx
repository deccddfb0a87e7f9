import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useRecordings } from '../../hooks/useRecordings';
import { useAppServices } from '../../services/appServices';
import { useImportDraft } from '../import/draft/useImportDraft';

interface SignOutDialogProps {
  isVisible: boolean;
  onClose: () => void;
  unsentCount: number;
}

/** Names everything that exists only on this device, since signing out deletes it. */
export const SignOutDialog = ({ unsentCount, ...modalProps }: SignOutDialogProps) => {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const photoCount = useImportDraft()?.state.getState().photos.length ?? 0;
  const recordingCount = useRecordings().length;
  const warnings = [
    unsentCount > 0 && t('settings.signOutUnsent', { count: unsentCount }),
    photoCount > 0 && t('settings.signOutPhotos', { count: photoCount }),
    recordingCount > 0 && t('settings.signOutRecordings', { count: recordingCount }),
  ].filter(Boolean);
  const hasWarnings = warnings.length > 0;

  return (
    <ConfirmDialog
      {...modalProps}
      isDestructive={hasWarnings}
      icon={hasWarnings ? TriangleAlert : LogOut}
      title={t('settings.signOutTitle')}
      message={hasWarnings ? warnings.join('\n\n') : t('settings.signOutMessage')}
      confirmLabel={t(hasWarnings ? 'settings.signOutAnyway' : 'settings.signOut')}
      onConfirm={() => session.signOut()}
    />
  );
};
