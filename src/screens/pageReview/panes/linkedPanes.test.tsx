import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildBox } from '../../../../test/fixtures/buildExtraction';
import {
  CLEAN_PAGE,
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
  const review = await renderPageReview([CLEAN_PAGE]);
  await pressButton('Edit text');
  await fillField('Page text', `My note. ${CLEAN_PAGE.text.replace('cell', 'cells')}`);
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
  await renderPageReview([CLEAN_PAGE]);
  await layOutImage();

  await act(async () => fireGestureHandler(getByGestureTestId('page-tap'), [{ x: 10, y: 5 }]));

  expect(getWord('The')).toHaveStyle(selectedStyle);
});

describe('a long page', () => {
  const text = Array.from({ length: 1000 }, (_, index) => `word${index}`).join(' ');
  const createLayoutEvent = height => ({
    nativeEvent: { layout: { x: 0, y: 0, width: 375, height } },
  });

  test('shows its whole text, with separate words only around the pane', async () => {
    await renderPageReview([{ text }]);

    expect(screen.getByTestId('text-pane')).toHaveTextContent(text);
    expect(screen.queryByText('word990')).not.toBeOnTheScreen();
  });

  test('marks a word that has been scrolled to', async () => {
    await renderPageReview([{ text }]);
    const pane = screen.getByTestId('text-pane');
    fireEvent(pane, 'layout', createLayoutEvent(300));
    fireEvent(screen.getByText(text), 'layout', createLayoutEvent(5000));
    fireEvent.scroll(pane, { nativeEvent: { contentOffset: { y: 4700 } } });

    fireEvent.press(getWord('word990'));

    expect(getWord('word990')).toHaveStyle(selectedStyle);
  });
});

test('a search match opens marked', async () => {
  const { pageId } = await renderPageReview([CLEAN_PAGE]);

  await openScreen('PageReview', { pageId, matchStart: 4, matchEnd: 13 });

  expect(await screen.findByText('wall.')).toHaveStyle(selectedStyle);
  expect(getViewerProps().selectedBoxes).toHaveLength(2);
});

test('moving the selection renders only the two words whose mark changes', async () => {
  await renderPageReview([CLEAN_PAGE]);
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
  const { getServerPage } = await renderPageReview([{ ...CLEAN_PAGE, leftOutLines }]);

  fireEvent.press(screen.getByText('1 line left out'));
  await pressButton('Restore “Figure 2”');

  expect((await getServerPage()).editedText).toBe(`${CLEAN_PAGE.text}\n\nFigure 2`);
  expect(screen.queryByText('1 line left out')).not.toBeOnTheScreen();
});
