import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Square from 'lucide-react-native/icons/square';
import { Keyboard, TextInput, View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { useUserServices } from '../../services/appServices';
import { createThemedStyles, fonts, spacing, useTheme } from '../../theme';
import { useConversation } from './useConversation';

const MAX_QUESTION_LENGTH = 10_000;
const CONTROL_SIZE = 48;
const LINE_HEIGHT = 22;
const MAX_VISIBLE_LINE_COUNT = 5;
const INPUT_PADDING = (CONTROL_SIZE - LINE_HEIGHT) / 2;

interface ComposerProps {
  chapterId: string;
  isFollowUp: boolean;
  isAnswering: boolean;
  /** Why no question can be sent, if that is so. */
  disabledReason?: string;
  onAsk: (question: string) => void;
  onOpenSessions: () => void;
}

export const Composer = ({
  chapterId,
  isFollowUp,
  isAnswering,
  disabledReason,
  onAsk,
  onOpenSessions,
}: ComposerProps) => {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const { tutor } = useUserServices();
  const draft = useConversation(chapterId, conversation => conversation.draft);

  const question = draft.trim();
  const isTooLong = question.length > MAX_QUESTION_LENGTH;
  const canSend = question !== '' && !isTooLong && !isAnswering && !disabledReason;
  const isButtonDisabled = !isAnswering && !canSend;
  const setDraft = (text: string) => tutor.updateConversation(chapterId, { draft: text });
  const sendQuestion = () => {
    if (canSend) {
      onAsk(question);
      setDraft('');
      Keyboard.dismiss();
    }
  };

  const message = isTooLong ? t('tutor.composer.tooLong') : disabledReason;
  const caption = message && (
    <AppText
      variant="caption"
      color={isTooLong ? 'error' : 'textSecondary'}
      align="center"
      role={isTooLong ? 'alert' : undefined}
      aria-live="polite"
    >
      {message}
    </AppText>
  );

  return (
    <ActionBar accessory={caption}>
      <View style={styles.row}>
        <IconButton
          icon={MessagesSquare}
          label={t('tutor.sessions.title')}
          onPress={onOpenSessions}
          style={styles.sessionsButton}
        />
        <TextInput
          aria-label={t('tutor.composer.label')}
          placeholder={t(`tutor.composer.${isFollowUp ? 'followUp' : 'first'}Placeholder`)}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          cursorColor={colors.text}
          multiline
          returnKeyType="send"
          submitBehavior="submit"
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={sendQuestion}
          style={[styles.input, !draft && styles.emptyInput]}
        />
        <IconButton
          icon={isAnswering ? Square : ArrowUp}
          iconSize={isAnswering ? 16 : 22}
          isIconSolid={isAnswering}
          label={t(isAnswering ? 'tutor.composer.stop' : 'tutor.composer.send')}
          color={isButtonDisabled ? 'textSecondary' : 'iconOnPrimary'}
          fill={isButtonDisabled ? 'borderMedium' : 'primary'}
          disabled={isButtonDisabled}
          onPress={isAnswering ? () => tutor.stopTurn(chapterId) : sendQuestion}
          style={styles.sendButton}
        />
      </View>
    </ActionBar>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  sessionsButton: { height: CONTROL_SIZE, marginLeft: -spacing.sm, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_SIZE,
    maxHeight: MAX_VISIBLE_LINE_COUNT * LINE_HEIGHT + 2 * INPUT_PADDING,
    paddingHorizontal: spacing.lg,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    borderRadius: CONTROL_SIZE / 2,
    backgroundColor: colors.surfaceSubtle,
    fontFamily: fonts.medium,
    fontSize: 16,
    lineHeight: LINE_HEIGHT,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  emptyInput: { maxHeight: CONTROL_SIZE },
  // Its colours show that it is disabled, as a primary button's do.
  sendButton: { width: CONTROL_SIZE, height: CONTROL_SIZE, opacity: 1 },
}));
