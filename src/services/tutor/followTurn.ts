import type { PendingTurn } from '../../domain/tutor/turns';
import type { RecordStore } from '../../store/records';
import { getErrorCode, type ApiConnection, type AppErrorCode, type Schemas } from '../api';
import type { SyncEngine } from '../sync';
import { streamTurn } from './streamTurn';

const RETRY_DELAYS_MS = [2000, 4000, 8000];
const DROP_CODES: AppErrorCode[] = ['network_unavailable', 'timeout', 'service_unavailable'];

export interface TurnDependencies {
  connection: ApiConnection;
  records: RecordStore;
  sync: SyncEngine;
}

/**
 * Streams a turn from the end of its text, and reconnects after a drop. The final answer goes to
 * the record store, and each state before it to `onChange`. Returns a function that cancels it.
 */
export const followTurn = (
  { connection, records, sync }: TurnDependencies,
  initialTurn: PendingTurn,
  onChange: (turn: PendingTurn) => void,
): (() => void) => {
  let turn = initialTurn;
  let retryCount = 0;
  let isCancelled = false;
  let closeStream: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const updateTurn = (changes: Partial<PendingTurn>) => {
    turn = { ...turn, ...changes };
    onChange(turn);
  };

  const handleEvent = (event: Schemas['TutorEvent']) => {
    const { session, question, engine, text, offset, answer } = event;
    if (session && question) {
      updateTurn({ phase: 'streaming', engine });
      records.receiveRecords('tutorSessions', [session]);
      records.receiveRecords('tutorMessages', [question]);
    } else if (text !== undefined) {
      // Only new text earns more retries, so a server that accepts and then drops cannot loop.
      retryCount = 0;
      updateTurn({ text: turn.text.slice(0, offset) + text });
    } else if (answer) {
      records.receiveRecords('tutorMessages', [answer]);
    }
  };

  const handleError = (error: unknown) => {
    const errorCode = getErrorCode(error);
    const retryDelayMs = RETRY_DELAYS_MS[retryCount];
    if (retryDelayMs !== undefined && DROP_CODES.includes(errorCode)) {
      retryCount += 1;
      retryTimer = setTimeout(openStream, retryDelayMs);
      updateTurn({ phase: 'reconnecting' });
    } else {
      updateTurn({ phase: 'interrupted', errorCode });
    }
  };

  const openStream = () =>
    sync.waitForOutbox().then(
      () => {
        if (!isCancelled) {
          const request = { ...turn.request, offset: turn.text.length };
          closeStream = streamTurn(connection, request, {
            onEvent: handleEvent,
            onError: handleError,
          });
        }
      },
      (error: unknown) => !isCancelled && handleError(error),
    );

  updateTurn({ phase: 'streaming', errorCode: undefined });
  void openStream();
  return () => {
    isCancelled = true;
    clearTimeout(retryTimer);
    closeStream?.();
  };
};
