import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonList } from '../../components/Skeleton';
import { isActivePhase, type Turn } from '../../domain/tutor/turns';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useChildRecords } from '../../hooks/useRecords';
import { t } from '../../i18n';
import { useUserServices } from '../../services/appServices';
import { Composer } from './Composer';
import { SessionsSheet } from './sheets/SessionsSheet';
import { StartView } from './StartView';
import { TurnList } from './TurnList';
import { TutorControls } from './TutorControls';
import { useTurns } from './useConversation';
import { useTutorPages } from './useTutorPages';

interface ApprovalNeededProps {
  chapterId: string;
  onOpenSessions: () => void;
}

const ApprovalNeeded = ({ chapterId, onOpenSessions }: ApprovalNeededProps) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasSessions = useChildRecords('tutorSessions', chapterId).length > 0;
  return (
    <EmptyState
      icon={Lock}
      title={t('tutor.needsApproval')}
      message={t('tutor.needsApprovalMessage')}
      bottomInset={insets.bottom}
    >
      <Button
        label={t('tutor.goToPages')}
        onPress={() => navigation.navigate('Chapter', { chapterId, tab: 'pages' })}
      />
      {hasSessions && (
        <Button label={t('tutor.sessions.title')} variant="plain" onPress={onOpenSessions} />
      )}
    </EmptyState>
  );
};

export const ExplainTab = ({ chapterId }: { chapterId: string }) => {
  const { tutor } = useUserServices();
  const isOnline = useIsOnline();
  const pages = useTutorPages(chapterId);
  const turns = useTurns(chapterId);
  const [isSessionsSheetVisible, setIsSessionsSheetVisible] = useState(false);

  const hasApprovedPage = pages.approved.length > 0;
  const isEmpty = turns?.length === 0;
  const connectionMessage = isOnline ? undefined : t('common.needsConnection');
  const disabledReason = hasApprovedPage ? connectionMessage : t('tutor.needsApproval');

  const openSessions = () => setIsSessionsSheetVisible(true);
  const askQuestion = (question: string) => tutor.askQuestion(chapterId, question, pages.chosenIds);
  const regenerateTurn = (turn: Turn) =>
    tutor.askQuestion(chapterId, turn.question, pages.chosenIds, turn.id);

  return (
    <>
      {isEmpty && !hasApprovedPage ? (
        <ApprovalNeeded chapterId={chapterId} onOpenSessions={openSessions} />
      ) : (
        <>
          {hasApprovedPage && <TutorControls chapterId={chapterId} pages={pages} />}
          {!turns && <SkeletonList />}
          {isEmpty && <StartView chapterId={chapterId} pages={pages} onAsk={askQuestion} />}
          {turns && !isEmpty && (
            <TurnList
              turns={turns}
              pages={pages.all}
              actions={{
                isDisabled: disabledReason !== undefined,
                onAsk: askQuestion,
                onRegenerate: regenerateTurn,
                onResume: turn => tutor.resumeTurn(chapterId, turn),
              }}
            />
          )}
          <Composer
            chapterId={chapterId}
            isFollowUp={!isEmpty}
            isAnswering={isActivePhase(turns?.[turns.length - 1]?.phase)}
            disabledReason={disabledReason}
            onAsk={askQuestion}
            onOpenSessions={openSessions}
          />
        </>
      )}
      <SessionsSheet
        chapterId={chapterId}
        isVisible={isSessionsSheetVisible}
        onClose={() => setIsSessionsSheetVisible(false)}
      />
    </>
  );
};
