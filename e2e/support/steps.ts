import { expect, type Locator, type Page } from '@playwright/test';
import type { Simulator } from '../../tools/simulator/simulator';

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string): Locator => page.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name: string): Locator => page.getByRole('tab', { name });
/** Screens that are behind another stay in the page. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export async function expectState(page: Page, state: string): Promise<void> {
  await expect(page.getByTestId('robot-state')).toHaveText(state);
}

export async function saveName(page: Page, name: string): Promise<void> {
  await field(page, 'Robot name').fill(name);
  await button(page, 'Save').click();
  await expect(field(page, 'Robot name')).toBeHidden();
}

/** From the first pairing step to the name field, through "Already on my Wi-Fi". */
export async function connectByAddress(page: Page, simulator: Simulator): Promise<void> {
  simulator.device.robot.access.pressPairingButton();
  await button(page, 'Already on my Wi-Fi').click();
  await field(page, 'Robot address').fill(simulator.address);
  await button(page, 'Connect').click();
}

/** Opens the app and pairs its first robot. Ends on Home, connected. */
export async function pairRobot(page: Page, simulator: Simulator, name = 'Kitchen bot'): Promise<void> {
  await page.goto('/');
  await button(page, 'Add robot').click();
  await connectByAddress(page, simulator);
  await saveName(page, name);
  await expect(page.getByTestId('link-state')).toHaveText('Connected');
}

export async function pairAnotherRobot(page: Page, simulator: Simulator, name: string): Promise<void> {
  await button(page, 'Settings').click();
  await button(page, 'Add another robot').click();
  await connectByAddress(page, simulator);
  await saveName(page, name);
  await expect(page.getByTestId('robot-name')).toHaveText(name);
}

export function storedKeys(page: Page): Promise<string[]> {
  return page.evaluate(() => Object.keys(localStorage).sort());
}

/** On the Schedule tab. */
export async function addScheduleEntry(page: Page, days: string[], time: string): Promise<void> {
  await button(page, 'Add').click();
  for (const name of days) await page.getByRole('checkbox', { name }).click();
  await field(page, 'Start time').fill(time);
  await button(page, 'Save').click();
}
