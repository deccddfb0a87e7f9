import { waitFor } from '@testing-library/react-native';
import { launchSignedIn, relaunchServices } from '../../../test/launchServices';
import { InMemoryServer } from '../../../test/server';
import { holdItemReads } from '../../../test/holdItemReads';

test('deletes a recording whose book is deleted before the items are read', async () => {
  const server = new InMemoryServer();
  const chapter = server.addChapter();
  const item = server.addItem(server.addPage(chapter.id, { text: 'Osmosis' }));
  const firstLaunch = await launchSignedIn(server);
  const file = firstLaunch.device.createFile(server.user.id);
  await firstLaunch.recordings.addRecording(item.id, file, 1000);
  const finishItemReads = holdItemReads(firstLaunch.openDatabase);
  const phone = await relaunchServices(firstLaunch);

  phone.library.deleteBook(chapter.bookId);
  finishItemReads();

  await waitFor(() => expect(phone.device.storedFileNames.size).toBe(0));
});
