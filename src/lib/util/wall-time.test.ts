import { expect, it } from 'vitest';
import { instantOf, wallTimeAt } from './wall-time';

it('reads midnight on a Sunday as hour 0 of day 7', () => {
  expect(wallTimeAt(Date.UTC(2027, 0, 2, 18, 15), 'Asia/Kathmandu')).toMatchObject({
    day: 3,
    hour: 0,
    minute: 0,
    weekday: 7,
  });
});

it.each([
  ['the first of a repeated hour', 'Europe/Berlin', [10, 31, 2], '2027-10-31T00:30'],
  ['the hour after it', 'Europe/Berlin', [10, 31, 3], '2027-10-31T02:30'],
  ['the hour after a skipped one', 'Europe/Berlin', [3, 28, 3], '2027-03-28T01:30'],
  ['the same west of Greenwich', 'America/New_York', [3, 14, 3], '2027-03-14T07:30'],
])('finds %s', (_what, zone, [month, day, hour], utc) => {
  expect(instantOf({ year: 2027, month, day, hour, minute: 30, second: 0 }, zone)).toBe(
    Date.parse(`${utc}Z`),
  );
});
