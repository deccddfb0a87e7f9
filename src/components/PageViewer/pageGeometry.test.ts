import { toCanvasPoint, toImagePoint } from './pageGeometry';

const buildImage = rotation => ({ uri: 'file:///page.jpg', width: 1000, height: 2000, rotation });

test('a quarter turn takes the top-left corner to the top right', () => {
  expect(toCanvasPoint({ x: 0, y: 0 }, buildImage(90))).toEqual({ x: 1000, y: 0 });
});

test.each([0, 90, 180, 270])('a tap maps back to the stored image at %d degrees', rotation => {
  const image = buildImage(rotation);
  const point = { x: 0.25, y: 0.125 };
  expect(toImagePoint(toCanvasPoint(point, image), image)).toEqual(point);
});
