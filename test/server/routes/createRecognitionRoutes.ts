import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../../../src/services/api';
import type { Routes } from '../routing';

/** What the server recognises, whatever it is sent. */
export interface Recognition {
  isSpeechAvailable: boolean;
  transcription: Omit<Schemas['Transcription'], 'id'>;
  handwriting: string;
  labels: string[];
}

export const createRecognition = (): Recognition => ({
  isSpeechAvailable: true,
  transcription: { status: 'done', text: 'Water moves across a membrane' },
  handwriting: 'Water moves',
  labels: ['Membrane', 'Water'],
});

export const createRecognitionRoutes = (recognition: Recognition): Routes => ({
  'GET /transcribe/status': () => ({ isAvailable: recognition.isSpeechAvailable }),
  'POST /transcribe': () => ({ id: createUuid(), status: 'pending', text: '' }),
  'GET /transcriptions/{id}': ({ id }) => ({ id, ...recognition.transcription }),
  'DELETE /transcriptions/{id}': () => undefined,
  'POST /handwriting': () => ({ text: recognition.handwriting }),
  'POST /drawings': () => ({ drawingKey: createUuid(), labels: recognition.labels }),
});
