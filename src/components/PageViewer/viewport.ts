import type { Bounds, Point } from '../../domain/proofreading';
import type { Size } from './pageGeometry';

/** Four screen points for each pixel of the photo. */
const MAX_SCALE = 8;
/** Below this height of a word's box, in points, revealing a word also zooms in. */
const MIN_READABLE_LINE_HEIGHT = 8;
const COMFORTABLE_LINE_HEIGHT = 13;
const FRAME_MARGIN = 12;

/** A canvas point `p` appears in the frame at `p * scale + (x, y)`. */
export interface Viewport extends Point {
  scale: number;
}

const clampScale = (scale: number, canvas: Size, frame: Size): number => {
  'worklet';
  const wholePageScale = Math.min(frame.width / canvas.width, frame.height / canvas.height);
  return Math.max(wholePageScale, Math.min(scale, MAX_SCALE));
};

/** The offsets at which the canvas covers the frame; a shorter canvas is centred. */
export const getOffsetRange = (canvasLength: number, frameLength: number): [number, number] => {
  'worklet';
  const excessLength = frameLength - canvasLength;
  return excessLength > 0 ? [excessLength / 2, excessLength / 2] : [excessLength, 0];
};

/** Returns the allowed viewport nearest to showing `canvasPoint` at `framePoint`. */
export const anchorViewport = (
  canvasPoint: Point,
  framePoint: Point,
  requestedScale: number,
  canvas: Size,
  frame: Size,
): Viewport => {
  'worklet';
  const scale = clampScale(requestedScale, canvas, frame);
  const [minX, maxX] = getOffsetRange(canvas.width * scale, frame.width);
  const [minY, maxY] = getOffsetRange(canvas.height * scale, frame.height);
  return {
    scale,
    x: Math.min(Math.max(framePoint.x - canvasPoint.x * scale, minX), maxX),
    y: Math.min(Math.max(framePoint.y - canvasPoint.y * scale, minY), maxY),
  };
};

export const locateOnCanvas = (framePoint: Point, { x, y, scale }: Viewport): Point => {
  'worklet';
  return { x: (framePoint.x - x) / scale, y: (framePoint.y - y) / scale };
};

const getScaleToFitWidth = (bounds: Bounds, frame: Size): number =>
  (frame.width - 2 * FRAME_MARGIN) / (bounds.right - bounds.left);

/** Shows the top of `bounds` across the frame's width, or larger if that leaves the frame unfilled. */
export const fitBoundsWidth = (bounds: Bounds, canvas: Size, frame: Size): Viewport =>
  anchorViewport(
    { x: bounds.left, y: bounds.top },
    { x: FRAME_MARGIN, y: FRAME_MARGIN },
    // A page with a few words is not blown up past twice its width.
    Math.max(
      frame.width / canvas.width,
      frame.height / canvas.height,
      Math.min(getScaleToFitWidth(bounds, frame), (2 * frame.width) / canvas.width),
    ),
    canvas,
    frame,
  );

/** Centres `bounds` at `scale`, or at a smaller one if that is needed to fit their width. */
export const centreBounds = (
  bounds: Bounds,
  scale: number,
  canvas: Size,
  frame: Size,
): Viewport => {
  const fittedScale = Math.min(scale, getScaleToFitWidth(bounds, frame));
  const visibleHeight = (frame.height - 2 * FRAME_MARGIN) / fittedScale;
  const centre = {
    x: (bounds.left + bounds.right) / 2,
    y: bounds.top + Math.min(bounds.bottom - bounds.top, visibleHeight) / 2,
  };
  const frameCentre = { x: frame.width / 2, y: frame.height / 2 };
  return anchorViewport(centre, frameCentre, fittedScale, canvas, frame);
};

/** Returns a viewport in which `bounds` can be read, moving only along an axis that needs it. */
export const revealBounds = (
  current: Viewport,
  bounds: Bounds,
  lineHeight: number,
  canvas: Size,
  frame: Size,
): Viewport => {
  const isReadable = lineHeight * current.scale >= MIN_READABLE_LINE_HEIGHT;
  const scale = isReadable ? current.scale : COMFORTABLE_LINE_HEIGHT / lineHeight;
  const centred = centreBounds(bounds, scale, canvas, frame);
  if (centred.scale !== current.scale) {
    return centred;
  }
  const isWithin = (start: number, end: number, offset: number, length: number, margin: number) =>
    start * scale + offset >= margin && end * scale + offset <= length - margin;
  return {
    scale,
    x: isWithin(bounds.left, bounds.right, current.x, frame.width, 0) ? current.x : centred.x,
    y: isWithin(bounds.top, bounds.bottom, current.y, frame.height, 2 * FRAME_MARGIN)
      ? current.y
      : centred.y,
  };
};

/** Centres `bounds` vertically at the current scale, and pans sideways only to another column. */
export const followBounds = (
  current: Viewport,
  bounds: Bounds,
  canvas: Size,
  frame: Size,
): Viewport => ({
  ...revealBounds(current, bounds, Infinity, canvas, frame),
  y: centreBounds(bounds, current.scale, canvas, frame).y,
});

/** Keeps the same width of the page in view when the frame changes size. */
export const resizeViewport = (
  current: Viewport,
  canvas: Size,
  previousFrame: Size,
  frame: Size,
): Viewport => {
  const topLeft = { x: 0, y: 0 };
  const scale = (current.scale * frame.width) / previousFrame.width;
  return anchorViewport(locateOnCanvas(topLeft, current), topLeft, scale, canvas, frame);
};
