import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { JsonStorage } from './JsonStorage';

export type OpenDatabase = (databaseName: string) => AsyncStorage;

/** Everything that the device stores for one user. Signing out clears all of it. */
export interface UserStorage {
  /** Record summaries, the outbox and the cursor: read whole at launch. */
  summaries: JsonStorage;
  /** Long fields such as page text, a key per record: read on demand. */
  details: JsonStorage;
  extractions: JsonStorage;
  /** State that never reaches the server as a record, such as waiting uploads and drafts. */
  drafts: JsonStorage;
}

export const openUserStorage = (openDatabase: OpenDatabase, userId: string): UserStorage => ({
  summaries: new JsonStorage(openDatabase('dogear-summaries'), userId),
  details: new JsonStorage(openDatabase('dogear-details'), userId),
  extractions: new JsonStorage(openDatabase('dogear-extractions'), userId),
  drafts: new JsonStorage(openDatabase('dogear-drafts'), userId),
});

/** The summaries go first: with the cursor gone, an interrupted clear only causes a full pull. */
export const clearUserStorage = async (storage: UserStorage): Promise<void> => {
  await storage.summaries.clear();
  await Promise.all([storage.details.clear(), storage.extractions.clear(), storage.drafts.clear()]);
};
