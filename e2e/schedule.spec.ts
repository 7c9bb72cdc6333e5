import { expect, test } from './support/fixtures';
import {
  addScheduleEntry,
  button,
  expectState,
  field,
  pairRobot,
  shown,
  storedKeys,
  tab,
} from './support/steps';

const entryAt = (startTime: string) => ({ id: startTime, weekdays: [1], startTime, enabled: true });

test('Acceptance 7: Add a schedule', async ({ page, simulator }) => {
  await pairRobot(page, simulator);
  await tab(page, 'Schedule').click();
  simulator.device.plan({ kind: 'slow', on: { containing: 'PUT /api/v1/schedule' }, delayMs: 3000 });
  await addScheduleEntry(page, ['Monday', 'Thursday'], '09:30');
  await expect(shown(page, 'Not synced')).toHaveCount(2);
  await expect(shown(page, 'Synced')).toHaveCount(2);
  expect(simulator.device.robot.state.schedule).toMatchObject({
    timeZone: 'Europe/Berlin',
    entries: [{ weekdays: [1, 4], startTime: '09:30' }],
  });
  await addScheduleEntry(page, ['Monday'], '09:30');
  await expect(shown(page, 'Already scheduled')).toBeVisible();
});

test('Acceptance 8: Offline change', async ({ page, context, simulator }) => {
  const { state } = simulator.device.robot;
  state.schedule.entries = [entryAt('09:30')];
  await pairRobot(page, simulator);
  await tab(page, 'Schedule').click();
  await expect(shown(page, 'Synced')).toBeVisible();
  await context.setOffline(true);
  await button(page, /^Edit Monday 09:30/).click();
  await field(page, 'Start time').fill('10.15');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Monday 10:15, Not synced')).toBeVisible();
  await expect(shown(page, /^Last seen/)).toBeVisible();
  expect(state.schedule.entries).toMatchObject([{ startTime: '09:30' }]);
  await context.setOffline(false);
  await expect(button(page, 'Edit Monday 10:15, Synced')).toBeVisible();
  expect(state.schedule.entries).toMatchObject([{ startTime: '10:15' }]);
});

test('Acceptance 12: Remove robot', async ({ page, simulator }) => {
  const { state } = simulator.device.robot;
  state.schedule.entries = [entryAt('09:30')];
  await pairRobot(page, simulator);
  await button(page, 'Start').click();
  await expectState(page, 'Cleaning');
  await expect.poll(async () => (await storedKeys(page)).join()).toMatch(/coverage.*history.*schedule/);
  await button(page, 'Settings').click();
  await button(page, 'Remove robot').click();
  await expect(shown(page, /will keep running its schedule/)).toBeVisible();
  await button(page, 'Remove').click();

  await expect(shown(page, 'No robot paired yet')).toBeVisible();
  await tab(page, 'History').click();
  await expect(shown(page, 'No cleaning runs yet')).toBeVisible();
  await tab(page, 'Schedule').click();
  await expect(shown(page, 'No cleaning scheduled')).toBeVisible();
  expect(await storedKeys(page)).toEqual(['format', 'settings']);
  await expect.poll(() => state.pairings).toEqual([]);
});

test('a swipe asks before it deletes', async ({ page, simulator }) => {
  const { state } = simulator.device.robot;
  state.schedule.entries = [entryAt('09:30')];
  await pairRobot(page, simulator);
  await tab(page, 'Schedule').click();
  const swipe = async () => {
    await page.getByTestId('schedule-row').hover({ position: { x: 240, y: 20 } });
    const { x, y } = (await page.getByTestId('schedule-row').boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(x + 60, y + 20, { steps: 12 });
    await page.mouse.up();
    await expect(shown(page, 'Delete Mon at 09:30?')).toBeVisible();
  };
  await swipe();
  await button(page, 'Cancel').click();
  expect(state.schedule.entries).toHaveLength(1);
  await swipe();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No cleaning scheduled')).toBeVisible();
  expect(state.schedule.entries).toEqual([]);
});

test('the fifteenth entry gets a message, and another time zone is labelled and can be changed', async ({
  page,
  simulator,
}) => {
  const { state } = simulator.device.robot;
  const entries = Array.from({ length: 14 }, (_, index) => entryAt(`${10 + index}:00`));
  state.schedule = { revision: 1, timeZone: 'America/Vancouver', entries };
  await pairRobot(page, simulator);
  await tab(page, 'Schedule').click();
  await expect(shown(page, /time zone, America\/Vancouver$/)).toBeVisible();
  await button(page, 'Add').click();
  await expect(shown(page, /can hold 14 entries/)).toBeVisible();
  await button(page, 'Use this phone’s time zone').click();
  await expect(shown(page, /America\/Vancouver/)).toBeHidden();
  expect(state.schedule.timeZone).toBe('Europe/Berlin');
});

test.describe('a robot whose entries can only be switched', () => {
  test.use({ family: 'robart' });
  test('says so, offers nothing else, and switches them', async ({ page, simulator }) => {
    const { state } = simulator.device.robot;
    state.schedule.entries = [entryAt('09:30')];
    await pairRobot(page, simulator);
    await tab(page, 'Schedule').click();
    await page.getByRole('switch', { name: 'Monday 09:30' }).click();
    await expect.poll(() => state.schedule.entries[0].enabled).toBe(false);
    await expect(shown(page, /can only be switched on and off/)).toBeVisible();
    await expect(button(page, /^(Add|Edit .*)$/)).toHaveCount(0);
  });
});
