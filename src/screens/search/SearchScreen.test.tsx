import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../test/pressButton';
import { renderApp, restartApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

let server: InMemoryServer;
let pageId: string;

beforeEach(() => {
  server = new InMemoryServer();
  const chapter = server.addChapter();
  pageId = server.addPage(chapter.id, { text: 'A pump moves Ca²⁺ out.', pageLabel: '84' }).id;
  server.addPage(chapter.id, { text: 'Water moves by osmosis.', pageLabel: '85' });
});

const searchFor = async (query: string) => {
  await pressButton('Search your pages');
  await fillField('Search your pages', query);
};

it('finds stored text offline after a restart', async () => {
  const app = await renderApp(server);
  await app.records.save();
  server.setOffline(true);
  await restartApp(app);

  await searchFor('ca2+');

  expect(await screen.findByText('Found on 1 page')).toBeOnTheScreen();
  expect(screen.getByText('p. 84')).toBeOnTheScreen();
});

it('opens the page with the match selected', async () => {
  await renderApp(server);
  await searchFor('ca2+');

  await pressButton(/A pump moves/);

  expect(await screen.findByText('Correct “Ca²⁺”')).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await renderApp(server);

  await searchFor('mitosis');

  expect(await screen.findByText(/No page contains “mitosis”/)).toBeOnTheScreen();
});

it('follows an edit to a page', async () => {
  await renderApp(server);
  await searchFor('osmosis');
  await screen.findByText('Found on 1 page');

  server.pages.writeText(pageId, { text: 'Osmosis needs no pump.' });

  expect(await screen.findByText('Found on 2 pages')).toBeOnTheScreen();
});
