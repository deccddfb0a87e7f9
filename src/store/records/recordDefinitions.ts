import { serializeAidText } from '../../domain/memoryAid/aidText';
import type { paths, Schemas } from '../../services/api';

type RecordType = Schemas['RecordType'];
type FullRecord<Type extends RecordType> = NonNullable<Schemas['ChangeSet'][Type]>[number];

export interface TextDefinition<Item> {
  /** The fields that a text write shows as until the server acknowledges it. */
  getWrittenFields(write: never, isSuspended: boolean): Partial<Item>;
  /** The text that two devices can conflict over. Only detail fields may contribute. */
  getContent(record: Item): string;
}

export interface RecordDefinition<Item> {
  /** Takes PUT to create, PATCH to update and DELETE; `/text` under it takes text writes. */
  path: keyof paths;
  /** Takes POST to create, with the id in the body, in place of PUT. */
  createPath?: keyof paths;
  parent?: { recordType: RecordType; field: keyof Item & string };
  detailFields?: readonly (keyof Item & string)[];
  /** The table is large and the Library can show without it, so it is read after launch. */
  isDeferred?: boolean;
  /** Records of a bucket share a storage key. The default bucket is the parent's id. */
  getBucket?(record: Item): string;
  text?: TextDefinition<Item>;
}

/** Spreads records whose parents have few children each over 16 storage keys. */
const getIdBucket = (id: string) => id.charAt(0);

/** Every synced record type, each after its parent. */
export const RECORD_DEFINITIONS = {
  books: { path: '/books/{id}' },
  chapters: { path: '/chapters/{id}', parent: { recordType: 'books', field: 'bookId' } },
  wordCorrections: {
    path: '/word-corrections/{id}',
    parent: { recordType: 'books', field: 'bookId' },
  },
  pages: {
    path: '/pages/{id}',
    parent: { recordType: 'chapters', field: 'chapterId' },
    detailFields: ['editedText', 'revision'],
    text: {
      getWrittenFields: (write: Schemas['PageTextWrite'], isSuspended: boolean) => {
        const isApproved = write.approved && !isSuspended;
        return {
          editedText: write.text,
          hasText: write.text.trim() !== '',
          flaggedWords: write.flaggedWords,
          status: isApproved ? 'approved' : 'needs_review',
          ...(isApproved && { wasApproved: true }),
          ...(write.extractionId && { extractionId: write.extractionId }),
        };
      },
      getContent: page => page.editedText,
    },
  },
  practiceItems: {
    path: '/practice-items/{id}',
    parent: { recordType: 'chapters', field: 'chapterId' },
    detailFields: ['prompt', 'passageText', 'passageStart', 'passageEnd', 'choices', 'answerKey'],
    isDeferred: true,
  },
  attempts: {
    path: '/attempts/{id}',
    createPath: '/attempts',
    parent: { recordType: 'practiceItems', field: 'itemId' },
    detailFields: ['rawInput', 'confirmedText', 'drawingKey', 'feedback', 'keyPoints', 'diff'],
    isDeferred: true,
    getBucket: attempt => `${attempt.chapterId}:${attempt.localDate.slice(0, 'YYYY-MM'.length)}`,
  },
  errorEntries: {
    path: '/error-entries/{id}',
    parent: { recordType: 'attempts', field: 'attemptId' },
    detailFields: ['note'],
    isDeferred: true,
    getBucket: entry => getIdBucket(entry.id),
  },
  memoryAids: {
    path: '/memory-aids/{id}',
    parent: { recordType: 'chapters', field: 'chapterId' },
    detailFields: ['title', 'body', 'terms', 'pairs', 'loci', 'isGenerated', 'revision'],
    text: {
      getWrittenFields: (write: Schemas['MemoryAidTextWrite']) => write.text,
      getContent: serializeAidText,
    },
  },
  tutorSessions: {
    path: '/tutor/sessions/{id}',
    parent: { recordType: 'chapters', field: 'chapterId' },
  },
  tutorMessages: {
    // Only the server writes messages.
    path: '/tutor/turn',
    parent: { recordType: 'tutorSessions', field: 'sessionId' },
    detailFields: ['text', 'citations'],
    getBucket: message => getIdBucket(message.sessionId),
  },
  reviewStates: {
    path: '/review-states/{id}',
    parent: { recordType: 'practiceItems', field: 'itemId' },
    isDeferred: true,
    getBucket: state => getIdBucket(state.id),
  },
} as const satisfies { [Type in RecordType]: RecordDefinition<FullRecord<Type>> };
