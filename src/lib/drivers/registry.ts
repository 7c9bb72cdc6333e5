import type { RobotFamily } from '@/lib/robot/model';
import type { Driver } from './driver';
import { referenceDriver } from './reference/driver';

export const DRIVERS: Driver[] = [referenceDriver];

export function driverOf(family: RobotFamily): Driver {
  return DRIVERS.find((driver) => driver.family === family)!;
}
