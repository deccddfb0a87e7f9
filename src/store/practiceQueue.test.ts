import { launchSignedIn } from '../../test/launchServices';
import { InMemoryServer } from '../../test/server';
import { selectPracticeQueue } from './practiceQueue';

it('orders due items by score, then new items by page, then the rest', async () => {
  const server = new InMemoryServer();
  const chapter = server.addChapter();
  const first = server.addPage(chapter.id, { text: 'First.' });
  const second = server.addPage(chapter.id, { text: 'Second.' });
  const scheduled = server.addItem(first).id;
  const newOnSecond = server.addItem(second).id;
  const newOnFirst = server.addItem(first).id;
  const duePassed = server.addItem(first).id;
  const dueFailed = server.addItem(second).id;
  const { practice, records } = await launchSignedIn(server);
  const answer = { mode: 'typing', rawInput: '', confirmedText: '' } as const;
  practice.submitAnswer({ ...answer, itemId: scheduled, score: 0 }, new Date(2027, 0, 10));
  practice.submitAnswer({ ...answer, itemId: duePassed, score: 90 }, new Date(2027, 0, 1));
  practice.submitAnswer({ ...answer, itemId: dueFailed, score: 20 }, new Date(2027, 0, 2));
  const { tables } = records.state.getState();

  const items = [...tables.practiceItems.values()];
  const queue = selectPracticeQueue(tables, items, [first.id, second.id], '2027-01-10');

  expect(queue.map(item => item.id)).toEqual([
    dueFailed,
    duePassed,
    newOnFirst,
    newOnSecond,
    scheduled,
  ]);
});
