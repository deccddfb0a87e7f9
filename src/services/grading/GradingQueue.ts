import { isFailedAttempt } from '../../domain/practice/practiceRules';
import type { PracticeActions } from '../../store/actions/createPracticeActions';
import { selectChildren, type RecordStore } from '../../store/records';
import { classifyFailure } from '../api';
import { RetryTimer } from '../RetryTimer';
import { SerialTask } from '../SerialTask';

/** Grades the attempts that were made offline, or whose grading was interrupted. */
export class GradingQueue {
  private readonly records: RecordStore;
  private readonly practice: PracticeActions;
  private readonly gradeTask = new SerialTask(() => this.gradeWaitingAttempts());
  private readonly retryTimer = new RetryTimer(() => this.resume());
  private readonly heldAttemptIds = new Set<string>();
  /** The pages when each attempt was refused; approving a page may lift the refusal. */
  private readonly refusedAttempts = new Map<string, unknown>();
  private isStopped = false;

  constructor(records: RecordStore, practice: PracticeActions) {
    this.records = records;
    this.practice = practice;
  }

  /** Leaves an attempt to the screen that shows it, until the returned function is called. */
  holdAttempt(attemptId: string): () => void {
    this.heldAttemptIds.add(attemptId);
    return () => {
      this.heldAttemptIds.delete(attemptId);
      this.resume();
    };
  }

  resume(): void {
    this.gradeTask.schedule();
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.reset();
  }

  private async gradeWaitingAttempts(): Promise<void> {
    for (const attempt of this.records.getTable('attempts').values()) {
      if (this.isStopped) {
        return;
      }
      if (isFailedAttempt(attempt) && !this.hasErrorEntry(attempt.id)) {
        // The score arrived through the change feed, after the grading response was lost.
        this.practice.applyScore(attempt.id);
      } else if (attempt.score === null && !(await this.gradeAttempt(attempt.id))) {
        return;
      }
    }
    this.retryTimer.reset();
  }

  private hasErrorEntry(attemptId: string): boolean {
    return (
      selectChildren('errorEntries', this.records.getTable('errorEntries'), attemptId).length > 0
    );
  }

  /** Resolves to whether the queue can go on without waiting. */
  private async gradeAttempt(attemptId: string): Promise<boolean> {
    const { pages } = this.records.state.getState().serverTables;
    if (this.heldAttemptIds.has(attemptId) || this.refusedAttempts.get(attemptId) === pages) {
      return true;
    }
    try {
      await this.practice.gradeAttempt(attemptId);
    } catch (error) {
      if (classifyFailure(error) === 'transient') {
        if (!this.isStopped) {
          this.retryTimer.scheduleRetry();
        }
        return false;
      }
      this.refusedAttempts.set(attemptId, pages);
    }
    return true;
  }
}
