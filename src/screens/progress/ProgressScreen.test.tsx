import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

const openProgress = async scoresByDaysAgo => {
  const server = new InMemoryServer();
  const item = server.addItem(server.addPage(server.addChapter().id, { text: 'Osmosis' }));
  scoresByDaysAgo.forEach((scores, daysAgo) =>
    scores.forEach(score => server.addAttempt(item, { score }, daysAgo)),
  );
  await renderApp(server);
  fireEvent.press(screen.getByRole('tab', { name: 'Progress' }));
};

test('computes every figure from the attempts', async () => {
  await openProgress([[100], [80, 75], [], [70]]);

  const cards = await screen.findAllByLabelText(
    /^(Streak|Average score|Reviews completed|Attempts):/,
  );

  expect(cards.map(card => card.props.accessibilityLabel ?? card.props['aria-label'])).toEqual([
    'Streak: 2 days',
    'Average score: 81',
    'Reviews completed: 1',
    'Attempts: 4',
  ]);
});

test("steps to an earlier day's count with a screen reader", async () => {
  await openProgress([[100], [80, 75]]);

  fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByText(/ · 2 attempts$/)).toBeOnTheScreen();
});
