import { MissingFileError } from '../errors';
import { createFileName } from '../fileNames';
import { sendMultipart } from '../sendMultipart';
import type { FilesAdapter, StoredFile } from '../types';
import { convertPathToUri, convertUriToPath, createDirectory, fs, removePath } from './fileSystem';

const getAbsolutePath = (relativePath: string) => `${fs.dirs.DocumentDir}/users/${relativePath}`;

/** Moves a library's temporary file, which the system may purge, into the user's directory. */
export const storeTemporaryFile = async (
  userId: string,
  temporaryUri: string,
  mimeType: string,
): Promise<StoredFile> => {
  const fileName = createFileName(userId, mimeType);
  await createDirectory(getAbsolutePath(userId));
  await fs.mv(convertUriToPath(temporaryUri), getAbsolutePath(fileName));
  const { size } = await fs.stat(getAbsolutePath(fileName));
  return { fileName, mimeType, byteCount: Number(size) };
};

export const files: FilesAdapter = {
  getFileUri: fileName => convertPathToUri(getAbsolutePath(fileName)),
  removeFile: fileName => removePath(getAbsolutePath(fileName)),
  removeUserFiles: userId => removePath(getAbsolutePath(userId)),

  async uploadFile(request) {
    const { fileName, mimeType } = request.file;
    if (!(await fs.exists(getAbsolutePath(fileName)))) {
      throw new MissingFileError(fileName);
    }
    const filePart = { uri: files.getFileUri(fileName), type: mimeType, name: 'upload' };
    return sendMultipart(request, body => body.append('file', filePart));
  },
};
