/** A file that the app owns in the documents directory. Safe to persist as JSON. */
export interface StoredFile {
  /**
   * Relative to the documents directory, whose absolute path changes between iOS app updates.
   * Resolve it with `files.getFileUri`.
   */
  fileName: string;
  mimeType: string;
  byteCount: number;
}

export interface StoredImage extends StoredFile {
  width: number;
  height: number;
}

export interface StoredPdf extends StoredFile {
  /** The name that the learner saw in the picker. */
  displayName: string;
}

/** Clockwise. */
export type RotationDegrees = 0 | 90 | 180 | 270;

export type PermissionName = 'camera' | 'photos' | 'microphone';

/**
 * `undetermined`: the system prompt can be shown. `denied`: only Settings can change the answer.
 * `unavailable`: the device lacks the hardware.
 */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'unavailable';

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent before the file, so that the server can validate them and then stream the file. */
  fields: Record<string, string>;
  /** Sent as the last part, named `file`. */
  file: StoredFile;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface MediaRequest {
  url: string;
  headers: Record<string, string>;
  /** Any string that identifies immutable content. */
  cacheKey: string;
}

export interface CameraAdapter {
  /** Resolves to null when the learner cancels. */
  capturePhoto(userId: string): Promise<StoredFile | null>;
}

export interface PhotosAdapter {
  /** Resolves to an empty array when the learner cancels. */
  pickPhotos(userId: string): Promise<StoredFile[]>;
}

export interface PdfPickerAdapter {
  /** Resolves to null when the learner cancels. */
  pickPdf(userId: string): Promise<StoredPdf | null>;
}

export interface ResizerAdapter {
  /**
   * Writes an upright JPEG without metadata, within `IMAGE_COMPRESSION`, for the same user, and
   * leaves `file` in place. Rejects when `file` cannot be decoded.
   */
  compressImage(file: StoredFile, rotationDegrees: RotationDegrees): Promise<StoredImage>;
}

export interface FilesAdapter {
  /** Returns a URI for `Image`. Never persist it. */
  getFileUri(fileName: string): string;
  /** Succeeds when the file is already missing. */
  removeFile(fileName: string): Promise<void>;
  removeUserFiles(userId: string): Promise<void>;
  /**
   * Sends a multipart POST and resolves for every HTTP status. Rejects with `MissingFileError`
   * when the file is gone, and with another error on a network failure or an abort.
   */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
}

/** `Image` drops authentication headers, so media is downloaded into a persistent cache. */
export interface MediaAdapter {
  /**
   * Resolves to a local URI for `Image`, with no request when `cacheKey` is cached. Rejects with
   * `MediaStatusError` on an HTTP error, and with another error on a network failure.
   */
  downloadMedia(request: MediaRequest): Promise<string>;
  /** Succeeds when `cacheKey` is not cached. */
  removeMedia(cacheKey: string): Promise<void>;
  clearMedia(): Promise<void>;
}

export interface RecordingProgress {
  durationMs: number;
  /** From 0 for a quiet room to 1 for full scale. */
  level: number;
}

export interface ActiveRecording {
  /** Call once. */
  stop(): Promise<StoredFile>;
}

export interface RecorderAdapter {
  /**
   * Needs the microphone permission. Calls `onProgress` about ten times a second, and
   * `onInterruption` when the system has taken the microphone; `stop` still returns the audio.
   */
  startRecording(
    userId: string,
    onProgress: (progress: RecordingProgress) => void,
    onInterruption: () => void,
  ): Promise<ActiveRecording>;
}

export interface PlaybackListeners {
  onProgress: (positionMs: number) => void;
  onEnd: () => void;
}

export interface PlayerAdapter {
  /** Call `stop` also after `onEnd`, to free the player. */
  startPlayback(file: StoredFile, listeners: PlaybackListeners): Promise<{ stop(): Promise<void> }>;
}

export interface PermissionsAdapter {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt where the status is `undetermined`. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface OAuthAdapter {
  /** Runs Google's flow in the system browser. Resolves to null when the learner cancels. */
  requestGoogleIdToken(): Promise<string | null>;
}

/** Everything that needs native code. Each entry point hands its own implementation to `App`. */
export interface DeviceAdapters {
  camera: CameraAdapter;
  photos: PhotosAdapter;
  pdfPicker: PdfPickerAdapter;
  resizer: ResizerAdapter;
  files: FilesAdapter;
  media: MediaAdapter;
  recorder: RecorderAdapter;
  player: PlayerAdapter;
  permissions: PermissionsAdapter;
  oauth: OAuthAdapter;
}
