import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { listTurns, type Turn } from '../../domain/tutor/turns';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useChildRecords, useRecordDetails } from '../../hooks/useRecords';
import { useUserServices } from '../../services/appServices';
import { NEW_CONVERSATION, type Conversation } from '../../services/tutor';

export const useConversation = <Value>(
  chapterId: string,
  select: (conversation: Conversation) => Value,
): Value =>
  useStore(useUserServices().tutor.state, state => select(state[chapterId] ?? NEW_CONVERSATION));

/** The open session's turns, or `undefined` while their text loads from the device. */
export const useTurns = (chapterId: string): Turn[] | undefined => {
  const { tutor } = useUserServices();
  const isOnline = useIsOnline();
  const sessionId = useConversation(chapterId, conversation => conversation.sessionId ?? '');
  const pendingTurn = useConversation(chapterId, conversation => conversation.pendingTurn);
  const summaries = useChildRecords('tutorMessages', sessionId);
  const messageIds = useMemo(() => summaries.map(({ id }) => id), [summaries]);
  const details = useRecordDetails('tutorMessages', messageIds);

  const turns = useMemo(() => {
    const messages = summaries.flatMap(summary => {
      const detail = details.get(summary.id);
      return detail ? [{ ...summary, ...detail }] : [];
    });
    const isLoading = summaries.length > 0 && messages.length === 0 && !pendingTurn;
    return isLoading ? undefined : listTurns(messages, pendingTurn);
  }, [summaries, details, pendingTurn]);

  // An answer that the server is still writing, for example after a restart, continues by itself.
  const lastTurn = turns?.[turns.length - 1];
  const abandonedTurn = lastTurn?.phase === 'interrupted' && !lastTurn.errorCode && lastTurn;
  useEffect(() => {
    if (abandonedTurn && isOnline) {
      tutor.resumeTurn(chapterId, abandonedTurn);
    }
  }, [tutor, chapterId, abandonedTurn, isOnline]);

  return turns;
};
