import * as z from 'zod/mini';
import { parseJson } from '@/lib/net/http';
import { RobotError } from '@/lib/robot/errors';
import type { RobotState, RunKind } from '@/lib/robot/model';
import { tolerantArray } from '@/lib/util/tolerant-array';
import { orNull, wireId, wirePercent, wireText } from '../wire-values';
import { faultFrom, type RobotFault } from './fault-kinds';

/** One look at the robot, still in its own terms. */
export interface Reading {
  value: string;
  flag: string;
  batteryPercent: number;
  charging: boolean;
  /** Set exactly while `value` is `error`. */
  fault: RobotFault | null;
}

const errorDetails = z.object({
  message: wireText,
  vendorErrorCode: orNull(z.union([wireId, z.pipe(z.number(), z.transform(String))])),
});
const attributes = tolerantArray(
  z.discriminatedUnion('__class', [
    z.object({
      __class: z.literal('StatusStateAttribute'),
      value: wireId,
      flag: wireText,
      error: orNull(errorDetails),
    }),
    z.object({ __class: z.literal('BatteryStateAttribute'), level: wirePercent, flag: wireText }),
  ]),
);

export function readAttributes(text: string): Reading {
  const all = parseJson(attributes, text);
  const status = all.find((attribute) => attribute.__class === 'StatusStateAttribute');
  const battery = all.find((attribute) => attribute.__class === 'BatteryStateAttribute');
  if (!status || !battery) throw new RobotError('bad_answer');
  const { value, flag, error } = status;
  // Several makes never set the battery's flag.
  const saysWhetherCharging = battery.flag !== '' && battery.flag !== 'none';
  return {
    value,
    flag,
    batteryPercent: battery.level,
    charging: saysWhetherCharging ? battery.flag === 'charging' : value === 'docked' && battery.level < 100,
    fault: value === 'error' ? faultFrom(error?.message ?? '', error?.vendorErrorCode ?? null) : null,
  };
}

export function isSpotWork({ flag }: Reading): boolean {
  return flag === 'zone' || flag === 'spot';
}

/** `runKind` is that of the unfinished run, which not every make's flag tells. */
export function stateOf({ value }: Reading, runKind: RunKind | null): RobotState {
  switch (value) {
    case 'docked':
      return 'charging';
    case 'cleaning':
      return runKind === 'spot' ? 'spot_cleaning' : 'cleaning';
    case 'idle':
      return runKind === null ? 'idle' : 'paused';
    case 'paused':
    case 'returning':
    case 'error':
      return value;
    default:
      return 'other';
  }
}

/** Words for a state that the app has no name for. */
export function describeOtherState({ value, flag }: Reading): string {
  if (value === 'manual_control') return 'Being steered by hand';
  if (value !== 'moving') return wireText.parse(value.replaceAll('_', ' '));
  return flag === 'mapping' ? 'Mapping the home' : 'Driving to a place';
}
