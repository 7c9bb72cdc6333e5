import { screen } from 'expo-router/testing-library';
import {
  closeApp,
  flip,
  launchApp,
  launchPaired,
  pass,
  plainStorage,
  setWifi,
  tap,
  type,
} from '@/testing/native/app';
import { phone } from '@/testing/native/phone';

async function addEntry(days: string[], time: string) {
  await tap('Add');
  for (const day of days) await tap(day, 'checkbox');
  await type('Start time', time);
  await tap('Save');
}

async function launchOnSchedule() {
  const device = await launchPaired();
  await tap('Schedule', 'tab');
  return device;
}

test('Acceptance 7: Add a schedule', async () => {
  const device = await launchOnSchedule();
  device.plan({ kind: 'slow', on: { containing: 'PUT /api/v1/schedule' }, delayMs: 2000 });
  await addEntry(['Monday', 'Thursday'], '09:30');
  expect(screen.getAllByText('Not synced')).toHaveLength(2);
  await pass(2000);
  expect(screen.getAllByText('Synced')).toHaveLength(2);
  expect(device.robot.state.schedule.entries).toMatchObject([
    { weekdays: [1, 4], startTime: '09:30', enabled: true },
  ]);
  await addEntry(['Monday'], '9.30');
  expect(screen.getByText('Already scheduled')).toBeOnTheScreen();
});

test('Acceptance 8: Offline change', async () => {
  const device = await launchOnSchedule();
  await addEntry(['Monday'], '09:30');
  await setWifi(false);
  await tap(/^Edit Monday 09:30/);
  await type('Start time', '1015');
  await tap('Save');
  await closeApp();
  await launchApp('/schedule');
  await pass(60_000);
  expect(screen.getByRole('button', { name: 'Edit Monday 10:15, Not synced' })).toBeOnTheScreen();
  await setWifi(true);
  expect(screen.getByRole('button', { name: 'Edit Monday 10:15, Synced' })).toBeOnTheScreen();
  expect(device.robot.state.schedule.entries).toMatchObject([{ startTime: '10:15' }]);
});

test('Acceptance 12: Remove robot', async () => {
  const device = await launchOnSchedule();
  await addEntry(['Monday'], '09:30');
  await tap('Home', 'tab');
  await tap('Start');
  await pass(12_000);
  await tap('Settings');
  await tap('Remove robot');
  expect(screen.getByText('Remove Kitchen bot?')).toBeOnTheScreen();
  await tap('Remove');

  expect(screen.getByText('No robot paired yet')).toBeOnTheScreen();
  await tap('Schedule', 'tab');
  expect(screen.getByText('No cleaning scheduled')).toBeOnTheScreen();
  await tap('History', 'tab');
  expect(screen.getByText('No cleaning runs yet')).toBeOnTheScreen();
  expect(JSON.stringify(await plainStorage())).not.toContain('SIM-1');
  expect(phone.keychain.size).toBe(0);
  expect(device.robot.state.pairings).toEqual([]);
});

test('the form names what is missing, and an entry can be switched off and deleted from it', async () => {
  const device = await launchOnSchedule();
  await addEntry([], '24:00');
  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  expect(screen.getByText(/^For midnight/)).toBeOnTheScreen();
  await tap('Cancel');

  await addEntry(['Sunday'], '8:00');
  await flip('Sunday 08:00', false);
  expect(device.robot.state.schedule.entries).toMatchObject([{ weekdays: [7], enabled: false }]);
  await tap(/^Edit Sunday/);
  await tap('Delete');
  expect(screen.getByText('Delete Sun at 08:00?')).toBeOnTheScreen();
  await tap('Delete');
  expect(device.robot.state.schedule.entries).toEqual([]);
});
