import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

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
