import { describe } from 'vitest';
import { itKeepsTheClientContract } from '@/testing/driver-contract';
import { newDevice, pairDriver, transportTo } from '@/testing/driver-rig';
import { ManualClock } from '@/testing/manual-clock';
import { DRIVERS } from './registry';

describe.each(DRIVERS.map(({ family }) => family))('the stand-in as a %s robot, in memory', (family) => {
  itKeepsTheClientContract(async () => {
    const clock = new ManualClock();
    const device = newDevice(family, clock);
    const rig = await clock.until(
      pairDriver({ family, clock, transport: transportTo(device), address: device.address }),
    );
    return {
      client: await clock.until(rig.connect()),
      pass: (durationMs) => clock.advance(durationMs),
      finish: (call) => clock.until(call),
      cleans: true,
    };
  });
});
