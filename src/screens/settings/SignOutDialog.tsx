import { useQuery } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { AppText } from '../../components/AppText';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { t } from '../../i18n';
import { useAppServices, useUserServices } from '../../services/appServices';
import type { UserServices } from '../../services/userServices';

/** In display order. Memory aids and page text are saved as they are typed, so they are `changes`. */
const WORK_KINDS = [
  'changes',
  'photos',
  'pdfs',
  'typedAnswers',
  'sketches',
  'recordings',
  'questions',
] as const;

const countDrafts = async ({ importDraft, answerDrafts, recordings, tutor }: UserServices) => {
  const { photos, pdf } = importDraft.state.getState();
  return {
    photos: photos.length,
    pdfs: pdf ? 1 : 0,
    typedAnswers: await answerDrafts.countDrafts('answerDraft'),
    sketches: await answerDrafts.countDrafts('inkDraft'),
    recordings: recordings.state.getState().recordings.length,
    questions: tutor.countUnsentQuestions(),
  };
};

interface SignOutDialogProps {
  isVisible: boolean;
  onClose: () => void;
  unsentCount: number;
}

/** Names everything that exists only on this device, since signing out deletes it. */
export const SignOutDialog = ({ isVisible, onClose, unsentCount }: SignOutDialogProps) => {
  const { session } = useAppServices();
  const userServices = useUserServices();
  const draftCounts = useQuery({
    queryKey: ['draftCounts'],
    queryFn: () => countDrafts(userServices),
    gcTime: 0,
  });
  const counts = { changes: unsentCount, ...draftCounts.data };
  const lines = WORK_KINDS.flatMap(kind => {
    const count = counts[kind] ?? 0;
    return count > 0 ? t(`settings.signOutLosses.${kind}`, { count }) : [];
  });
  const hasLosses = lines.length > 0;

  return (
    <ConfirmDialog
      isVisible={isVisible && !draftCounts.isPending}
      onClose={onClose}
      isDestructive={hasLosses}
      icon={hasLosses ? TriangleAlert : LogOut}
      title={t('settings.signOutTitle')}
      message={t(hasLosses ? 'settings.signOutWarning' : 'settings.signOutMessage')}
      confirmLabel={t(hasLosses ? 'settings.signOutAnyway' : 'settings.signOut')}
      onConfirm={() => session.signOut()}
    >
      {lines.map(line => (
        <AppText key={line} variant="label" align="center">
          {line}
        </AppText>
      ))}
    </ConfirmDialog>
  );
};
