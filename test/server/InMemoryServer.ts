import { onlineManager } from '@tanstack/react-query';
import moment from 'moment';
import { v4 as createUuid } from 'uuid';
import { getLocalTime } from '../../src/domain/review/localDate';
import type { Schemas } from '../../src/services/api';
import type { PageReading } from './createExtraction';
import { createStreamingRequestClass } from './createStreamingRequestClass';
import { createAccountRoutes } from './routes/createAccountRoutes';
import { createLibraryRoutes } from './routes/createLibraryRoutes';
import { createMemoryAidRoutes, type AidEngine } from './routes/createMemoryAidRoutes';
import { createPageRoutes } from './routes/createPageRoutes';
import { createPdfRoutes, type PdfContents } from './routes/createPdfRoutes';
import { createPracticeRoutes, type Grade } from './routes/createPracticeRoutes';
import { createRecognition, createRecognitionRoutes } from './routes/createRecognitionRoutes';
import { matchRoute, RouteError, type Routes } from './routing';
import { ServerPages } from './ServerPages';
import { ServerRecords } from './ServerRecords';
import { ServerTutor } from './ServerTutor';

export const IN_MEMORY_API_URL = 'https://api.dogear.test';

type Fault = Schemas['ErrorCode'] | 'lostResponse';

const readBody = async (request: Request): Promise<unknown> => {
  if (request.headers.get('Content-Type')?.startsWith('multipart/')) {
    return Object.fromEntries((await request.formData()) as unknown as Iterable<[string, string]>);
  }
  const text = await request.text();
  return text ? JSON.parse(text) : undefined;
};

/** The API for one account, behind the global `fetch` and `WebSocket`. */
export class InMemoryServer {
  user: Schemas['User'] = {
    id: createUuid(),
    email: 'learner@example.com',
    displayName: 'learner',
    createdAt: new Date().toISOString(),
  };
  pdf: PdfContents = { pageCount: 3 };
  grade: Grade = { score: 90, feedback: 'You covered the key points.' };
  readonly recognition = createRecognition();
  readonly aidEngine: AidEngine = {
    suggestions: { terms: [], lists: [] },
    draft: { status: 'pending' },
  };
  readonly catalog: Schemas['CatalogEntry'][] = [];
  readonly records = new ServerRecords(() => this.notifySockets());
  readonly pages = new ServerPages(this.records);
  readonly tutor = new ServerTutor(this.records);
  /** Every request that arrived, oldest first. */
  readonly requests: { routeName: string; id: string; body: unknown }[] = [];
  readonly routes: Routes = {
    ...createAccountRoutes(() => this.createSession()),
    ...createLibraryRoutes(this.records, this.catalog),
    ...createMemoryAidRoutes(this.records, this.aidEngine),
    ...createPageRoutes(this.records, this.pages),
    ...createPdfRoutes(this.pages, () => this.pdf),
    ...createPracticeRoutes(this.records, () => this.grade),
    ...createRecognitionRoutes(this.recognition),
    ...this.tutor.routes,
    'DELETE /account/data': () =>
      this.records.list('books').forEach(book => this.records.delete('books', book.id)),
    'GET /changes': ({ query }) => this.records.listChanges(Number(query.get('cursor'))),
  };
  private readonly faults = new Map<string, Fault[]>();
  private readonly socketListeners = new Set<() => void>();
  private isOffline = false;

  /** Replaces the global `fetch`, `WebSocket` and `XMLHttpRequest`. */
  constructor() {
    const { socketListeners } = this;
    class InMemorySocket {
      onmessage?: () => void;
      private readonly listener = () => this.onmessage?.();
      constructor() {
        socketListeners.add(this.listener);
      }
      close() {
        socketListeners.delete(this.listener);
      }
    }
    Object.assign(globalThis, {
      fetch: (input: RequestInfo, init?: RequestInit) =>
        this.handleRequest(new Request(input, init)),
      WebSocket: InMemorySocket,
      XMLHttpRequest: createStreamingRequestClass(this.tutor),
    });
    onlineManager.setOnline(true);
  }

  createSession(): Schemas['Session'] {
    return { token: createUuid(), user: this.user };
  }

  /** Also tells the app, as NetInfo would. */
  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    if (isOffline) {
      this.tutor.dropStreams();
    }
    onlineManager.setOnline(!isOffline);
  }

  /** Fails the next requests to a route such as `PUT /books/{id}`. `lostResponse` applies them. */
  failRequests(routeName: string, fault: Fault, requestCount = 1): void {
    this.faults.set(routeName, Array<Fault>(requestCount).fill(fault));
  }

  countRequests(routeName: string): number {
    return this.requests.filter(request => request.routeName === routeName).length;
  }

  addBook(title = 'Human Biology', fields: Partial<Schemas['Book']> = {}) {
    const createdAt = new Date().toISOString();
    return this.records.create('books', { id: createUuid(), title, createdAt, ...fields });
  }

  addChapter(title = 'Cell membranes', bookId = this.addBook().id) {
    const order = this.records.list('chapters').filter(chapter => chapter.bookId === bookId).length;
    return this.records.create('chapters', { id: createUuid(), bookId, title, order });
  }

  /** Adds a page that has been read, and needs review unless `fields` says otherwise. */
  addPage(chapterId: string, reading: PageReading, fields: Partial<Schemas['Page']> = {}) {
    const { id } = this.pages.createPendingPage(chapterId);
    this.pages.completeExtraction(id, reading);
    return this.records.update('pages', id, {
      wasApproved: fields.status === 'approved',
      ...fields,
    });
  }

  /** Adds an open question about the whole page, unless `fields` says otherwise. */
  addItem(page: Schemas['Page'], fields: Partial<Schemas['PracticeItem']> = {}) {
    return this.records.create('practiceItems', {
      id: createUuid(),
      chapterId: page.chapterId,
      mode: 'typing',
      prompt: 'What is osmosis?',
      sourcePageIds: [page.id],
      passageText: page.editedText,
      isSourceChanged: false,
      createdAt: new Date().toISOString(),
      ...fields,
    });
  }

  /** Adds a graded attempt. The app creates the error entry of a failed one when it syncs. */
  addAttempt(item: Schemas['PracticeItem'], fields: Partial<Schemas['Attempt']>, daysAgo = 0) {
    return this.records.create('attempts', {
      id: createUuid(),
      itemId: item.id,
      chapterId: item.chapterId,
      mode: item.mode,
      rawInput: 'An answer.',
      confirmedText: 'An answer.',
      gradedBy: 'built_in',
      ...this.grade,
      ...getLocalTime(moment().subtract(daysAgo, 'days').toDate()),
      ...fields,
    });
  }

  private notifySockets(): void {
    if (!this.isOffline) {
      this.socketListeners.forEach(listener => listener());
    }
  }

  private async handleRequest(request: Request): Promise<Response> {
    if (this.isOffline) {
      throw new TypeError('Network request failed');
    }
    const url = new URL(request.url);
    const { routeName, handler, id } = matchRoute(this.routes, request.method, url.pathname);
    const body = await readBody(request);
    this.requests.push({ routeName, id, body });
    const fault = this.faults.get(routeName)?.shift();
    if (fault && fault !== 'lostResponse') {
      return new RouteError(fault).toResponse();
    }
    try {
      const result = await handler({ id, query: url.searchParams, body: body as never });
      if (fault) {
        throw new TypeError('Network request failed');
      }
      if (result === undefined) {
        return new Response(null, { status: 204 });
      }
      return result instanceof Response ? result : new Response(JSON.stringify(result));
    } catch (error) {
      if (error instanceof RouteError) {
        return error.toResponse();
      }
      throw error;
    }
  }
}
