import { eraseStrokes, extendStroke, formatStrokePath } from './strokes';

const createVerticalStroke = x => [
  [x, 0],
  [x, 100],
];

test('drops a sample that barely moved', () => {
  expect(extendStroke([[10, 10]], [10.5, 10.5])).toEqual([[10, 10]]);
});

test('rounds a sample to a tenth of a point', () => {
  expect(extendStroke([], [1.2345, 6.789])).toEqual([[1.2, 6.8]]);
});

test('curves through the midpoints and ends at the last sample', () => {
  expect(
    formatStrokePath([
      [0, 0],
      [10, 0],
      [10, 10],
    ]),
  ).toBe('M0 0Q10 0 10 5L10 10');
});

test('gives a dot a length, so that its cap is drawn', () => {
  expect(formatStrokePath([[3, 4]])).toBe('M3 4h0.01');
});

test('erases the strokes that a fast movement crosses between two samples', () => {
  const strokes = [50, 150, 300].map(createVerticalStroke);

  expect(eraseStrokes(strokes, [0, 50], [200, 50])).toEqual([createVerticalStroke(300)]);
});

test('erases a dot with a tap', () => {
  expect(eraseStrokes([[[5, 5]]], [8, 8], [8, 8])).toEqual([]);
});
