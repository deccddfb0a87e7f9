import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { ModalLayer } from '.';

const SiblingModals = ({ visibleName }: { visibleName: string }) =>
  ['first', 'second'].map(name => (
    <ModalLayer key={name} position="bottom" isVisible={name === visibleName} onClose={jest.fn()}>
      <Text>{name}</Text>
    </ModalLayer>
  ));

it('presents a modal only after its sibling has closed', async () => {
  render(<SiblingModals visibleName="first" />);

  screen.rerender(<SiblingModals visibleName="second" />);

  expect(screen.queryByText('second')).toBeNull();
  expect(await screen.findByText('second')).toBeOnTheScreen();
  expect(screen.queryByText('first')).toBeNull();
});

it('presents a modal after an open sibling was unmounted', async () => {
  render(
    <View>
      <SiblingModals key="before" visibleName="first" />
    </View>,
  );

  screen.rerender(
    <View>
      <SiblingModals key="after" visibleName="second" />
    </View>,
  );

  expect(await screen.findByText('second')).toBeOnTheScreen();
});

describe('a backdrop press', () => {
  const pressBackdrop = async () => {
    const onClose = jest.fn();
    render(
      <ModalLayer position="bottom" isVisible onClose={onClose}>
        <Text>Rename</Text>
      </ModalLayer>,
    );
    fireEvent.press(await screen.findByTestId('modal-backdrop'));
    return onClose;
  };

  it('closes the modal', async () => {
    expect(await pressBackdrop()).toHaveBeenCalled();
  });

  it('only dismisses an open keyboard', async () => {
    jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);

    expect(await pressBackdrop()).not.toHaveBeenCalled();
    expect(KeyboardController.dismiss).toHaveBeenCalled();
  });
});
