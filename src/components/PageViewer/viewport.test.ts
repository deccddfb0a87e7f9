import {
  anchorViewport,
  followBounds,
  locateOnCanvas,
  resizeViewport,
  revealBounds,
} from './viewport';

const canvas = { width: 750, height: 1000 };
const frame = { width: 375, height: 200 };
const top = { x: 0, y: 0, scale: 0.5 };
const buildBounds = (left, boundsTop) => ({
  left,
  top: boundsTop,
  right: left + 60,
  bottom: boundsTop + 30,
});

test('zooming keeps the anchored point under the fingers', () => {
  const viewport = anchorViewport({ x: 400, y: 500 }, { x: 100, y: 80 }, 2, canvas, frame);
  expect(locateOnCanvas({ x: 100, y: 80 }, viewport)).toEqual({ x: 400, y: 500 });
});

test('the page cannot be dragged out of the frame', () => {
  const viewport = anchorViewport({ x: 0, y: 0 }, { x: 300, y: -5000 }, 1, canvas, frame);
  expect(viewport).toEqual({ x: 0, y: -800, scale: 1 });
});

test('zooming out stops at the whole page, centred', () => {
  const viewport = anchorViewport({ x: 0, y: 0 }, { x: 0, y: 0 }, 0.01, canvas, frame);
  expect(viewport).toEqual({ x: 112.5, y: 0, scale: 0.2 });
});

test('revealing a visible word does not move the page', () => {
  expect(revealBounds(top, buildBounds(100, 100), 30, canvas, frame)).toEqual(top);
});

test('revealing a word below the frame centres it vertically', () => {
  const viewport = revealBounds(top, buildBounds(100, 600), 30, canvas, frame);
  expect(locateOnCanvas({ x: 0, y: 100 }, viewport)).toEqual({ x: 0, y: 615 });
});

test('revealing small print zooms in', () => {
  expect(revealBounds(top, buildBounds(100, 100), 10, canvas, frame).scale).toBe(1.3);
});

test('following small print centres it without zooming', () => {
  const viewport = followBounds(top, buildBounds(100, 285), canvas, frame);
  expect(viewport).toEqual({ x: 0, y: -50, scale: 0.5 });
});

test('a frame of half the width shows the same part of the page', () => {
  const zoomed = { x: -100, y: -200, scale: 1 };
  const viewport = resizeViewport(zoomed, canvas, frame, { width: 187.5, height: 200 });
  expect(viewport).toEqual({ x: -50, y: -100, scale: 0.5 });
});
