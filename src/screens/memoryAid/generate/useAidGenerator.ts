import { useEffect, useRef, useState } from 'react';

import { AID_LIMITS } from '../../../domain/memoryAid/aidText';
import { getInitial } from '../../../domain/memoryAid/termMatching';
import { getErrorCode, type AppErrorCode } from '../../../services/api';
import { useUserServices } from '../../../services/appServices';
import type { AidEditor } from '../editor/useAidEditor';

const MAX_FIRST_VARIATION = 1_000_000;

export interface DraftChoice {
  /** In the order to remember. */
  terms: string[];
  passage?: string;
  places: string[];
}

export const isDraftableTerm = (term: string): boolean =>
  getInitial(term) !== '' && term.length <= AID_LIMITS.draftTermLength;

export type AidGenerator = ReturnType<typeof useAidGenerator>;

/** What to draft from, and the drafting job. Unmounting stops the job. */
export const useAidGenerator = (chapterId: string, editor: AidEditor) => {
  const { memoryAids } = useUserServices();
  const [choice, setChoice] = useState<DraftChoice>({ terms: [], places: [] });
  const [isChoosing, setIsChoosing] = useState(false);
  const [runningJob, setRunningJob] = useState<AbortController>();
  const [errorCode, setErrorCode] = useState<AppErrorCode>();
  const variation = useRef(Math.floor(Math.random() * MAX_FIRST_VARIATION));
  useEffect(() => () => runningJob?.abort(), [runningJob]);

  const runJob = async (job: AbortController) => {
    variation.current += 1;
    const request = { ...choice, chapterId, type: editor.type, variation: variation.current };
    try {
      const draft = await memoryAids.generateDraft(request, job.signal);
      if (draft) {
        editor.showDraft(draft);
        setIsChoosing(false);
      }
    } catch (error) {
      if (!job.signal.aborted) {
        setErrorCode(getErrorCode(error));
        setIsChoosing(true);
      }
    }
    setRunningJob(current => (current === job ? undefined : current));
  };

  return {
    choice,
    errorCode,
    isOpen: isChoosing || runningJob !== undefined,
    isRunning: runningJob !== undefined,

    changeChoice: (changes: Partial<DraftChoice>) =>
      setChoice(current => ({ ...current, ...changes })),

    /** The terms or places that are already in the editor start the choice. */
    openChoices(): void {
      const { type, form, isUnsavedDraft } = editor;
      const names = form.rows.map(row => row.name.trim()).filter(Boolean);
      if (type === 'palace' && !form.isGenerated) {
        setChoice({ ...choice, places: names });
      } else if (type !== 'palace' && !isUnsavedDraft && names.length > 0) {
        const terms = [...new Set(names.filter(isDraftableTerm))];
        setChoice({ ...choice, terms: terms.slice(0, AID_LIMITS.maxDraftTermCount) });
      }
      setErrorCode(undefined);
      setIsChoosing(true);
    },

    closeGenerator(): void {
      setRunningJob(undefined);
      setIsChoosing(false);
    },

    startJob(): void {
      const job = new AbortController();
      setErrorCode(undefined);
      setRunningJob(job);
      void runJob(job);
    },

    stopJob: () => setRunningJob(undefined),
  };
};
