import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { API_PORT } from './settings';

const LOOPBACK_HOST = '127.0.0.1';

/** A TCP proxy to the API that can stall a response and cut its sockets. */
export class StreamProxy {
  private readonly server = createServer(client => this.forward(client));
  private readonly sockets = new Set<Socket>();
  private stallPattern?: RegExp;
  private isCut = false;

  /** Returns the proxy's URL. */
  async start(): Promise<string> {
    await once(this.server.listen(0, LOOPBACK_HOST), 'listening');
    return `http://${LOOPBACK_HOST}:${(this.server.address() as AddressInfo).port}`;
  }

  /** Withholds everything that a connection receives after the first match of `pattern`. */
  stallAfter(pattern: RegExp): void {
    this.stallPattern = pattern;
  }

  /** Resets the open connections, and each new one until `restore`. */
  cut(): void {
    this.isCut = true;
    this.sockets.forEach(socket => socket.resetAndDestroy());
  }

  restore(): void {
    this.isCut = false;
    this.stallPattern = undefined;
  }

  stop(): void {
    this.cut();
    this.server.close();
  }

  private forward(client: Socket): void {
    if (this.isCut) {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(Number(API_PORT), LOOPBACK_HOST);
    this.sockets.add(client);
    const closeBoth = () => {
      this.sockets.delete(client);
      client.destroy();
      upstream.destroy();
    };
    [client, upstream].forEach(socket => socket.on('error', closeBoth).on('close', closeBoth));
    client.pipe(upstream);

    let received = '';
    upstream.setEncoding('latin1').on('data', (data: string) => {
      const start = received.length;
      received += data;
      const match = this.stallPattern?.exec(received);
      const end = match ? match.index + match[0].length : received.length;
      client.write(received.slice(start, Math.max(start, end)), 'latin1');
    });
  }
}
