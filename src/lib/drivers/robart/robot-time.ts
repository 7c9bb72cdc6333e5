import { instantOf, wallTimeAt } from '@/lib/util/wall-time';
import { MINUTE_MS } from '@/lib/util/clock';
import type { Stamp, StatusAnswer } from './answers';
import { pathWith } from './wire';

/** When something that the robot stamped happened, on the phone's clock. */
export type StampReader = (stamp: Stamp | null) => number | null;

export function instantOfStamp(stamp: Stamp | null, timeZone: string): number | null {
  return stamp && instantOf({ ...stamp, minute: stamp.min, second: stamp.sec }, timeZone);
}

export function stampKey(stamp: Stamp | null): string {
  return stamp ? Object.values(stamp).join('.') : '';
}

/**
 * The robot's clock may be hours off, and may be set in the middle of a run. Its present error is
 * taken out of the stamps made since it started up; nothing is known about the clock before that.
 */
export function stampReader(status: StatusAnswer, now: number, timeZone: string): StampReader {
  const errorMs = (instantOfStamp(status.time, timeZone) ?? now) - now;
  const startedUpAt = instantOfStamp(status.startup_time, timeZone) ?? -Infinity;
  return (stamp) => {
    const instant = instantOfStamp(stamp, timeZone);
    return instant !== null && instant >= startedUpAt ? instant - errorMs : instant;
  };
}

/** The call takes no seconds. The nearest minute leaves the clock at most 30 s off. */
export function setTimePath(now: number, timeZone: string): string {
  const { year, month, day, hour, minute } = wallTimeAt(Math.round(now / MINUTE_MS) * MINUTE_MS, timeZone);
  return pathWith('/set/time', { year, month, day, hour, min: minute });
}
