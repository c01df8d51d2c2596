import type { Point, TextFragment } from './TextFragment';
import { rotatePoint } from './rotatePoint';

/** A fragment as the segment between the midpoints of its left and right edges. */
export interface TextBox {
  text: string;
  start: Point;
  end: Point;
  center: Point;
  width: number;
  height: number;
}

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Returns `null` for a fragment without four corner points. */
export function createTextBox({ text, cornerPoints }: TextFragment): TextBox | null {
  const [topLeft, topRight, bottomRight, bottomLeft] = cornerPoints;
  if (!topLeft || !topRight || !bottomRight || !bottomLeft) {
    return null;
  }
  const start = getMidpoint(topLeft, bottomLeft);
  const end = getMidpoint(topRight, bottomRight);
  const width = getDistance(start, end);
  const height = getDistance(getMidpoint(topLeft, topRight), getMidpoint(bottomLeft, bottomRight));
  return { text, start, end, center: getMidpoint(start, end), width, height };
}

export function rotateTextBox(box: TextBox, angleRadians: number): TextBox {
  return {
    ...box,
    start: rotatePoint(box.start, angleRadians),
    end: rotatePoint(box.end, angleRadians),
    center: rotatePoint(box.center, angleRadians),
  };
}

/** Returns the mean reading direction in radians, weighted by each box's width and `getWeight`. */
export function calculateMeanAngle(
  boxes: TextBox[],
  getWeight: (box: TextBox) => number = () => 1,
): number {
  const direction = { x: 0, y: 0 };
  for (const box of boxes) {
    const weight = getWeight(box);
    direction.x += (box.end.x - box.start.x) * weight;
    direction.y += (box.end.y - box.start.y) * weight;
  }
  return Math.atan2(direction.y, direction.x);
}
