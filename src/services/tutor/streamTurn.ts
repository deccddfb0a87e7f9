import EventSource from 'react-native-sse';
import { ApiError, createResponseError, type ApiConnection, type Schemas } from '../api';

/** The server sends a ping every 5 s. The library reports nothing when a stream ends early. */
const IDLE_TIMEOUT_MS = 15_000;
const XHR_DONE_STATE = 4;
const MIN_ERROR_STATUS = 400;

interface StreamListener {
  onEvent: (event: Schemas['TutorEvent']) => void;
  onError: (error: ApiError) => void;
}

/**
 * Opens one connection to `POST /tutor/turn` and returns a function that closes it. The stream
 * closes itself after the `done` event or one error.
 */
export const streamTurn = (
  connection: ApiConnection,
  request: Schemas['TutorTurnRequest'],
  { onEvent, onError }: StreamListener,
): (() => void) => {
  const source = new EventSource(`${connection.apiUrl}/tutor/turn`, {
    method: 'POST',
    headers: { ...connection.headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(request),
    lineEndingCharacter: '\n',
    timeoutBeforeConnection: 0,
    // Any other value makes the library repeat the POST.
    pollingInterval: 0,
  });
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  const closeStream = () => {
    clearTimeout(idleTimer);
    source.removeAllEventListeners();
    source.close();
  };
  const failStream = (error: ApiError) => {
    closeStream();
    onError(error);
  };
  const restartIdleTimer = () => {
    clearTimeout(idleTimer);
    const message = `stream turnId=${request.turnId}: no event in ${IDLE_TIMEOUT_MS} ms`;
    idleTimer = setTimeout(() => failStream(new ApiError('timeout', message)), IDLE_TIMEOUT_MS);
  };

  source.addEventListener('message', ({ data }) => {
    const event: Schemas['TutorEvent'] = JSON.parse(data ?? '');
    if (event.type === 'done') {
      closeStream();
    } else {
      restartIdleTimer();
    }
    onEvent(event);
  });
  source.addEventListener('error', event => {
    if (event.type !== 'error' || event.xhrStatus < MIN_ERROR_STATUS) {
      failStream(new ApiError('network_unavailable', `stream turnId=${request.turnId}: dropped`));
    } else if (event.xhrState === XHR_DONE_STATE) {
      const error = createResponseError(event.xhrStatus, event.message);
      connection.onResponseError?.(error);
      failStream(error);
    }
  });
  restartIdleTimer();
  return closeStream;
};
