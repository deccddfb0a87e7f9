import { useMemo } from 'react';
import type { AppErrorCode } from '../services/api';
import { selectRefusedEntries } from '../store/records';
import {
  useConflictingDetail,
  useRecordDetail,
  useRecordDetails,
  useRecordState,
} from './useRecords';

export interface PageText {
  /** Absent while it loads. */
  text?: string;
  /** The other device's text, until the learner chooses between the two. */
  conflict?: { localText: string; serverText: string };
  /** Why the server refused this page's text, which is still kept on the device. */
  refusalCode?: AppErrorCode;
}

export const usePageText = (pageId: string): PageText => {
  const text = useRecordDetail('pages', pageId)?.editedText;
  const serverText = useConflictingDetail('pages', pageId)?.editedText;
  const refusalCode = useRecordState(
    ({ outbox }) =>
      selectRefusedEntries(outbox).find(
        entry => entry.recordId === pageId && entry.operation === 'saveText',
      )?.failureCode,
  );
  return useMemo(() => {
    const hasConflict = text !== undefined && serverText !== undefined;
    return {
      text,
      refusalCode,
      conflict: hasConflict ? { localText: text, serverText } : undefined,
    };
  }, [text, serverText, refusalCode]);
};

/** Page text by page id; a page is absent while its text loads. Memoise `pageIds`. */
export const usePageTexts = (pageIds: readonly string[]): ReadonlyMap<string, string> => {
  const details = useRecordDetails('pages', pageIds);
  return useMemo(
    () => new Map([...details].map(([pageId, detail]) => [pageId, detail.editedText])),
    [details],
  );
};
