export class MissingFileError extends Error {
  constructor(fileName: string) {
    super(`read stored file: fileName=${fileName} does not exist`);
    this.name = 'MissingFileError';
  }
}

export class MediaStatusError extends Error {
  readonly status: number;

  constructor(cacheKey: string, status: number) {
    super(`download media: cacheKey=${cacheKey} status=${status}`);
    this.name = 'MediaStatusError';
    this.status = status;
  }
}
