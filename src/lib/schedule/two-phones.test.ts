import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { ScheduleJudge } from '@/testing/schedule-judge';
import { TestHome } from '@/testing/test-home';

const EDITS = ['add', 'change', 'change', 'remove'] as const;
const TROUBLES = [
  'offline',
  'online',
  'online',
  'restart',
  'kill at a write',
  'drop_answer',
  'timeout',
  'reset',
] as const;

const step = fc.record({
  who: fc.nat(1),
  trouble: fc.constantFrom(null, ...TROUBLES),
  edit: fc.constantFrom(null, ...EDITS),
  choice: fc.nat(3),
  thenMs: fc.constantFrom(0, 100, 8000, 25_000),
});

it.each(['reference', 'valetudo'] as const)(
  'ends two phones level with a %s robot, with no deleted entry back and no edit gone untold',
  async (family) => {
    let editCount = 0;
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 40 }), async (steps) => {
        const home = new TestHome();
        const device = home.addRobot(family);
        const phones = [await home.addPhone(), await home.addPhone()];
        for (const phone of phones) {
          phone.timeZone = 'UTC';
          await phone.pair(device);
        }
        const violations: string[] = [];
        const judge = new ScheduleJudge(device, (what) => violations.push(what));

        for (const { who, trouble, edit, choice, thenMs } of steps) {
          const phone = phones[who];
          if (trouble === 'restart' || !phone.isRunning) {
            phone.disk.beforeWrite = () => {};
            await phone.launch();
          }
          if (trouble === 'offline' || trouble === 'online') phone.setWifi(trouble === 'online');
          else if (trouble === 'kill at a write') {
            let writesLeft = choice + 1;
            phone.disk.beforeWrite = () => writesLeft-- === 0 && phone.kill();
          } else if (trouble && trouble !== 'restart') {
            phone.onRequest = ({ method }) => {
              if (method === 'GET') return;
              device.plan({ kind: trouble });
              phone.onRequest = () => {};
              if (choice % 2 === 0) home.clock.after(0, () => phone.setWifi(false));
            };
          }
          if (edit) judge[edit](phone, choice);
          await home.clock.advance(thenMs);
        }

        for (const phone of phones) phone.onRequest = phone.disk.beforeWrite = () => {};
        await home.clock.advance(0);
        for (const phone of [...phones, ...phones]) {
          if (!phone.isRunning) await phone.launch();
          phone.setWifi(true);
          await home.clock.advance(3000);
          judge.readNotices(phone);
        }
        judge.settleUp(phones);
        expect(violations).toEqual([]);
        editCount += judge.editCount;
      }),
      { seed: 6, numRuns: 50 },
    );
    expect(editCount).toBeGreaterThan(300);
  },
);
