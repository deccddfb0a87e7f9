import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { moveItem } from '../../domain/library/moveItem';
import type {
  DeviceAdapters,
  RotationDegrees,
  StoredFile,
  StoredImage,
  StoredPdf,
} from '../device';
import { SerialTask } from '../SerialTask';
import type { JsonStorage } from '../storage';
import type { UploadService } from './createUploadService';
import { IMPORT_LIMITS } from './importLimits';

const STORAGE_KEY = 'importDraft';

export type DraftPhoto = {
  id: string;
  /** Applied to the file on import, so that repeated turns cost no quality. */
  rotation: RotationDegrees;
} & ({ isCompressed: false; file: StoredFile } | { isCompressed: true; file: StoredImage });

export interface ImportDraftState {
  photos: DraftPhoto[];
  /** Files that could not be decoded since photos were last added. */
  unreadableCount: number;
  /** Keeps its file for Undo, until the next removal or import. */
  lastRemoval?: { photo: DraftPhoto; index: number };
  pdf?: StoredPdf;
  chapterId?: string;
  /** `interrupted`: the process was killed behind the camera, whose photo is lost. */
  cameraStatus?: 'open' | 'interrupted';
}

interface ImportDraftOptions {
  device: DeviceAdapters;
  storage: JsonStorage;
  uploads: UploadService;
}

/** Files that were picked but not yet imported. They outlive the screen and the process. */
export class ImportDraft {
  readonly state: StoreApi<ImportDraftState>;
  private readonly options: ImportDraftOptions;
  private readonly compressTask = new SerialTask(() => this.compressNewPhotos());
  private readonly saveTask = new SerialTask(() =>
    this.options.storage.writeValue(STORAGE_KEY, this.state.getState()),
  );
  private readonly unsubscribe: () => void;
  private isStopped = false;

  static async open(options: ImportDraftOptions): Promise<ImportDraft> {
    const storedState = await options.storage.readValue<ImportDraftState>(STORAGE_KEY);
    return new ImportDraft(options, {
      photos: [],
      ...storedState,
      unreadableCount: 0,
      cameraStatus: storedState?.cameraStatus === 'open' ? 'interrupted' : undefined,
    });
  }

  private constructor(options: ImportDraftOptions, initialState: ImportDraftState) {
    this.options = options;
    this.state = createStore(() => initialState);
    this.unsubscribe = this.state.subscribe(() => this.saveTask.schedule());
    this.compressTask.schedule();
  }

  setChapter(chapterId: string | undefined): void {
    this.state.setState({ chapterId });
  }

  /** Stores the draft first, since Android may kill the process while the camera app is open. */
  async capturePhoto(userId: string): Promise<void> {
    this.state.setState({ cameraStatus: 'open' });
    try {
      await this.saveTask.waitUntilIdle();
      const file = await this.options.device.camera.capturePhoto(userId);
      this.addPhotos(file ? [file] : []);
    } finally {
      this.state.setState({ cameraStatus: undefined });
    }
  }

  addPhotos(files: StoredFile[]): void {
    const newPhotos = files.map((file): DraftPhoto => ({
      id: createUuid(),
      file,
      isCompressed: false,
      rotation: 0,
    }));
    this.state.setState({ photos: [...this.getPhotos(), ...newPhotos], unreadableCount: 0 });
    this.compressTask.schedule();
  }

  rotatePhoto({ id, rotation }: DraftPhoto): void {
    this.updatePhoto(id, { rotation: ((rotation + 90) % 360) as RotationDegrees });
  }

  movePhoto(fromIndex: number, toIndex: number): void {
    this.state.setState({ photos: moveItem(this.getPhotos(), fromIndex, toIndex) });
  }

  removePhoto(photo: DraftPhoto): void {
    const index = this.getPhotos().findIndex(({ id }) => id === photo.id);
    if (index >= 0) {
      const photos = this.getPhotos().filter(({ id }) => id !== photo.id);
      this.discardLastRemoval();
      this.state.setState({ photos, lastRemoval: { photo, index } });
    }
  }

  undoRemoval(): void {
    const { photos, lastRemoval } = this.state.getState();
    if (lastRemoval) {
      const { photo, index } = lastRemoval;
      this.state.setState({
        photos: moveItem([...photos, photo], photos.length, index),
        lastRemoval: undefined,
      });
      this.compressTask.schedule();
    }
  }

  /**
   * Hands one import's worth of photos to the upload queue, and returns how many. Imports none if
   * a file proves unreadable meanwhile, so that the learner sees which pages are left.
   */
  async importPhotos(chapterId: string): Promise<number> {
    const { unreadableCount } = this.state.getState();
    await this.compressTask.waitUntilIdle();
    if (this.state.getState().unreadableCount > unreadableCount) {
      return 0;
    }
    const getBatch = () => this.getPhotos().slice(0, IMPORT_LIMITS.maxImageCount);
    for (const { id, file, rotation } of getBatch().filter(photo => photo.rotation !== 0)) {
      const rotatedFile = await this.options.device.resizer.compressImage(file, rotation);
      this.updatePhoto(id, { file: rotatedFile, isCompressed: true, rotation: 0 });
      await this.removeFileAfterSave(file);
    }
    const batch = getBatch();
    await this.options.uploads.enqueuePhotos(
      chapterId,
      batch.map(photo => photo.file),
    );
    this.state.setState({
      photos: this.getPhotos().slice(batch.length),
      unreadableCount: 0,
      cameraStatus: undefined,
    });
    this.discardLastRemoval();
    await this.saveTask.waitUntilIdle();
    return batch.length;
  }

  setPdf(pdf: StoredPdf | undefined): void {
    const previousPdf = this.state.getState().pdf;
    this.state.setState({ pdf });
    void this.removeFileAfterSave(previousPdf);
  }

  /** Hands the PDF to the upload queue, and returns the upload's id. */
  async importPdf(request: Parameters<UploadService['enqueuePdf']>[0]): Promise<string> {
    const uploadId = await this.options.uploads.enqueuePdf(request);
    this.state.setState({ pdf: undefined });
    await this.saveTask.waitUntilIdle();
    return uploadId;
  }

  /** Resolves once nothing more will be written to the user's storage. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.unsubscribe();
    await this.saveTask.waitUntilIdle();
  }

  private getPhotos(): DraftPhoto[] {
    return this.state.getState().photos;
  }

  private updatePhoto(
    photoId: string,
    fields: { rotation?: RotationDegrees } | { isCompressed: true; file: StoredImage },
  ): void {
    this.state.setState({
      photos: this.getPhotos().map(photo =>
        photo.id === photoId ? { ...photo, ...fields } : photo,
      ),
    });
  }

  private discardLastRemoval(): void {
    const { lastRemoval } = this.state.getState();
    this.state.setState({ lastRemoval: undefined });
    void this.removeFileAfterSave(lastRemoval?.photo.file);
  }

  /** Waits for the save, so that the stored draft never names a deleted file. */
  private async removeFileAfterSave(file: StoredFile | undefined): Promise<void> {
    await this.saveTask.waitUntilIdle();
    if (!this.isStopped) {
      await this.removeFile(file);
    }
  }

  private async removeFile(file: StoredFile | undefined): Promise<void> {
    if (file) {
      // A file that cannot be deleted now goes with the user's directory at sign-out.
      await Promise.allSettled([this.options.device.files.removeFile(file.fileName)]);
    }
  }

  /** One photo at a time: a decoded camera image takes about 50 MB. */
  private async compressNewPhotos(): Promise<void> {
    const findNewPhoto = () => this.getPhotos().find(photo => !photo.isCompressed);
    for (let photo = findNewPhoto(); photo && !this.isStopped; photo = findNewPhoto()) {
      await this.compressPhoto(photo);
    }
  }

  private async compressPhoto({ id, file }: DraftPhoto): Promise<void> {
    const compressedFile = await this.options.device.resizer
      .compressImage(file, 0)
      .catch(() => undefined);
    if (this.isStopped || !this.getPhotos().some(photo => photo.id === id)) {
      await this.removeFile(compressedFile);
      return;
    }
    if (compressedFile) {
      this.updatePhoto(id, { file: compressedFile, isCompressed: true });
    } else {
      this.state.setState(({ photos, unreadableCount }) => ({
        photos: photos.filter(photo => photo.id !== id),
        unreadableCount: unreadableCount + 1,
      }));
    }
    await this.removeFileAfterSave(file);
  }
}
