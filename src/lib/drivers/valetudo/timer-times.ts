import * as z from 'zod/mini';
import type { ScheduleEntry } from '@/lib/robot/model';
import { toClockText } from '@/lib/util/wall-time';

const MINUTES_PER_DAY = 24 * 60;

const upTo = (highest: number): z.ZodMiniType<number> => z.int().check(z.gte(0), z.lte(highest));

/** When a timer fires. On the robot it is in UTC, and `dow` 0 is Sunday. */
export const weeklyTimeSchema = z.object({ dow: z.array(upTo(6)), hour: upTo(23), minute: upTo(59) });
export type WeeklyTime = z.infer<typeof weeklyTimeSchema>;

type WallClockTime = Pick<ScheduleEntry, 'weekdays' | 'startTime'>;

const ascending = (days: number[]): number[] => [...new Set(days)].sort((a, b) => a - b);

/** Crossing midnight moves the days too. */
export function shiftTime({ dow, hour, minute }: WeeklyTime, byMinutes: number): WeeklyTime {
  const minutes = hour * 60 + minute + byMinutes;
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  const ofDay = minutes - days * MINUTES_PER_DAY;
  return {
    dow: ascending(dow.map((day) => (day + days + 7) % 7)),
    hour: Math.floor(ofDay / 60),
    minute: ofDay % 60,
  };
}

/** The time alone, in a form that can be compared. */
export function timeOf(timer: WeeklyTime): WeeklyTime {
  return shiftTime(timer, 0);
}

export function toWallClock(time: WeeklyTime, offsetMin: number): WallClockTime {
  const { dow, hour, minute } = shiftTime(time, offsetMin);
  return { weekdays: ascending(dow.map((day) => day || 7)), startTime: toClockText(hour, minute) };
}

export function toUtc({ weekdays, startTime }: WallClockTime, offsetMin: number): WeeklyTime {
  const [hour, minute] = startTime.split(':').map(Number);
  return shiftTime({ dow: weekdays, hour, minute }, -offsetMin);
}
