import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isActivePhase, type PendingTurn, type Turn } from '../../domain/tutor/turns';
import { selectChildren, type RecordState, type RecordSummary } from '../../store/records';
import { readData, type ApiClient, type Schemas } from '../api';
import { SerialTask } from '../SerialTask';
import type { JsonStorage } from '../storage';
import { followTurn, type TurnDependencies } from './followTurn';

const STORAGE_KEY = 'tutorConversations';

/** What a chapter's Explain tab has open. It survives leaving the tab and restarting the app. */
export interface Conversation {
  /** Absent until the first question. */
  sessionId?: string;
  /** Empty means every approved page. */
  pageIds: string[];
  depth: Schemas['TutorDepth'];
  /** The question being typed. */
  draft: string;
  pendingTurn?: PendingTurn;
}

type Conversations = Readonly<Record<string, Conversation>>;

export const NEW_CONVERSATION: Conversation = { pageIds: [], depth: 'standard', draft: '' };

interface Dependencies extends TurnDependencies {
  api: ApiClient;
  storage: JsonStorage;
}

const markInterrupted = (conversation: Conversation): Conversation =>
  conversation.pendingTurn && isActivePhase(conversation.pendingTurn.phase)
    ? { ...conversation, pendingTurn: { ...conversation.pendingTurn, phase: 'interrupted' } }
    : conversation;

/** Runs the tutor's turns, at most one for each chapter. Ended turns live in the record store. */
export class TutorService {
  /** Conversations by chapter id. */
  readonly state: StoreApi<Conversations>;
  private readonly dependencies: Dependencies;
  private readonly cancellers = new Map<string, () => void>();
  private readonly saveTask: SerialTask;
  private readonly unsubscribers: (() => void)[];

  static async open(dependencies: Dependencies): Promise<TutorService> {
    const stored = (await dependencies.storage.readValue<Conversations>(STORAGE_KEY)) ?? {};
    const entries = Object.entries(stored).map(([id, value]) => [id, markInterrupted(value)]);
    return new TutorService(dependencies, Object.fromEntries(entries));
  }

  private constructor(dependencies: Dependencies, conversations: Conversations) {
    const { records, storage } = dependencies;
    this.dependencies = dependencies;
    this.state = createStore(() => conversations);
    this.saveTask = new SerialTask(() => storage.writeValue(STORAGE_KEY, this.state.getState()));
    this.unsubscribers = [
      this.state.subscribe(() => this.saveTask.schedule()),
      records.state.subscribe((_state, previousState) => this.applyRecords(previousState)),
    ];
  }

  updateConversation(chapterId: string, changes: Partial<Conversation>): void {
    this.state.setState({ [chapterId]: { ...this.getConversation(chapterId), ...changes } });
  }

  /** Asks in the open session. With `replacedTurnId`, the new answer replaces that turn. */
  askQuestion(chapterId: string, question: string, pageIds: string[], replacedTurnId?: string) {
    const { sessionId = createUuid(), depth } = this.getConversation(chapterId);
    const request = { turnId: createUuid(), sessionId, chapterId, pageIds, depth, question };
    this.startFollowing({ request: { ...request, replacedTurnId }, text: '', phase: 'streaming' });
  }

  /** Continues an interrupted turn from the end of its text. */
  resumeTurn(chapterId: string, turn: Turn): void {
    const { sessionId, pageIds, depth, pendingTurn } = this.getConversation(chapterId);
    if (pendingTurn?.request.turnId === turn.id) {
      this.startFollowing(pendingTurn);
    } else if (sessionId) {
      const { id: turnId, question, replacedTurnId, text, engine } = turn;
      const request = { turnId, sessionId, chapterId, pageIds, depth, question, replacedTurnId };
      this.startFollowing({ request, text, engine, phase: 'streaming' });
    }
  }

  async stopTurn(chapterId: string): Promise<void> {
    const { api, records } = this.dependencies;
    const { pendingTurn } = this.getConversation(chapterId);
    if (!pendingTurn) {
      return;
    }
    this.stopFollowing(chapterId);
    this.updateConversation(chapterId, { pendingTurn: { ...pendingTurn, phase: 'stopped' } });
    const params = { path: { id: pendingTurn.request.turnId } };
    try {
      const answer = await readData(api.POST('/tutor/turn/{id}/stop', { params }));
      records.receiveRecords('tutorMessages', [answer]);
    } catch {
      // Either the turn never reached the server, or it will end there and arrive with the feed.
    }
  }

  /** Opens a saved session with its pages and depth, or a new one that keeps the current choices. */
  openSession(chapterId: string, session?: RecordSummary<'tutorSessions'>): void {
    const current = this.getConversation(chapterId);
    if (session && session.id === current.sessionId) {
      return;
    }
    const { pageIds, depth } = session ?? current;
    this.stopFollowing(chapterId);
    const changes = { sessionId: session?.id, pageIds, depth, pendingTurn: undefined };
    this.updateConversation(chapterId, changes);
  }

  deleteSession(sessionId: string): void {
    this.dependencies.records.deleteRecord('tutorSessions', sessionId);
  }

  /** The questions that are still being typed, or that the server has not received. */
  countUnsentQuestions(): number {
    return Object.values(this.state.getState()).flatMap(({ draft, pendingTurn }) =>
      [draft.trim() !== '', pendingTurn && this.listMessages(pendingTurn).length === 0].filter(
        Boolean,
      ),
    ).length;
  }

  /** Resolves once nothing more will be written to the user's storage. */
  async stop(): Promise<void> {
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.cancellers.forEach(cancel => cancel());
    await this.saveTask.waitUntilIdle();
  }

  private getConversation(chapterId: string): Conversation {
    return this.state.getState()[chapterId] ?? NEW_CONVERSATION;
  }

  private startFollowing(turn: PendingTurn): void {
    const { chapterId, sessionId } = turn.request;
    this.stopFollowing(chapterId);
    const cancel = followTurn(this.dependencies, turn, pendingTurn =>
      this.updateConversation(chapterId, { sessionId, pendingTurn }),
    );
    this.cancellers.set(chapterId, cancel);
  }

  private stopFollowing(chapterId: string): void {
    this.cancellers.get(chapterId)?.();
    this.cancellers.delete(chapterId);
  }

  /** Follows deletions and ended answers, whether they came from a stream or from the feed. */
  private applyRecords({ tables: previousTables }: RecordState): void {
    const { records } = this.dependencies;
    for (const [chapterId, conversation] of Object.entries(this.state.getState())) {
      const { sessionId = '', pendingTurn } = conversation;
      if (!records.getRecord('chapters', chapterId)) {
        this.stopFollowing(chapterId);
        this.state.setState(({ [chapterId]: _deleted, ...others }) => others, true);
      } else if (
        previousTables.tutorSessions.has(sessionId) &&
        !records.getRecord('tutorSessions', sessionId)
      ) {
        this.openSession(chapterId);
      } else if (pendingTurn && this.hasEnded(pendingTurn)) {
        this.stopFollowing(chapterId);
        this.updateConversation(chapterId, { pendingTurn: undefined });
      }
    }
  }

  private listMessages({ request }: PendingTurn) {
    const table = this.dependencies.records.getTable('tutorMessages');
    return selectChildren('tutorMessages', table, request.sessionId).filter(
      message => message.turnId === request.turnId,
    );
  }

  /** Both the question and its answer are stored. */
  private hasEnded(turn: PendingTurn): boolean {
    return this.listMessages(turn).filter(message => !message.isGenerating).length === 2;
  }
}
