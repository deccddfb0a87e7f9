import { fireEvent, screen } from '@testing-library/react-native';

import {
  CLEAN_PAGE,
  getWord,
  MISREAD_PAGE,
  renderPageReview,
  typeAndSave,
} from '../../../../test/fixtures/pageReview';
import { fillField, pressButton } from '../../../../test/pressButton';

const startEditing = async (reading = CLEAN_PAGE, fields = {}) => {
  const review = await renderPageReview([reading], fields);
  await pressButton('Edit text');
  return review;
};

const getEditor = () => screen.getByLabelText('Page text');

const placeCaret = offset =>
  fireEvent(getEditor(), 'selectionChange', {
    nativeEvent: { selection: { start: offset, end: offset } },
  });

test('editing an approved page makes it need review again', async () => {
  const { getServerPage } = await startEditing(CLEAN_PAGE, { status: 'approved' });

  await typeAndSave('Page text', 'The cell membrane.');

  expect(await getServerPage()).toMatchObject({
    editedText: 'The cell membrane.',
    status: 'needs_review',
  });
});

test('symbols are inserted at the caret, one after another', async () => {
  await startEditing({ text: 'Ca ions' });
  placeCaret(2);

  await pressButton('²');
  await pressButton('⁺');

  expect(getEditor()).toHaveDisplayValue('Ca²⁺ ions');
});

test('a symbol follows a keystroke that has not been saved yet', async () => {
  await startEditing({ text: 'C' });
  fireEvent.changeText(getEditor(), 'Ca');
  placeCaret(2);

  fireEvent.press(screen.getByLabelText('²'));
  await pressButton('Done');

  expect(getWord('Ca²')).toBeOnTheScreen();
});

test('the first key of the symbol row reaches the Greek letters', async () => {
  await startEditing({ text: '-helix' });

  await pressButton('Switch to superscripts');
  await pressButton('Switch to subscripts');
  await pressButton('Switch to Greek letters');
  await pressButton('α');

  expect(getEditor()).toHaveDisplayValue('α-helix');
});

test('Remove paragraph deletes the paragraph that holds the caret', async () => {
  await startEditing();
  placeCaret(CLEAN_PAGE.text.indexOf('thin'));

  await pressButton('Remove paragraph');

  expect(getEditor()).toHaveDisplayValue('The cell wall.');
});

test('Undo and Redo reverse an edit', async () => {
  await startEditing();
  await typeAndSave('Page text', 'Changed');

  await pressButton('Undo');
  expect(getEditor()).toHaveDisplayValue(CLEAN_PAGE.text);
  await pressButton('Redo');
  expect(getEditor()).toHaveDisplayValue('Changed');
});

test('a respelling in the editor is learned for the book', async () => {
  const { server, getServerPage } = await startEditing(MISREAD_PAGE);
  await fillField('Page text', MISREAD_PAGE.text.replace('solnte', 'solute'));

  await pressButton('Done');

  await getServerPage();
  expect(server.records.list('wordCorrections')).toMatchObject([
    { reading: 'solnte', correction: 'solute' },
  ]);
});

test('Back ends editing and stays on the page', async () => {
  await startEditing();
  await fillField('Page text', 'Typed text');

  await pressButton('Back');

  expect(getWord('Typed')).toBeOnTheScreen();
});

test('text past the limit is kept, with the limit named and Approve disabled', async () => {
  await startEditing();

  await fillField('Page text', 'x'.repeat(50_001));
  await pressButton('Done');

  expect(screen.getByText(/up to 50,000 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Approve')).toBeDisabled();
});
