import type { AppErrorCode, Schemas } from '../../services/api';

type Message = Schemas['TutorMessage'];

/**
 * `interrupted`: the stream was lost, and Retry resumes it. `failed`: the server ended the answer
 * with an error, and Retry asks again.
 */
export type TurnPhase =
  'streaming' | 'reconnecting' | 'interrupted' | 'stopped' | 'failed' | 'complete';

/** A turn whose final answer has not reached this device. */
export interface PendingTurn {
  request: Schemas['TutorTurnRequest'];
  text: string;
  phase: Exclude<TurnPhase, 'failed' | 'complete'>;
  engine?: Schemas['StudyEngine'];
  errorCode?: AppErrorCode;
}

/** A question and its answer, as the conversation shows them. */
export interface Turn extends Partial<Pick<Message, 'searchedPageCount' | 'uncheckedPageCount'>> {
  id: string;
  question: string;
  text: string;
  citations: Message['citations'];
  phase: TurnPhase;
  engine?: Schemas['StudyEngine'];
  errorCode?: AppErrorCode;
  replacedTurnId?: string;
}

export const isActivePhase = (phase: TurnPhase | undefined): boolean =>
  phase === 'streaming' || phase === 'reconnecting';

const getStoredPhase = (answer: Message): TurnPhase => {
  if (answer.isGenerating) {
    return 'interrupted';
  }
  if (answer.failureCode) {
    return 'failed';
  }
  return answer.status === 'complete' ? 'complete' : 'stopped';
};

const listStoredTurns = (messages: readonly Message[]): Turn[] => {
  const questions = new Map(
    messages.filter(({ role }) => role === 'user').map(({ turnId, text }) => [turnId, text]),
  );
  return messages
    .filter(({ role, turnId }) => role === 'assistant' && questions.has(turnId))
    .sort((first, second) => first.turnIndex - second.turnIndex)
    .map(answer => ({
      ...answer,
      question: questions.get(answer.turnId) ?? '',
      phase: getStoredPhase(answer),
      errorCode: answer.failureCode,
    }));
};

/** Lists a session's turns, oldest first, without those that a regenerated turn replaces. */
export const listTurns = (messages: readonly Message[], pendingTurn?: PendingTurn): Turn[] => {
  const turns = listStoredTurns(messages).filter(turn => turn.id !== pendingTurn?.request.turnId);
  if (pendingTurn) {
    const { request, ...progress } = pendingTurn;
    const { turnId, question, replacedTurnId } = request;
    turns.push({ id: turnId, question, replacedTurnId, citations: [], ...progress });
  }
  const replacedIds = new Set(
    turns.filter(turn => turn.text || isActivePhase(turn.phase)).map(turn => turn.replacedTurnId),
  );
  return turns.filter(turn => !replacedIds.has(turn.id));
};
