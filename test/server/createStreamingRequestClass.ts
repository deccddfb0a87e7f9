import type { ServerTutor } from './ServerTutor';
import { RouteError } from './routing';

const OK_STATUS = 200;

/**
 * Returns an `XMLHttpRequest` for the tutor's event stream. The request first goes through the
 * global `fetch`, so that it is recorded, and fails, like any other.
 */
export const createStreamingRequestClass = (tutor: ServerTutor) =>
  class StreamingRequest {
    static readonly LOADING = 3;
    static readonly DONE = 4;
    status = 0;
    readyState = 0;
    responseText = '';
    onreadystatechange?: () => void;
    onerror?: () => void;
    private url = '';

    open(_method: string, url: string) {
      this.url = url;
    }

    setRequestHeader() {}

    abort() {
      this.onreadystatechange = undefined;
      this.onerror = undefined;
    }

    async send(body: string) {
      const response = await fetch(this.url, { method: 'POST', body }).catch(() => undefined);
      if (!response) {
        this.onerror?.();
      } else if (!response.ok) {
        await this.receiveRefusal(response);
      } else {
        await this.receiveEvents(body);
      }
    }

    private async receiveEvents(body: string) {
      try {
        tutor.openStream(JSON.parse(body), {
          sendEvent: event =>
            this.receive(OK_STATUS, StreamingRequest.LOADING, `data: ${JSON.stringify(event)}\n\n`),
          drop: () => this.onerror?.(),
        });
      } catch (error) {
        if (!(error instanceof RouteError)) {
          throw error;
        }
        await this.receiveRefusal(error.toResponse());
      }
    }

    private async receiveRefusal(response: Response) {
      this.receive(response.status, StreamingRequest.DONE, await response.text());
    }

    private receive(status: number, readyState: number, text: string) {
      Object.assign(this, { status, readyState, responseText: this.responseText + text });
      this.onreadystatechange?.();
    }
  };
