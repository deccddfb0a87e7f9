export type InkPoint = readonly [x: number, y: number];

/** The path of a finger or a pen from touching the canvas to leaving it. */
export type Stroke = readonly InkPoint[];

/** Closer samples add jitter and size, and no shape. */
const MIN_POINT_DISTANCE = 1.5;
export const ERASER_RADIUS = 14;

const roundCoordinate = (value: number) => Math.round(value * 10) / 10;

export const extendStroke = (stroke: Stroke, [x, y]: InkPoint): Stroke => {
  const last = stroke.at(-1);
  if (last && Math.hypot(x - last[0], y - last[1]) < MIN_POINT_DISTANCE) {
    return stroke;
  }
  return [...stroke, [roundCoordinate(x), roundCoordinate(y)]];
};

/** SVG path data that curves through the midpoints between samples. A round cap shows a dot. */
export const formatStrokePath = (stroke: Stroke): string =>
  stroke
    .map(([x, y], index) => {
      const next = stroke[index + 1];
      if (index === 0) {
        return next ? `M${x} ${y}` : `M${x} ${y}h0.01`;
      }
      return next
        ? `Q${x} ${y} ${roundCoordinate((x + next[0]) / 2)} ${roundCoordinate((y + next[1]) / 2)}`
        : `L${x} ${y}`;
    })
    .join('');

const measureDistance = ([x, y]: InkPoint, [startX, startY]: InkPoint, [endX, endY]: InkPoint) => {
  const [deltaX, deltaY] = [endX - startX, endY - startY];
  const projection = ((x - startX) * deltaX + (y - startY) * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const fraction = Math.min(Math.max(projection || 0, 0), 1);
  return Math.hypot(x - startX - fraction * deltaX, y - startY - fraction * deltaY);
};

const isStrokeNear = (stroke: Stroke, point: InkPoint) =>
  stroke.some(
    (start, index) => measureDistance(point, start, stroke[index + 1] ?? start) <= ERASER_RADIUS,
  );

/** Removes each stroke that the eraser touches on its way, however fast it moves. */
export const eraseStrokes = (strokes: readonly Stroke[], from: InkPoint, to: InkPoint) => {
  const stepCount = Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / ERASER_RADIUS) || 1;
  const path = Array.from({ length: stepCount + 1 }, (_, step): InkPoint => {
    const fraction = step / stepCount;
    return [from[0] + fraction * (to[0] - from[0]), from[1] + fraction * (to[1] - from[1])];
  });
  return strokes.filter(stroke => !path.some(point => isStrokeNear(stroke, point)));
};

export const measureInkBounds = (strokes: readonly Stroke[]) =>
  strokes.flat().reduce(
    (bounds, [x, y]) => ({
      left: Math.min(bounds.left, x),
      top: Math.min(bounds.top, y),
      right: Math.max(bounds.right, x),
      bottom: Math.max(bounds.bottom, y),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );
