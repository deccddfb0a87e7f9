import { useEffect, useState } from 'react';

import { useRecord } from '../../../hooks/useRecords';
import type { ImportDraft } from '../../../services/upload';

/**
 * The chapter to import into: the one that the learner came from, else the one that files left in
 * the draft were meant for. It is undefined until chosen, and once deleted.
 */
export const useTargetChapter = (draft: ImportDraft, origin: { chapterId?: string }) => {
  const [chapterId, selectChapter] = useState(() => {
    const { photos, pdf, chapterId: storedChapterId } = draft.state.getState();
    return origin.chapterId ?? (photos.length > 0 || pdf ? storedChapterId : undefined);
  });
  useEffect(() => draft.setChapter(chapterId), [draft, chapterId]);
  return { chapter: useRecord('chapters', chapterId), selectChapter };
};
