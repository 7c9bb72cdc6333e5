import type { Point, Pose } from '@/lib/robot/model';
import type { PoseAnswer } from './map-answers';

/** No source settles whether a unit is 2 or 2.5 mm, which is why areas are shown as approximate. */
export const CM_PER_UNIT = 0.25;
const HEADING_UNITS_PER_RADIAN = 2048;

/** The robot's y points up and the app's down. */
export function toAppPoint(x: number, y: number): Point {
  return { x: x * CM_PER_UNIT, y: 0 - y * CM_PER_UNIT };
}

export function toRobotPoint({ x, y }: Point): Point {
  return { x: Math.round(x / CM_PER_UNIT), y: Math.round(0 - y / CM_PER_UNIT) };
}

/** The robot counts its heading anticlockwise from the x axis. */
export function toAppPose({ x1, y1, heading }: PoseAnswer): Pose {
  const degrees = ((heading / HEADING_UNITS_PER_RADIAN) * 180) / Math.PI;
  return { ...toAppPoint(x1, y1), heading: ((Math.round(90 - degrees) % 360) + 360) % 360 };
}

export function toSquareMetres(squareUnits: number): number {
  return (squareUnits * CM_PER_UNIT ** 2) / 100 ** 2;
}
