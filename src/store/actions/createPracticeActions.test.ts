import { waitFor } from '@testing-library/react-native';
import { launchSignedIn } from '../../../test/launchServices';
import { InMemoryServer } from '../../../test/server';
import { getLocalTime } from '../../domain/review/localDate';
import { selectProgress, selectScheduledItems } from '../practiceSelectors';

const NOW = new Date(2027, 0, 10, 12);

let server;
let page;
let item;
let phone;
beforeEach(async () => {
  server = new InMemoryServer();
  page = server.addPage(
    server.addChapter().id,
    { text: 'Osmosis moves water.' },
    { status: 'approved' },
  );
  item = server.addItem(page);
  phone = await launchSignedIn(server);
});

const submitAnswer = score =>
  phone.practice.submitAnswer(
    { itemId: item.id, mode: 'typing', rawInput: 'water', confirmedText: 'water', score },
    NOW,
  );
const getErrorEntries = () => [...phone.records.getTable('errorEntries').values()];
const getScheduledItems = () => selectScheduledItems(phone.records.state.getState().tables);
const getProgress = () => selectProgress(phone.records.getTable('attempts'), getLocalTime(NOW));

test.each([
  [69, 1],
  [70, 0],
])('a score of %i creates %i error entries', (score, expectedEntryCount) => {
  submitAnswer(score);

  expect(getErrorEntries()).toHaveLength(expectedEntryCount);
});

test('stores a copy of the schedule on the server', async () => {
  submitAnswer(40);
  await phone.sync.syncNow();

  expect(server.records.list('reviewStates')).toMatchObject([{ ease: 2.18, dueAt: '2027-01-11' }]);
});

test('"I was right" takes the attempt out of the notebook', () => {
  phone.practice.setOwnGrade(submitAnswer(40), true);

  expect(getErrorEntries()).toMatchObject([{ isDismissed: true }]);
});

test("resolves all of an item's entries together", () => {
  submitAnswer(10);
  submitAnswer(20);

  phone.practice.setItemResolved(item.id, true);

  expect(getErrorEntries().map(entry => entry.resolved)).toEqual([true, true]);
});

test('leaves an ungraded attempt out of the average', () => {
  server.setOffline(true);
  submitAnswer(80);
  submitAnswer(undefined);

  expect(getProgress()).toMatchObject({ attemptCount: 2, averageScore: 80 });
});

test('grades an offline attempt on reconnect', async () => {
  server.setOffline(true);
  const attemptId = submitAnswer(undefined);

  server.setOffline(false);

  await waitFor(() =>
    expect(phone.records.getRecord('attempts', attemptId).score).toBe(server.grade.score),
  );
});

test('creates the error entry when the grading response was lost', async () => {
  server.grade = { score: 40, feedback: '' };
  server.failRequests('POST /grade', 'lostResponse');

  submitAnswer(undefined);

  await waitFor(() => expect(getErrorEntries()).toHaveLength(1));
});

test('takes an item whose source changed off the schedule', async () => {
  submitAnswer(40);

  server.records.update('practiceItems', item.id, { isSourceChanged: true });
  await phone.sync.syncNow();

  expect(getScheduledItems()).toEqual([]);
});

test("drops a deleted chapter's attempts from the progress", () => {
  submitAnswer(40);

  phone.library.deleteChapter(page.chapterId);

  expect(getProgress()).toMatchObject({ attemptCount: 0, streakDayCount: 0 });
});
