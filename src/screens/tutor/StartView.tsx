import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Row, RowGroup } from '../../components/RowGroup';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import { useUserServices } from '../../services/appServices';
import type { PageSelection } from '../../store/chapterPages';
import { spacing, useTheme } from '../../theme';
import { useSavedSessions } from './useSavedSessions';
import { useSuggestedQuestions } from './useSuggestedQuestions';

const RECENT_SESSION_COUNT = 3;
const SKELETON_ROW_WIDTHS = ['60%', '80%', '70%'] as const;

interface StartViewProps {
  chapterId: string;
  pages: PageSelection;
  onAsk: (question: string) => void;
}

const SuggestedQuestions = ({ chapterId, pages, onAsk }: StartViewProps) => {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { data: questions, error, refetch } = useSuggestedQuestions(chapterId, pages);

  if (questions) {
    return (
      <RowGroup title={t('tutor.start.suggestions')}>
        {questions.map(question => (
          <Row
            key={question}
            label={question}
            trailing={<ArrowUpRight size={18} color={colors.textSecondary} />}
            disabled={!isOnline}
            onPress={() => onAsk(question)}
          />
        ))}
      </RowGroup>
    );
  }
  if (!isOnline) {
    return null;
  }
  if (error) {
    const action = { label: t('common.retry'), onPress: refetch };
    return <Notice tone="error" message={t('tutor.start.suggestionsFailed')} action={action} />;
  }
  return (
    <SkeletonGroup>
      <RowGroup title={t('tutor.start.suggestions')}>
        {SKELETON_ROW_WIDTHS.map(width => (
          <Skeleton key={width} width={width} height={16} style={styles.skeletonRow} />
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
};

/** A session before its first question. */
export const StartView = (props: StartViewProps) => {
  const { tutor } = useUserServices();
  const recentSessions = useSavedSessions(props.chapterId).slice(0, RECENT_SESSION_COUNT);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.introduction}>
        <IconTile icon={MessageCircleQuestionMark} tone="highlight" size={56} />
        <AppText role="heading" variant="heading" align="center">
          {t('tutor.start.title')}
        </AppText>
        <AppText variant="paragraph" color="textSecondary" align="center">
          {t('tutor.start.message')}
        </AppText>
      </View>
      <SuggestedQuestions {...props} />
      {recentSessions.length > 0 && (
        <RowGroup title={t('tutor.start.recent')}>
          {recentSessions.map(({ session, summary }) => (
            <Row
              key={session.id}
              label={session.title}
              description={summary}
              onPress={() => tutor.openSession(props.chapterId, session)}
            />
          ))}
        </RowGroup>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg },
  skeletonRow: { marginVertical: 20 },
  introduction: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
