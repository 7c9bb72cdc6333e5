import { SECOND_MS } from '@/lib/util/clock';

const DELAYS_SEC = [2, 4, 8, 16, 30];

/** The wait after so many failures in a row, counted from 1. */
export function backoffMs(failures: number): number {
  return DELAYS_SEC[Math.min(failures, DELAYS_SEC.length) - 1] * SECOND_MS;
}
