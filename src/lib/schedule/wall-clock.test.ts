import { describe, expect, it } from 'vitest';
import type { RobotFamily } from '@/lib/robot/model';
import { MINUTE_MS } from '@/lib/util/clock';
import { TestHome } from '@/testing/test-home';
import { scheduleRows } from './local-copy';

async function scheduled(
  family: RobotFamily,
  timeZone: string,
  now: string,
  weekday: number,
  startTime: string,
) {
  const home = new TestHome();
  const until = (time: string) => home.clock.advance(Date.parse(time) - home.clock.now());
  await until(now);
  const device = home.addRobot(family);
  const phone = await home.addPhone();
  phone.timeZone = timeZone;
  await phone.pair(device);
  await phone.session(device).schedule.save({ id: 'a', weekdays: [weekday], startTime, enabled: true });
  await home.clock.advance(1000);
  return {
    home,
    device,
    phone,
    async openAt(time: string) {
      phone.kill();
      await until(time);
      await phone.launch();
      await home.clock.advance(1000);
    },
    shown: () =>
      scheduleRows(phone.robot(device).schedule).map(({ entry }) => [entry.weekdays, entry.startTime]),
    starts: () => device.robot.state.runs.map(({ startedAt }) => startedAt),
  };
}

describe.each(['reference', 'valetudo'] as const)('on a %s robot', (family) => {
  it('10:00 in Berlin stays 10:00 across the end of summer time', async () => {
    const { phone, openAt, shown, starts } = await scheduled(
      family,
      'Europe/Berlin',
      '2027-10-24T12:00+02:00',
      1,
      '10:00',
    );
    await openAt('2027-10-31T12:00+01:00');
    await openAt('2027-11-02T12:00+01:00');
    expect(starts()).toEqual([Date.parse('2027-10-25T10:00+02:00'), Date.parse('2027-11-01T10:00+01:00')]);
    expect(shown()).toEqual([[[1], '10:00']]);
    expect(phone.announcements.filter(({ kind }) => kind === 'schedule_notice')).toHaveLength(
      family === 'valetudo' ? 1 : 0,
    );
  });

  it('Saturday 17:00 in Vancouver runs on Saturday', async () => {
    const { openAt, shown, starts } = await scheduled(
      family,
      'America/Vancouver',
      '2027-07-05T12:00-07:00',
      6,
      '17:00',
    );
    await openAt('2027-07-12T12:00-07:00');
    expect(starts()).toEqual([Date.parse('2027-07-10T17:00-07:00')]);
    expect(shown()).toEqual([[[6], '17:00']]);
  });

  it.each(['00:30', '12:00'])('Sunday %s stays Sunday', async (time) => {
    const { openAt, shown, starts } = await scheduled(
      family,
      'Europe/Berlin',
      '2027-01-05T12:00+01:00',
      7,
      time,
    );
    await openAt('2027-01-12T12:00+01:00');
    expect(starts()).toEqual([Date.parse(`2027-01-10T${time}+01:00`)]);
    expect(shown()).toEqual([[[7], time]]);
  });

  it('a run that is stopped at once does not fire again a minute later', async () => {
    const { home, phone, device, openAt, starts } = await scheduled(
      family,
      'Europe/Berlin',
      '2027-01-05T09:00+01:00',
      2,
      '10:00',
    );
    await openAt('2027-01-05T10:00:02+01:00');
    expect(await home.clock.until(phone.session(device).commander.order({ type: 'stop' }))).toBe(true);
    await home.clock.advance(3 * MINUTE_MS);
    expect(starts()).toHaveLength(1);
    expect(device.robot.commandsTaken.map(({ type }) => type)).toEqual(['stop']);
  });
});
