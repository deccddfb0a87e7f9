import { useRef } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '../../components/AppText';
import type { Turn } from '../../domain/tutor/turns';
import type { ChapterPage } from '../../store/chapterPages';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AnswerCard } from './answer/AnswerCard';
import type { TurnActions } from './answer/AnswerActions';

interface TurnListProps {
  turns: Turn[];
  pages: ChapterPage[];
  actions: TurnActions;
}

/** Keeps the last question at the top while its answer grows, until the learner scrolls. */
const useLastTurnScrolling = (lastTurnId: string | undefined) => {
  const scrollRef = useRef<ScrollView>(null);
  const lastTurnTop = useRef(0);
  const draggedTurnId = useRef<string>(undefined);
  const revealLastTurn = () => {
    if (draggedTurnId.current !== lastTurnId) {
      scrollRef.current?.scrollTo({ y: lastTurnTop.current - spacing.xs });
    }
  };
  return {
    scrollProps: {
      ref: scrollRef,
      onContentSizeChange: revealLastTurn,
      onScrollBeginDrag: () => (draggedTurnId.current = lastTurnId),
    },
    onLastTurnLayout: (event: LayoutChangeEvent) => {
      lastTurnTop.current = event.nativeEvent.layout.y;
      revealLastTurn();
    },
  };
};

export const TurnList = ({ turns, pages, actions }: TurnListProps) => {
  const styles = useStyles();
  const lastTurn = turns[turns.length - 1];
  const { scrollProps, onLastTurnLayout } = useLastTurnScrolling(lastTurn?.id);

  return (
    <ScrollView
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {turns.map(turn => (
        <View
          key={turn.id}
          onLayout={turn === lastTurn ? onLastTurnLayout : undefined}
          style={styles.turn}
        >
          <View style={styles.question}>
            <AppText selectable color="onPrimary">
              {turn.question}
            </AppText>
          </View>
          <AnswerCard turn={turn} pages={pages} actions={turn === lastTurn ? actions : undefined} />
        </View>
      ))}
    </ScrollView>
  );
};

const useStyles = createThemedStyles(colors => ({
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.xs },
  turn: { gap: spacing.md },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: 6,
    backgroundColor: colors.primary,
  },
}));
