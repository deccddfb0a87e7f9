import { createGridLayout, findNearestCell, getCellOrigin } from './gridLayout';

const layout = createGridLayout(320, 0.5);

test('three columns and their gaps fill a narrow phone', () => {
  expect(layout).toEqual({ columnCount: 3, cellWidth: 100, cellHeight: 200 });
});

test('the fourth cell starts the second row', () => {
  expect(getCellOrigin(layout, 3)).toEqual({ x: 0, y: 210 });
});

test.each([
  ['near a cell', { x: 120, y: 190 }, 4],
  ['above and left of the grid', { x: -300, y: -300 }, 0],
  ['right of the first row', { x: 900, y: 0 }, 2],
  ['past the last cell', { x: 220, y: 900 }, 4],
])('findNearestCell handles a tile %s', (_name, origin, expectedIndex) => {
  expect(findNearestCell(layout, origin, 5)).toBe(expectedIndex);
});
