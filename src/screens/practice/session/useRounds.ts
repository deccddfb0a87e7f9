import { useState } from 'react';

import { MAX_ROUND_SIZE } from '../../../domain/practice/practiceRules';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRecords } from '../../../hooks/useRecords';
import { listAvailableInputs } from '../inputs/answerInputs';

/** What became of an item that the learner has moved past. */
export type Outcome = { kind: 'answered'; attemptId: string } | { kind: 'skipped' | 'deferred' };

interface Round {
  itemIds: string[];
  outcomes: ReadonlyMap<string, Outcome>;
  /** The session's items that no round has taken yet. */
  waitingIds: string[];
}

/** Splits a session into rounds. An item that needs the server waits while the device is offline. */
export const useRounds = (sessionItemIds: string[]) => {
  const items = useRecords('practiceItems');
  const isOnline = useIsOnline();

  const canAnswerItem = (itemId: string, hasConnection = isOnline) => {
    const item = items.get(itemId);
    return item !== undefined && listAvailableInputs(item.mode, hasConnection).length > 0;
  };
  const createRound = (candidateIds: string[]): Round => {
    const itemIds = candidateIds.filter(id => canAnswerItem(id)).slice(0, MAX_ROUND_SIZE);
    const waitingIds = candidateIds.filter(id => !itemIds.includes(id));
    return { itemIds, waitingIds, outcomes: new Map() };
  };

  const [round, setRound] = useState(() => createRound([...new Set(sessionItemIds)]));
  const itemIds = round.itemIds.filter(id => items.has(id));
  const hasNextRound = round.waitingIds.some(id => canAnswerItem(id));
  const startNextRound = () => setRound(createRound(round.waitingIds));
  if (itemIds.length === 0 && hasNextRound) {
    startNextRound();
  }

  return {
    itemIds,
    outcomes: round.outcomes,
    /** Absent once the round is over. */
    currentItemId: itemIds.find(id => !round.outcomes.has(id)),
    offlineItemCount: round.waitingIds.filter(id => canAnswerItem(id, true) && !canAnswerItem(id))
      .length,
    hasNextRound,
    startNextRound,
    repeatItems: (ids: string[]) => setRound({ ...round, itemIds: ids, outcomes: new Map() }),
    finishItem: (itemId: string, outcome: Outcome) =>
      setRound({ ...round, outcomes: new Map(round.outcomes).set(itemId, outcome) }),
  };
};

export type Rounds = ReturnType<typeof useRounds>;
