import { useEffect, useRef, useState } from 'react';

import { createSearchDocument, type SearchDocument } from '../../domain/text/searchText';
import { useUserServices } from '../../services/appServices';

/** Pages folded between two yields to the event loop, which keep typing responsive. */
const BATCH_SIZE = 200;

const yieldToEventLoop = () => new Promise<void>(resolve => setTimeout(resolve));

/** Loads and folds the pages' text; returns `undefined` until the first pass ends. Memoise `pageIds`. */
export const useSearchDocuments = (pageIds: readonly string[]): SearchDocument[] | undefined => {
  const { records } = useUserServices();
  const documentsById = useRef(new Map<string, SearchDocument>());
  const [documents, setDocuments] = useState<SearchDocument[]>();

  useEffect(() => {
    let isCancelled = false;

    const buildDocuments = async () => {
      await records.loadDetails('pages', pageIds);
      const builtDocuments: SearchDocument[] = [];
      let foldedCount = 0;
      for (const pageId of pageIds) {
        const text = records.getDetail('pages', pageId)?.editedText ?? '';
        let document = documentsById.current.get(pageId);
        if (document?.text !== text) {
          document = createSearchDocument(pageId, text);
          documentsById.current.set(pageId, document);
          foldedCount += 1;
          if (foldedCount % BATCH_SIZE === 0) {
            await yieldToEventLoop();
          }
        }
        builtDocuments.push(document);
      }
      if (!isCancelled) {
        setDocuments(builtDocuments);
      }
    };

    void buildDocuments();
    return () => {
      isCancelled = true;
    };
  }, [records, pageIds]);

  return documents;
};
