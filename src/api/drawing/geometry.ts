import type { Bounds, Point, Polyline } from './types';

/** 0, 1, … up to the last integer below `count`. */
export function createIndices(count: number): number[] {
  return Array.from({ length: Math.max(0, Math.ceil(count)) }, (_, index) => index);
}

export function createLine(x1: number, y1: number, x2: number, y2: number): Polyline {
  return [
    [x1, y1],
    [x2, y2],
  ];
}

/** Grows `bounds` by `margin` on each side; a negative `margin` shrinks it. */
export function expandBounds({ x, y, width, height }: Bounds, margin: number): Bounds {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function getPolylineBounds(polyline: Polyline): Bounds {
  const xValues = polyline.map(point => point[0]);
  const yValues = polyline.map(point => point[1]);
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function doBoundsOverlap(a: Bounds, b: Bounds): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

function containsPoint({ x, y, width, height }: Bounds, point: Point): boolean {
  return point[0] >= x && point[0] <= x + width && point[1] >= y && point[1] <= y + height;
}

/** The interval of t in which `origin + t * delta` lies from `min` to `max`. */
function getAxisInterval(origin: number, delta: number, min: number, max: number): [number, number] {
  if (delta === 0) {
    return origin >= min && origin <= max ? [0, 1] : [1, 0];
  }
  const tAtMin = (min - origin) / delta;
  const tAtMax = (max - origin) / delta;
  return delta > 0 ? [tAtMin, tAtMax] : [tAtMax, tAtMin];
}

/** Liang–Barsky clipping. An end that lies inside `bounds` is returned as the same object. */
function clipSegment(start: Point, end: Point, bounds: Bounds): [Point, Point] | null {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const intervalX = getAxisInterval(start[0], deltaX, bounds.x, bounds.x + bounds.width);
  const intervalY = getAxisInterval(start[1], deltaY, bounds.y, bounds.y + bounds.height);
  const entry = Math.max(0, intervalX[0], intervalY[0]);
  const exit = Math.min(1, intervalX[1], intervalY[1]);
  if (entry >= exit) {
    return null;
  }
  return [
    entry === 0 ? start : [start[0] + entry * deltaX, start[1] + entry * deltaY],
    exit === 1 ? end : [start[0] + exit * deltaX, start[1] + exit * deltaY],
  ];
}

/** The parts of `polyline` that lie inside `bounds`. */
export function clipPolyline(polyline: Polyline, bounds: Bounds): Polyline[] {
  if (polyline.every(point => containsPoint(bounds, point))) {
    return [polyline];
  }
  const parts: Polyline[] = [];
  let currentPart: Polyline = [];
  for (let index = 1; index < polyline.length; index++) {
    const segment = clipSegment(polyline[index - 1], polyline[index], bounds);
    if (segment === null) {
      continue;
    }
    if (currentPart[currentPart.length - 1] === segment[0]) {
      currentPart.push(segment[1]);
    } else {
      currentPart = segment;
      parts.push(currentPart);
    }
  }
  return parts;
}
