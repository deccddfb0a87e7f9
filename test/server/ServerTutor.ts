import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../../src/services/api';
import { RouteError, type Routes } from './routing';
import type { ServerRecords } from './ServerRecords';

type TurnRequest = Schemas['TutorTurnRequest'];

export interface TurnStream {
  sendEvent(event: Schemas['TutorEvent']): void;
  drop(): void;
}

/** Answers every question with the first chosen page's text, in two tokens, and cites it. */
export class ServerTutor {
  /** While set, a turn waits after its first token until `finishTurns`. */
  isPaused = false;
  /** Replaces fields of every later answer. */
  answerFields: Partial<Schemas['TutorMessage']> = {};
  readonly routes: Routes = {
    // `openStream` writes this route's body.
    'POST /tutor/turn': () => undefined,
    'POST /tutor/suggestions': () => ({ questions: ['Summarise this page'] }),
    'POST /tutor/turn/{id}/stop': ({ id }) =>
      this.endTurn(id, { text: this.turns.get(id)?.tokens[0] }),
    'DELETE /tutor/sessions/{id}': ({ id }) => this.records.delete('tutorSessions', id),
  };

  private readonly records: ServerRecords;
  private readonly turns = new Map<string, { tokens: string[]; page: Schemas['Page'] }>();
  private readonly streams = new Map<string, TurnStream>();

  constructor(records: ServerRecords) {
    this.records = records;
  }

  /** Serves `POST /tutor/turn`. */
  openStream(request: TurnRequest, stream: TurnStream): void {
    const { turnId, sessionId, offset = 0 } = request;
    const { tokens } = this.turns.get(turnId) ?? this.createTurn(request);
    const session = this.records.get('tutorSessions', sessionId);
    const question = this.listMessages(turnId).find(message => message.role === 'user');
    stream.sendEvent({ type: 'start', session, question, engine: 'built_in' });
    if (offset === 0) {
      stream.sendEvent({ type: 'token', text: tokens[0], offset });
    }
    this.streams.set(turnId, stream);
    if (!this.isPaused) {
      this.finishTurns();
    }
  }

  finishTurns(): void {
    this.isPaused = false;
    this.turns.forEach(({ tokens, page }, turnId) => {
      const [first = '', second = ''] = tokens;
      this.streams.get(turnId)?.sendEvent({ type: 'token', text: second, offset: first.length });
      const citations = [{ number: 1, pageId: page.id, quote: page.editedText }];
      const fields = { text: first + second, citations, ...this.answerFields };
      this.endTurn(turnId, { status: 'complete', ...fields });
    });
  }

  dropStreams(): void {
    this.streams.forEach(stream => stream.drop());
    this.streams.clear();
  }

  private createTurn(request: TurnRequest) {
    const { turnId, sessionId, chapterId, pageIds, depth, question, replacedTurnId } = request;
    const page = this.records
      .list('pages')
      .filter(candidate => candidate.chapterId === chapterId && candidate.status === 'approved')
      .find(({ id }) => pageIds.length === 0 || pageIds.includes(id));
    if (!page) {
      throw new RouteError('page_not_approved');
    }
    const now = new Date().toISOString();
    const session = { id: sessionId, chapterId, title: question, pageIds, depth };
    this.records.create('tutorSessions', { ...session, createdAt: now, updatedAt: now });
    const counts = { searchedPageCount: 1, uncheckedPageCount: 0 };
    const message = { sessionId, turnId, turnIndex: this.turns.size, citations: [], ...counts };
    this.records.create('tutorMessages', {
      ...message,
      id: createUuid(),
      role: 'user',
      text: question,
      status: 'complete',
      isGenerating: false,
    });
    this.records.create('tutorMessages', {
      ...message,
      id: turnId,
      role: 'assistant',
      text: '',
      status: 'partial',
      isGenerating: true,
      engine: 'built_in',
      replacedTurnId,
    });
    const turn = { tokens: [`Answer ${this.turns.size + 1}:\n`, `${page.editedText} [^1]`], page };
    this.turns.set(turnId, turn);
    return turn;
  }

  private endTurn(turnId: string, fields: Partial<Schemas['TutorMessage']>) {
    let answer = this.records.find('tutorMessages', turnId);
    if (answer?.isGenerating) {
      answer = this.records.update('tutorMessages', turnId, { ...fields, isGenerating: false });
      this.listMessages(answer.replacedTurnId).forEach(({ id }) =>
        this.records.delete('tutorMessages', id),
      );
    }
    this.streams.get(turnId)?.sendEvent({ type: 'done', answer });
    this.streams.delete(turnId);
    return answer;
  }

  private listMessages(turnId: string | undefined) {
    return this.records.list('tutorMessages').filter(message => message.turnId === turnId);
  }
}
