import type { RobotFamily } from '@/lib/robot/model';
import type { Driver } from './driver';
import { referenceDriver } from './reference/driver';
import { robartDriver } from './robart/driver';
import { valetudoDriver } from './valetudo/driver';

export const DRIVERS: Driver[] = [referenceDriver, valetudoDriver, robartDriver];

export function driverOf(family: RobotFamily): Driver {
  return DRIVERS.find((driver) => driver.family === family)!;
}
