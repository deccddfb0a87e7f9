/** File contents by absolute path. */
export const fakeDisk = new Map<string, string>();

export const fetchResponse = jest.fn(async () => ({ status: 200, body: 'image' }));

const listTree = (path: string) =>
  [...fakeDisk.keys()].filter(key => key === path || key.startsWith(`${path}/`));

/** Stands in for react-native-blob-util, with the stricter platform's behaviour in each method. */
export const fakeBlobUtil = {
  fs: {
    dirs: { DocumentDir: '/My Documents', CacheDir: '/cache' },
    exists: async (path: string) => listTree(path).length > 0,
    isDir: async (path: string) => listTree(path).length > 0,
    stat: async (path: string) => ({ size: fakeDisk.get(path)?.length }),
    async mkdir(path: string) {
      if (listTree(path).length > 0) {
        throw new Error(`mkdir: path=${path} exists`);
      }
    },
    async mv(sourcePath: string, targetPath: string) {
      const content = fakeDisk.get(sourcePath);
      if (content === undefined || fakeDisk.has(targetPath)) {
        throw new Error(
          `mv: sourcePath=${sourcePath} is missing or targetPath=${targetPath} exists`,
        );
      }
      fakeDisk.delete(sourcePath);
      fakeDisk.set(targetPath, content);
    },
    async unlink(path: string) {
      if (listTree(path).length === 0) {
        throw new Error(`unlink: path=${path} is missing`);
      }
      listTree(path).forEach(key => fakeDisk.delete(key));
    },
  },
  ios: { excludeFromBackupKey: async () => {} },
  config: ({ path }: { path: string }) => ({
    async fetch() {
      fakeDisk.set(path, 'partial');
      const { status, body } = await fetchResponse();
      fakeDisk.set(path, body);
      return { info: () => ({ status }) };
    },
  }),
};
