import fc from 'fast-check';
import { expect, Learner, test } from '../support';
import { SimulatedPhone } from './SimulatedPhone';

const RUN_COUNT = Number(process.env.CONVERGENCE_RUN_COUNT ?? 8);

const STEP_WEIGHTS = {
  editPage: 8,
  approvePage: 2,
  answerItem: 3,
  renameChapter: 1,
  movePage: 1,
  deletePage: 0.5,
  deleteChapter: 0.5,
  sync: 4,
  syncWithFault: 6,
  mergeConflicts: 2,
  restart: 2,
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action),
      weight: weight * 2,
    })),
  ),
  phoneIndex: fc.nat(1),
  targetIndex: fc.nat(2),
  isApplied: fc.boolean(),
});

/** Runs the steps on two phones, and records what the learner typed and deleted. */
const runScenario = async steps => {
  const learner = await Learner.create();
  const { bookId, chapterId } = await learner.createChapter();
  const pages = await learner.importPdf(chapterId);
  const firstPhone = await SimulatedPhone.signIn(learner.headers);
  const item = { chapterId, mode: 'typing', prompt: 'Why?', sourcePageIds: [], passageText: '' };
  const itemId = firstPhone.practice.createItem(item);
  await firstPhone.sync();
  const phones = [firstPhone, await SimulatedPhone.signIn(learner.headers)];
  const typedWords = [];
  const attemptIds = [];
  const deletablePageIds = new Set();

  for (const [stepIndex, { action, phoneIndex, targetIndex, isApplied }] of steps.entries()) {
    const phone = phones[phoneIndex];
    const page = phone.records.getRecord('pages', pages[targetIndex].id);
    const word = `typed${stepIndex}`;
    if (action === 'sync' || action === 'syncWithFault') {
      await phone.sync(action === 'sync' ? undefined : { requestIndex: targetIndex, isApplied });
    } else if (action === 'restart') {
      await phone.restart();
    } else if (action === 'mergeConflicts') {
      await phone.mergeConflicts();
    } else if (action === 'renameChapter') {
      phone.library.renameChapter(chapterId, word);
    } else if (action === 'answerItem') {
      const answer = { itemId, mode: 'typing', rawInput: word, confirmedText: word };
      attemptIds.push(phone.practice.submitAnswer({ ...answer, score: isApplied ? 100 : 0 }));
    } else if (page && (action === 'editPage' || action === 'approvePage')) {
      await phone.appendText(page.id, word, action === 'approvePage');
      typedWords.push({ pageId: page.id, word });
    } else if (page && action === 'movePage' && !page.wasApproved) {
      const destinationId = phone.library.createChapter(bookId, word);
      phone.records.updateRecord('pages', page.id, { chapterId: destinationId });
    } else if (page && action === 'deletePage') {
      phone.records.deleteRecord('pages', page.id);
      deletablePageIds.add(page.id);
    } else if (page && action === 'deleteChapter' && page.chapterId !== chapterId) {
      phone.library.deleteChapter(page.chapterId);
      deletablePageIds.add(page.id);
    }
  }

  for (const phone of [...phones, ...phones]) {
    await phone.sync();
    await phone.mergeConflicts();
    // A move is refused when the other phone approved the page first; the learner discards it.
    phone.records.update(({ outbox }) => ({
      outbox: outbox.filter(entry => entry.failureCode !== 'page_move_after_approval'),
    }));
    await phone.sync();
  }
  phones.push(await SimulatedPhone.signIn(learner.headers));
  const snapshots = await Promise.all(phones.map(phone => phone.readSnapshot()));
  await Promise.all(phones.map(phone => phone.stop()));
  return { snapshots, typedWords, attemptIds, deletablePageIds };
};

test('two phones converge after random edits, deletions, lost responses and restarts, with nothing lost', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }),
    async steps => {
      const { snapshots, typedWords, attemptIds, deletablePageIds } = await runScenario(steps);

      const [firstSnapshot, secondSnapshot, freshSnapshot] = snapshots;
      expect(firstSnapshot).toEqual(freshSnapshot);
      expect(secondSnapshot).toEqual(freshSnapshot);
      const lostWords = typedWords.filter(({ pageId, word }) => {
        const text = freshSnapshot.texts.get(pageId);
        return text === undefined
          ? !deletablePageIds.has(pageId)
          : !text.split(/\s+/).includes(word);
      });
      expect(lostWords).toEqual([]);
      expect([...freshSnapshot.attempts.keys()].sort()).toEqual(attemptIds.sort());
    },
  );

  await fc.assert(property, { seed: 1, numRuns: RUN_COUNT, endOnFailure: true });
});
