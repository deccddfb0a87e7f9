import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../../src/services/api';
import { createExtraction, type PageReading } from './createExtraction';
import type { ServerRecords } from './ServerRecords';

type Page = Schemas['Page'];

/** Pages and their extractions. A test decides when a pending extraction ends, and how. */
export class ServerPages {
  readonly extractions = new Map<string, Schemas['Extraction']>();
  private readonly records: ServerRecords;

  constructor(records: ServerRecords) {
    this.records = records;
  }

  createPendingPage(chapterId: string, fields: Partial<Page> = {}): Page {
    const id = fields.id ?? createUuid();
    return this.records.create('pages', {
      id,
      chapterId,
      importId: createUuid(),
      sortOrder: this.records.list('pages').filter(page => page.chapterId === chapterId).length,
      status: 'extracting',
      pageLabel: '',
      rotation: 0,
      sourceHash: id,
      imageKey: `${id}.jpg`,
      thumbKey: `${id}-thumbnail.jpg`,
      editedText: '',
      revision: 0,
      hasText: false,
      flaggedWords: [],
      notices: [],
      isTextLayer: false,
      wasApproved: false,
      latestExtractionId: createUuid(),
      latestExtractionStatus: 'pending',
      updatedAt: new Date().toISOString(),
      ...fields,
    });
  }

  startExtraction(pageId: string, extractionId: string): Page {
    const { status } = this.records.get('pages', pageId);
    return this.records.update('pages', pageId, {
      status: status === 'failed' ? 'extracting' : status,
      latestExtractionId: extractionId,
      latestExtractionStatus: 'pending',
      failureCode: undefined,
    });
  }

  /** The first reading becomes the page's text; a later one is a candidate. */
  completeExtraction(pageId: string, reading: PageReading): Page {
    const page = this.records.get('pages', pageId);
    const extraction = createExtraction(page.latestExtractionId, pageId, reading);
    this.extractions.set(extraction.id, extraction);
    if (page.revision > 0) {
      return this.records.update('pages', pageId, { latestExtractionStatus: 'complete' });
    }
    return this.records.update('pages', pageId, {
      status: 'needs_review',
      latestExtractionStatus: 'complete',
      extractionId: extraction.id,
      imageKey: extraction.imageKey,
      editedText: reading.text,
      revision: 1,
      hasText: reading.text.trim() !== '',
      flaggedWords: extraction.words
        .filter(word => word.isLowConfidence)
        .map(word => reading.text.slice(word.start, word.end)),
      notices: reading.notices ?? [],
      pageLabel: reading.pageLabel ?? page.pageLabel,
    });
  }

  failExtraction(pageId: string, failureCode: Schemas['ErrorCode'] = 'extraction_failed'): Page {
    const { status } = this.records.get('pages', pageId);
    return this.records.update('pages', pageId, {
      status: status === 'extracting' ? 'failed' : status,
      latestExtractionStatus: 'failed',
      failureCode,
    });
  }

  /** Also stands for an edit made on another device. */
  writeText(
    pageId: string,
    write: Pick<Schemas['PageTextWrite'], 'text'> & Partial<Schemas['PageTextWrite']>,
  ) {
    const page = this.records.get('pages', pageId);
    return this.records.update('pages', pageId, {
      editedText: write.text,
      revision: page.revision + (write.text === page.editedText ? 0 : 1),
      hasText: write.text.trim() !== '',
      flaggedWords: write.flaggedWords ?? page.flaggedWords,
      status: write.approved ? 'approved' : 'needs_review',
      wasApproved: page.wasApproved || write.approved === true,
      extractionId: write.extractionId ?? page.extractionId,
    });
  }
}
