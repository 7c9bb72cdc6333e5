import { UNNAMED_FAULT, type Fault, type FaultKind } from '@/lib/robot/faults';

export type RobotFault = Omit<Fault, 'severity'>;

/**
 * Error numbers differ from maker to maker, so the wording decides. The first rule that matches holds,
 * which is why rules that name a part come before rules that name only a symptom.
 */
const RULES: [RegExp, FaultKind | null][] = [
  [/^unknown error/, null],

  [/tray full|wastewater tank/, 'dirty_water_full'],
  [/dust ?bag|dust collection|auto-empty.*clogged/, 'dock_bag'],
  [/(water|tank|liquid).* empty|insufficient water/, 'water_empty'],
  [/dust.?bin.*(missing|not installed)/, 'bin_missing'],
  [/(water tank|tray|water filter|water module).*(missing|not installed)/, 'water_tank_unseated'],
  [/dust.?bin full/, 'bin_full'],
  [/station without power|dock voltage/, 'dock_no_power'],
  [/(cover|lid) (is )?(open|not closed)/, 'lid_open'],
  [/(navigate|return) to (the )?dock|not in dock/, 'dock_not_found'],
  [/^(cannot start|attempted to start|remove mop|child lock)|exit dock/, 'could_not_start'],
  // The steps for a robot's own brush, filter or fan would mislead where the part is the dock's.
  [/^(mop )?dock |^water hookup/, null],
  [/\bmop\b/, 'mop_problem'],

  [/restricted area|virtual restriction/, 'restricted_area'],
  [/^(lds|lidar).*(jammed|blocked)/, 'laser_blocked'],
  [/bumper|collision sensor/, 'bumper_stuck'],
  [/cliff/, 'cliff'],
  [/lost floor contact|suspended/, 'wheel_lifted'],
  [/tilted|uneven ground/, 'tilted'],
  [/circuit/, 'internal_fault'],
  [/wheel jammed/, 'wheel_jammed'],
  [/main brush.*(missing|not installed)/, 'main_brush_missing'],
  [/main brush|hair cutter/, 'main_brush_jammed'],
  [/side brush/, 'side_brush_jammed'],
  [/filter/, 'filter_blocked'],
  [/^fan /, 'fan_fault'],
  [/stuck|trapped|slipping|rotation timeout/, 'stuck'],
  [/magnetic interference/, 'magnetic_field'],
  [/reach target|navigate to location/, 'target_unreachable'],
  [/locali[sz]ation|robot location|map (creation )?error/, 'position_lost'],

  [/(battery|vacuum) temperature/, 'battery_temperature'],
  [/continuing .* after recharge/, 'battery_low'],
  // As an error it has halted the robot; one that is merely going to charge is not in error.
  [/low battery/, 'battery_empty'],
  [/battery (fault|error)|charging uc/, 'battery_fault'],
  [/charging .*(error|dirty)|charging error/, 'charging_failed'],
  [/do-not-disturb/, 'run_skipped'],

  [/dirty/, 'sensor_dirty'],
  [/sensor|compass|odometer|camera|inertial|^lds/, 'sensor_fault'],
  [/internal|fault|communication|connection error|abnormal|chip|operation timeout/, 'internal_fault'],
];

/** A message that no rule knows keeps the robot's own code. */
export function faultFrom(text: string, vendorCode: string | null): RobotFault {
  const wording = text.toLowerCase();
  const kind = RULES.find(([pattern]) => pattern.test(wording))?.[1];
  return kind
    ? { code: kind, vendorCode, text }
    : { code: vendorCode ?? UNNAMED_FAULT, vendorCode: null, text };
}
