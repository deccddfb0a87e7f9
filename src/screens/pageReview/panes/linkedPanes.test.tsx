import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildBox } from '../../../../test/fixtures/buildExtraction';
import {
  cleanPage,
  getWord,
  layOutImage,
  renderPageReview,
} from '../../../../test/fixtures/pageReview';
import { fillField, pressButton } from '../../../../test/pressButton';
import { openScreen } from '../../../../test/renderApp';
import { PageViewer } from '../../../components/PageViewer';
import { lightPalette } from '../../../theme';

const selectedStyle = { backgroundColor: lightPalette.accent };
const getViewerProps = () => screen.UNSAFE_getAllByType(PageViewer).at(-1).props;

const renderEditedPage = async () => {
  const review = await renderPageReview([cleanPage]);
  await pressButton('Edit text');
  await fillField('Page text', `My note. ${cleanPage.text.replace('cell', 'cells')}`);
  await pressButton('Done');
  const [extraction] = review.server.pages.extractions.values();
  return extraction.words[1].boxes;
};

test('tapping an edited word marks and reveals its box in the image', async () => {
  const cellBoxes = await renderEditedPage();

  fireEvent.press(getWord('cells'));

  expect(getViewerProps()).toMatchObject({ selectedBoxes: cellBoxes, revealedBoxes: cellBoxes });
});

test('tapping a box in the image marks its edited word in the text', async () => {
  const [[left, top]] = await renderEditedPage();

  act(() => getViewerProps().onPressPoint({ x: left + 0.01, y: top + 0.01 }));

  expect(getWord('cells')).toHaveStyle(selectedStyle);
});

test('a tap gesture on the image selects the word under it', async () => {
  await renderPageReview([cleanPage]);
  await layOutImage();

  await act(async () => fireGestureHandler(getByGestureTestId('page-tap'), [{ x: 10, y: 5 }]));

  expect(getWord('The')).toHaveStyle(selectedStyle);
});

test('a word far into a long paragraph is the one that is marked', async () => {
  const text = Array.from({ length: 70 }, (_, index) => `word${index}`).join(' ');
  await renderPageReview([{ text }]);

  fireEvent.press(getWord('word65'));

  expect(getWord('word65')).toHaveStyle(selectedStyle);
  expect(screen.getByTestId('text-pane')).toHaveTextContent(text);
});

test('a search match opens marked', async () => {
  const { pageId } = await renderPageReview([cleanPage]);

  await openScreen('PageReview', { pageId, matchStart: 4, matchEnd: 13 });

  expect(await screen.findByText('wall.')).toHaveStyle(selectedStyle);
  expect(getViewerProps().selectedBoxes).toHaveLength(2);
});

test('moving the selection renders only the two words whose mark changes', async () => {
  await renderPageReview([cleanPage]);
  fireEvent.press(getWord('cell'));
  // React gives an element a new props object each time its parent renders.
  const listWordProps = () =>
    screen
      .getByTestId('text-pane')
      .findAllByType(Text)
      .map(element => element.props)
      .filter(props => props.onPress);
  const previousProps = listWordProps();

  fireEvent.press(getWord('thin.'));

  const renderedProps = listWordProps().filter(props => !previousProps.includes(props));
  expect(renderedProps.map(props => props.children)).toEqual(['cell', 'thin.']);
});

test('a left-out line can be restored', async () => {
  const leftOutLines = [{ text: 'Figure 2', kind: 'figure_label', box: buildBox(0, 0.9, 1, 0.1) }];
  const { getServerPage } = await renderPageReview([{ ...cleanPage, leftOutLines }]);

  fireEvent.press(screen.getByText('1 line left out'));
  await pressButton('Restore “Figure 2”');

  expect((await getServerPage()).editedText).toBe(`${cleanPage.text}\n\nFigure 2`);
  expect(screen.queryByText('1 line left out')).not.toBeOnTheScreen();
});
