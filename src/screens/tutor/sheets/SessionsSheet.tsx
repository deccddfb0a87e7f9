import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/RowGroup';
import { t } from '../../../i18n';
import { useUserServices } from '../../../services/appServices';
import { spacing } from '../../../theme';
import { useConversation } from '../useConversation';
import { useSavedSessions, type SavedSession } from '../useSavedSessions';

interface SessionListProps {
  chapterId: string;
  onOpen: (session: SavedSession['session']) => void;
}

const SessionList = ({ chapterId, onOpen }: SessionListProps) => {
  const { tutor } = useUserServices();
  const sessions = useSavedSessions(chapterId);
  const openSessionId = useConversation(chapterId, conversation => conversation.sessionId);
  const [deletion, setDeletion] = useState({ sessionId: '', count: 0, isVisible: false });
  const closeDialog = () => setDeletion({ ...deletion, isVisible: false });

  return (
    <View style={styles.list}>
      {sessions.length === 0 && (
        <AppText variant="paragraph" color="textSecondary">
          {t('tutor.sessions.empty')}
        </AppText>
      )}
      {sessions.map(({ session, summary, questionCount }) => (
        <View key={session.id} style={styles.session}>
          <View style={styles.row}>
            <Row
              label={session.title}
              description={summary}
              trailing={
                session.id === openSessionId && (
                  <Pill label={t('tutor.sessions.open')} tone="highlight" style={styles.pill} />
                )
              }
              onPress={() => onOpen(session)}
            />
          </View>
          <IconButton
            icon={Trash2}
            iconSize={20}
            color="textSecondary"
            label={t('tutor.sessions.delete', { title: session.title })}
            onPress={() =>
              setDeletion({ sessionId: session.id, count: questionCount, isVisible: true })
            }
          />
        </View>
      ))}
      <ConfirmDialog
        isDestructive
        icon={Trash2}
        title={t('tutor.sessions.deleteTitle')}
        message={t('tutor.sessions.deleteMessage', { count: deletion.count })}
        confirmLabel={t('common.delete')}
        isVisible={deletion.isVisible}
        onConfirm={() => {
          tutor.deleteSession(deletion.sessionId);
          closeDialog();
        }}
        onClose={closeDialog}
      />
    </View>
  );
};

interface SessionsSheetProps {
  chapterId: string;
  isVisible: boolean;
  onClose: () => void;
}

export const SessionsSheet = ({ chapterId, isVisible, onClose }: SessionsSheetProps) => {
  const { tutor } = useUserServices();
  const openSession = (session?: SavedSession['session']) => {
    tutor.openSession(chapterId, session);
    onClose();
  };
  return (
    <BottomSheet
      title={t('tutor.sessions.title')}
      footer={<Button label={t('tutor.sessions.new')} icon={Plus} onPress={() => openSession()} />}
      isVisible={isVisible}
      onClose={onClose}
    >
      <SessionList chapterId={chapterId} onOpen={openSession} />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  session: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  row: { flex: 1 },
  pill: { alignSelf: 'center' },
});
