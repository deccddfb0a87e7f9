import {
  ApiError,
  readData,
  uploadFile,
  type ApiClient,
  type ApiConnection,
  type Schemas,
} from '../api';
import type { FilesAdapter, StoredFile } from '../device';
import { waitForDelay } from '../waitForDelay';

const POLL_INTERVAL_MS = 400;

export interface TranscriptionClient {
  connection: ApiConnection;
  api: ApiClient;
  files: FilesAdapter;
}

interface TranscriptionRequest {
  file: StoredFile;
  chapterId: string;
  purpose: Schemas['TranscriptionPurpose'];
  signal: AbortSignal;
}

/** Resolves to the words, which are empty for silence. Aborting stops the server's job too. */
export const transcribeRecording = async (
  { connection, api, files }: TranscriptionClient,
  { file, signal, ...fields }: TranscriptionRequest,
): Promise<string> => {
  const body = await uploadFile(connection, files, { path: '/transcribe', fields, file, signal });
  const params = { path: { id: (JSON.parse(body) as Schemas['Transcription']).id } };
  try {
    while (!signal.aborted) {
      const { status, text, errorCode } = await readData(
        api.GET('/transcriptions/{id}', { params, signal }),
      );
      if (status === 'done') {
        return text;
      }
      if (status === 'failed') {
        throw new ApiError(errorCode ?? 'transcription_failed', `transcribe: id=${params.path.id}`);
      }
      await waitForDelay(POLL_INTERVAL_MS);
    }
    throw new Error(`transcribe: id=${params.path.id} was aborted`);
  } finally {
    // If this fails, the server deletes the transcription when it expires.
    api.DELETE('/transcriptions/{id}', { params }).catch(() => undefined);
  }
};
