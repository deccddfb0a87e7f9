import { act, fireEvent, screen } from '@testing-library/react-native';
import { holdItemReads } from '../../test/holdItemReads';
import { renderApp, restartApp } from '../../test/renderApp';
import { InMemoryServer } from '../../test/server';

describe('before the deferred tables are read', () => {
  let finishItemReads;

  beforeEach(async () => {
    const server = new InMemoryServer();
    const chapter = server.addChapter('Cells', server.addBook('Biology').id);
    server.addItem(server.addPage(chapter.id, { text: 'Osmosis' }));
    const app = await renderApp(server);

    finishItemReads = holdItemReads(app.openDatabase);
    await restartApp(app);
  });

  afterEach(() => act(async () => finishItemReads()));

  test('the Library shows its books', () => {
    expect(screen.getByText('Biology')).toBeOnTheScreen();
  });

  test('another tab shows as loading, not as empty', () => {
    fireEvent.press(screen.getByRole('tab', { name: 'Progress' }));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText('Attempts per day')).not.toBeOnTheScreen();
  });

  test('an opened screen shows its content after the read', async () => {
    fireEvent.press(screen.getByText('Biology'));

    await act(async () => finishItemReads());

    expect(await screen.findByText('Cells')).toBeOnTheScreen();
  });
});
