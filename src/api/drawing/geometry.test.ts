import { clipPolyline, createLine } from './geometry';

const BOUNDS = { x: 0, y: 0, width: 10, height: 10 };

test('cuts a line at both edges of the bounds', () => {
  expect(clipPolyline(createLine(-5, 5, 15, 5), BOUNDS)).toEqual([createLine(0, 5, 10, 5)]);
});

test('drops a line that passes outside a corner', () => {
  expect(clipPolyline(createLine(-3, 1, 1, -3), BOUNDS)).toEqual([]);
});

test('splits a polyline that leaves the bounds and returns', () => {
  const polyline = [...createLine(5, 2, 15, 2), ...createLine(15, 8, 5, 8)];

  expect(clipPolyline(polyline, BOUNDS)).toEqual([createLine(5, 2, 10, 2), createLine(10, 8, 5, 8)]);
});
