import type { Point } from './TextFragment';

/** Rotates a point clockwise around the origin. */
export function rotatePoint({ x, y }: Point, angleRadians: number): Point {
  const cosine = Math.cos(angleRadians);
  const sine = Math.sin(angleRadians);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}
