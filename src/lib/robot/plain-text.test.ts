import { expect, it } from 'vitest';
import { toRobotText } from './plain-text';

it("keeps a robot's 500 characters, and cuts more between two characters", () => {
  expect(toRobotText('a'.repeat(500))).toBe('a'.repeat(500));
  expect(toRobotText('👍🏽'.repeat(100_000))).toBe(`${'👍🏽'.repeat(124)}…`);
});
