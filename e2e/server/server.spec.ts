import { AxeBuilder } from '@axe-core/playwright';
import { RELAY_FAILURE_HEADER, relayPath, ROBOT_LIST_PATH } from '@/lib/net/relay-protocol';
import { expect, test } from '../support/fixtures';

test('the simulator page works the robot and says what it refuses', async ({ page, simulator }) => {
  await page.goto('/simulator');
  await page.getByLabel('Code, known or not').fill('bin_missing');
  await page.getByRole('button', { name: 'Raise the fault' }).click();
  await expect(page.getByRole('definition').filter({ hasText: 'bin_missing' })).toBeVisible();
  expect(simulator.device.robot.state.activity).toBe('halted');

  await page.getByLabel('Time', { exact: true }).fill('25:00');
  await page.getByRole('button', { name: 'Add to the schedule' }).click();
  await expect(page.getByRole('status')).toHaveText('Give a time from 00:00 to 23:59.');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the simulator page is accessible in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/simulator');
    await expect(page.getByText('80%')).toBeVisible();
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });
}

test('the browser does not resend a GET whose connection the robot cut', async ({ page, simulator }) => {
  await page.goto('/simulator');
  simulator.device.plan({ kind: 'reset' });
  // A second try would meet no mishap, and succeed.
  const failure = await page.evaluate(
    async ([path, header]) => (await fetch(path, { cache: 'no-store' })).headers.get(header),
    [relayPath(simulator.address, '/api/v1/identity'), RELAY_FAILURE_HEADER],
  );
  expect(failure).toBe('no-answer');
});

test('a second robot is listed and reached, also after it has moved', async ({
  request,
  simulator,
  extraSimulator,
}) => {
  const address = await extraSimulator.changeAddress();
  expect(await (await request.get(ROBOT_LIST_PATH)).json()).toEqual([
    { address: simulator.address },
    { address },
  ]);
  expect(await (await request.get(relayPath(address, '/api/v1/identity'))).json()).toMatchObject({
    serial: 'SIM-2',
  });
});
