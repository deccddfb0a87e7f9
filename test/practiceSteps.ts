import { act, fireEvent, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_TIMEOUT_MS } from '../src/screens/practice/inputs/GiveUpButton';
import { fillField, pressButton } from './pressButton';
import type { InMemoryServer } from './server';

export const OSMOSIS_TEXT = 'Osmosis is the diffusion of water. It needs no energy.';

export const addApprovedPage = (
  server: InMemoryServer,
  chapterId: string,
  text = OSMOSIS_TEXT,
  pageLabel = '84',
) => server.addPage(chapterId, { text, pageLabel }, { status: 'approved' });

export const submitAnswer = async (text: string): Promise<void> => {
  await fillField('Your answer', text);
  await pressButton('Submit');
};

/** Presses "Don't know" once its double-tap timeout has elapsed. */
export const pressGiveUp = async (): Promise<void> => {
  await screen.findByRole('button', { name: 'Don’t know' });
  await act(() => new Promise<void>(resolve => setTimeout(resolve, 2 * DOUBLE_TAP_TIMEOUT_MS)));
  await pressButton('Don’t know');
};

export const chooseOption = async (name: string): Promise<void> => {
  fireEvent.press(await screen.findByRole('radio', { name }));
};

export const findScore = (score: number) => screen.findByLabelText(`Score ${score} out of 100`);
