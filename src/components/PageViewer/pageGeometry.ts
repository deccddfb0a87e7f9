import {
  getBounds,
  listCorners,
  type Bounds,
  type Point,
  type Quadrilateral,
} from '../../domain/proofreading';

/** At two pixels a point, no phone decodes the image below its full resolution. */
const PIXELS_PER_POINT = 2;

export interface Size {
  width: number;
  height: number;
}

export interface PageImage extends Size {
  /** A local file. */
  uri: string;
  /** Clockwise degrees, a multiple of 90. */
  rotation: number;
}

/** The size of the unrotated image in canvas points. */
export const getImageSize = (image: PageImage): Size => ({
  width: image.width / PIXELS_PER_POINT,
  height: image.height / PIXELS_PER_POINT,
});

/** The size of the rotated image in canvas points. */
export const getCanvasSize = (image: PageImage): Size => {
  const { width, height } = getImageSize(image);
  return image.rotation % 180 === 0 ? { width, height } : { width: height, height: width };
};

const rotatePoint = (point: Point, degrees: number): Point =>
  degrees % 360 === 0 ? point : rotatePoint({ x: 1 - point.y, y: point.x }, degrees - 90);

export const toCanvasPoint = (imagePoint: Point, image: PageImage): Point => {
  const { width, height } = getCanvasSize(image);
  const { x, y } = rotatePoint(imagePoint, image.rotation);
  return { x: x * width, y: y * height };
};

export const toImagePoint = ({ x, y }: Point, image: PageImage): Point => {
  const { width, height } = getCanvasSize(image);
  return rotatePoint({ x: x / width, y: y / height }, 360 - image.rotation);
};

export const getCanvasBounds = (boxes: readonly Quadrilateral[], image: PageImage): Bounds =>
  getBounds(boxes.flatMap(listCorners).map(corner => toCanvasPoint(corner, image)));

export interface CanvasRectangle extends Size {
  centre: Point;
  angleRadians: number;
}

/** Returns the rotated rectangle that covers `box`; `height` is across the line of text. */
export const getCanvasRectangle = (box: Quadrilateral, image: PageImage): CanvasRectangle => {
  const origin = { x: 0, y: 0 };
  const [topLeft = origin, topRight = origin, bottomRight = origin] = listCorners(box).map(corner =>
    toCanvasPoint(corner, image),
  );
  return {
    centre: { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 },
    width: Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y),
    height: Math.hypot(bottomRight.x - topRight.x, bottomRight.y - topRight.y),
    angleRadians: Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x),
  };
};
