import type { OpenDatabase } from '../src/services/storage';

/** Leaves storage reads of practice items pending until the returned function is called. */
export const holdItemReads = (openDatabase: OpenDatabase): (() => void) => {
  const database = openDatabase('dogear-summaries');
  const getMany = database.getMany.bind(database);
  let finishReads = () => {};
  const release = new Promise<void>(resolve => (finishReads = resolve));
  jest.spyOn(database, 'getMany').mockImplementation(async keys => {
    if (keys.some(key => key.includes(':practiceItems:'))) {
      await release;
    }
    return getMany(keys);
  });
  return finishReads;
};
