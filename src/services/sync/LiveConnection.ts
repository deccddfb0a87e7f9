import { RetryTimer } from '../RetryTimer';

interface LiveConnectionOptions {
  apiUrl: string;
  token: string;
  onChange: () => void;
}

/** The WebSocket on which the server says that the change feed has more. */
export class LiveConnection {
  private readonly options: LiveConnectionOptions;
  private readonly retryTimer = new RetryTimer(() => this.retryConnection());
  private socket?: WebSocket;

  constructor(options: LiveConnectionOptions) {
    this.options = options;
  }

  /** Replaces the current socket, which a change of network can leave open but dead. */
  connect(): void {
    this.disconnect();
    this.openSocket();
  }

  disconnect(): void {
    const { socket } = this;
    this.socket = undefined;
    this.retryTimer.reset();
    socket?.close();
  }

  /** Also pulls, so that changes still arrive on a network that blocks WebSockets. */
  private retryConnection(): void {
    this.options.onChange();
    this.openSocket();
  }

  private openSocket(): void {
    const { apiUrl, token, onChange } = this.options;
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = () => {
      this.retryTimer.reset();
      onChange();
    };
    socket.onclose = () => {
      if (this.socket === socket) {
        this.retryTimer.scheduleRetry();
      }
    };
  }
}
