import ReactNativeBlobUtil from 'react-native-blob-util';

export const { fs } = ReactNativeBlobUtil;

export const convertPathToUri = (path: string): string => `file://${encodeURI(path)}`;

export const convertUriToPath = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** Creates the parents too, and succeeds when the directory exists. */
export const createDirectory = async (path: string): Promise<void> => {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (!(await fs.isDir(path))) {
      throw error;
    }
  }
};

/** Removes a file or a directory tree. On Android, `unlink` alone rejects a missing path. */
export const removePath = async (path: string): Promise<void> => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};
