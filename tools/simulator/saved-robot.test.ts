import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, vi } from 'vitest';
import { temporaryFolder, testSimulator } from '../testing/rig';
import { keepSaved, loadRobot } from './saved-robot';

async function saveNamedRobot() {
  const path = join(temporaryFolder(), 'state', 'reference.json');
  const simulator = await testSimulator(loadRobot(path, { reset: false }));
  const stopSaving = keepSaved(path, simulator);
  simulator.device.robot.rename('Kitchen bot');
  await vi.waitFor(() => expect(readFileSync(path, 'utf8')).toContain('Kitchen bot'), 10_000);
  const token = simulator.device.robot.access.grant('phone')!;
  stopSaving();
  return { path, simulator, token };
}

it('brings the robot back as it was, at its address', async () => {
  const { path, simulator, token } = await saveNamedRobot();
  await simulator.close();
  const again = await testSimulator(loadRobot(path, { reset: false }));
  expect(again.address).toBe(simulator.address);
  expect(again.device.robot.state).toEqual(simulator.device.robot.state);
  expect(again.device.robot.access.accepts(token)).toBe(true);
});

it('takes another address when its own is in use', async () => {
  const { path, simulator } = await saveNamedRobot();
  expect((await testSimulator(loadRobot(path, { reset: false }))).address).not.toBe(simulator.address);
});

it('resets to the same robot with a new log', async () => {
  const { path, simulator } = await saveNamedRobot();
  const { serial } = simulator.device.robot.state;
  expect(loadRobot(path, { reset: true }).state).toMatchObject({
    serial,
    epoch: 2,
    name: null,
    pairings: [],
  });
});

it.each<[string, (text: string) => string]>([
  ['cut short', (text) => text.slice(0, 100)],
  ['altered', (text) => text.replace('"battery":80', '"battery":"full"')],
  ['of another kind', () => '[]'],
])('explains a file that is %s, and resets past it', async (_case, damage) => {
  const { path } = await saveNamedRobot();
  writeFileSync(path, damage(readFileSync(path, 'utf8')));
  expect(() => loadRobot(path, { reset: false })).toThrow(/damaged[^]*--reset/);
  expect(loadRobot(path, { reset: true }).state).toMatchObject({ name: null, battery: 80 });
});
