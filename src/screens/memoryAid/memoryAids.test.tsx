import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import { fillField, pressButton } from '../../../test/pressButton';
import { openScreen, renderApp, restartApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';
import { createMemoryAid } from '../../../test/server/routes/createMemoryAidRoutes';
import { EMPTY_AID_TEXT, type AidText, type AidType } from '../../domain/memoryAid/aidText';

const mnemonic = { title: 'Mitosis', body: 'Pandas munch.', terms: ['prophase', 'metaphase'] };
const palace = {
  title: 'My flat',
  loci: [
    { order: 0, place: 'Door', item: 'Oxygen drifts in' },
    { order: 1, place: 'Sink', item: 'Water creeps' },
  ],
};

let server: InMemoryServer;
let chapterId: string;

beforeEach(() => {
  server = new InMemoryServer();
  chapterId = server.addChapter().id;
});

const listAids = () => server.records.list('memoryAids');

const openTab = async () => {
  const app = await renderApp(server);
  await openScreen('Chapter', { chapterId, tab: 'memoryAids' });
  return { ...app, syncNow: () => act(() => app.sync.syncNow()) };
};

const openAid = async (type: AidType, text: Partial<AidText> & { title: string }) => {
  const newAid = { chapterId, type, text: { ...EMPTY_AID_TEXT, ...text } };
  const { id } = createMemoryAid(server.records, createUuid(), newAid);
  const app = await openTab();
  await pressButton(new RegExp(text.title));
  return { ...app, id };
};

describe('editing', () => {
  test('keeps text typed offline through a restart without Save', async () => {
    const app = await openTab();
    act(() => server.setOffline(true));
    await pressButton(/Story/);
    await fillField('Your story', 'An ostrich');
    await fillField('Your story', 'An ostrich wades in.');
    await act(() => app.records.save());

    await restartApp(app);
    await openScreen('Chapter', { chapterId, tab: 'memoryAids' });

    expect(await screen.findByText('An ostrich wades in.')).toBeOnTheScreen();
    act(() => server.setOffline(false));
    await waitFor(() => expect(listAids()).toMatchObject([{ body: 'An ostrich wades in.' }]));
  });

  test('creates nothing when an empty editor is left', async () => {
    const app = await openTab();
    await pressButton(/Memory palace/);
    await pressButton('Add a place');

    await pressButton('Back');

    expect(app.records.getTable('memoryAids').size).toBe(0);
  });

  test('restores a removed locus at its index with Undo', async () => {
    const app = await openAid('palace', palace);
    await pressButton('Edit');
    await pressButton('Remove Door');

    await pressButton('Undo');

    await app.syncNow();
    expect(listAids()[0]?.loci).toEqual(palace.loci);
  });

  test('renumbers loci that are moved', async () => {
    const app = await openAid('palace', palace);
    await pressButton('Edit');

    fireEvent(await screen.findByLabelText('Reorder Sink'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });

    await app.syncNow();
    expect(listAids()[0]?.loci).toMatchObject([
      { order: 0, place: 'Sink' },
      { order: 1, place: 'Door' },
    ]);
  });

  test('saves the text as a new aid if another device deletes the one being edited', async () => {
    const app = await openAid('mnemonic', mnemonic);
    await pressButton('Edit');
    server.records.delete('memoryAids', app.id);
    await app.syncNow();

    await pressButton('Save');

    await app.syncNow();
    expect(listAids()).toMatchObject([mnemonic]);
  });

  test('deletes an aid after confirmation', async () => {
    await openAid('mnemonic', mnemonic);

    await pressButton('Delete memory aid');
    await pressButton('Delete');

    expect(await screen.findByText('Make it stick')).toBeOnTheScreen();
    await waitFor(() => expect(listAids()).toEqual([]));
  });

  test.each([
    ['Keep this device’s text', 'Pirates mend.'],
    ['Use the other device’s text', 'Poodles march.'],
  ])('settles a conflict with "%s"', async (choice, expectedBody) => {
    const app = await openAid('mnemonic', mnemonic);
    await pressButton('Edit');
    server.records.update('memoryAids', app.id, { body: 'Poodles march.', revision: 2 });
    await app.syncNow();
    await fillField('Your sentence', 'Pirates mend.');
    await app.syncNow();

    await pressButton('Compare');
    await pressButton(choice);

    await app.syncNow();
    expect(screen.getByLabelText('Your sentence')).toHaveDisplayValue(expectedBody);
    expect(listAids()[0]?.body).toBe(expectedBody);
  });
});

describe('reading', () => {
  test('hides each item of a walk-through until it is tapped', async () => {
    await openAid('palace', palace);
    await pressButton('Walk through');
    expect(screen.queryByText('Oxygen drifts in')).toBeNull();

    await pressButton('Reveal: Door');
    expect(screen.getByText('Oxygen drifts in')).toBeOnTheScreen();

    await pressButton('Next place');
    expect(screen.queryByText('Water creeps')).toBeNull();
  });

  test('hides the terms of a story until they are tapped', async () => {
    await openAid('story', { title: 'Heist', body: 'Osmosis wades in.', terms: ['osmosis'] });
    await pressButton('Test yourself');
    expect(screen.queryByText('Osmosis')).toBeNull();

    await pressButton('Reveal the hidden term');

    expect(screen.getByText('Osmosis')).toBeOnTheScreen();
  });
});

describe('Generate', () => {
  const pageText = 'Prophase comes before metaphase.';
  const draftText = { ...EMPTY_AID_TEXT, ...mnemonic, body: 'Plumbers moo.', isGenerated: true };
  const listDraftRequests = () =>
    server.requests.filter(({ routeName }) => routeName === 'PUT /memory-aid-drafts/{id}');

  const prepareEngine = () => {
    server.addPage(chapterId, { text: pageText }, { status: 'approved' });
    server.aidEngine.suggestions = { terms: mnemonic.terms, lists: [] };
    server.aidEngine.draft = { status: 'complete', text: draftText };
  };

  const openGenerator = async () => {
    const app = await openTab();
    await pressButton(/Mnemonic/);
    await pressButton('Generate');
    return app;
  };

  const startDraft = async () => {
    const app = await openGenerator();
    await pressButton('metaphase');
    await pressButton('prophase');
    await pressButton('Generate draft');
    return app;
  };

  test('needs an approved page', async () => {
    await openGenerator();

    expect(screen.getByText('Approve at least one page')).toBeOnTheScreen();
  });

  test('leads to the Pages tab when no page is approved', async () => {
    await openGenerator();

    await pressButton('Go to pages');

    expect(await screen.findByRole('tab', { name: 'Pages', selected: true })).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    await openTab();
    await pressButton(/Mnemonic/);

    act(() => server.setOffline(true));

    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
    expect(screen.getByText(/^Needs internet connection/)).toBeOnTheScreen();
  });

  test('drafts from the terms in the order chosen, and stores nothing until Save', async () => {
    prepareEngine();
    const app = await startDraft();

    expect(await screen.findByDisplayValue('Plumbers moo.')).toBeOnTheScreen();
    expect(screen.getByText(/AI can be wrong/)).toBeOnTheScreen();
    expect(listDraftRequests()).toMatchObject([{ body: { terms: ['metaphase', 'prophase'] } }]);
    expect(app.records.getTable('memoryAids').size).toBe(0);

    await pressButton('Save');
    await waitFor(() => expect(listAids()).toMatchObject([draftText]));
  });

  test('asks before leaving an unsaved draft', async () => {
    prepareEngine();
    await startDraft();
    await screen.findByDisplayValue('Plumbers moo.');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  test('preselects the terms of a passage', async () => {
    prepareEngine();
    await openGenerator();
    fireEvent.press(screen.getByText('A passage'));
    fireEvent.press(await screen.findByText(pageText));
    await pressButton('Use this passage');

    await pressButton('Generate draft');

    await screen.findByDisplayValue('Plumbers moo.');
    expect(listDraftRequests()).toMatchObject([
      { body: { terms: mnemonic.terms, passage: pageText } },
    ]);
  });

  test('never overwrites what the learner wrote', async () => {
    prepareEngine();
    await openAid('mnemonic', mnemonic);
    await pressButton('Edit');
    await pressButton('Generate');
    await pressButton('Generate draft');

    await pressButton('Save');

    await waitFor(() => expect(listAids()).toMatchObject([mnemonic, draftText]));
  });

  test('deletes the job on Stop, and keeps the chosen terms', async () => {
    prepareEngine();
    server.aidEngine.draft = { status: 'pending' };
    await startDraft();

    await pressButton('Stop');

    await waitFor(() => expect(server.countRequests('DELETE /memory-aid-drafts/{id}')).toBe(1));
    expect(screen.getByText('2 terms chosen')).toBeOnTheScreen();
  });

  test('names the cause of a failed job', async () => {
    prepareEngine();
    server.aidEngine.draft = { status: 'failed', failureCode: 'draft_failed' };

    await startDraft();

    expect(await screen.findByText(/The draft couldn’t be written/)).toBeOnTheScreen();
  });
});
