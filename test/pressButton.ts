import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled button with this accessible name, and presses it. */
export const pressButton = async (name: string | RegExp): Promise<void> => {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
};

/** Waits for the field with this label, and replaces its text. */
export const fillField = async (label: string, text: string): Promise<void> => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
};

/** Also flushes the promises and state updates that the press starts. */
export const pressButtonAndFlush = async (name: string | RegExp): Promise<void> => {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
};
