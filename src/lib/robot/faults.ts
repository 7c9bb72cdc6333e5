import type { EventType, ObstacleType, RobotStatus } from './model';

/** `info` needs nothing, `notice` can wait, `action` needs a person now, `service` a restart or repair. */
export const SEVERITIES = ['info', 'notice', 'action', 'service'] as const;
export type Severity = (typeof SEVERITIES)[number];

const SEVERITY_OF_KIND = {
  stuck: 'action',
  wheel_lifted: 'action',
  tilted: 'action',
  wheel_jammed: 'action',
  cliff: 'action',
  bumper_stuck: 'action',
  restricted_area: 'action',
  magnetic_field: 'action',
  target_unreachable: 'notice',
  position_lost: 'action',
  dock_not_found: 'action',
  main_brush_jammed: 'action',
  main_brush_missing: 'action',
  side_brush_jammed: 'action',
  lid_open: 'action',
  bin_missing: 'action',
  bin_full: 'notice',
  filter_blocked: 'action',
  fan_fault: 'service',
  laser_blocked: 'action',
  sensor_dirty: 'notice',
  sensor_fault: 'service',
  battery_low: 'info',
  battery_empty: 'action',
  battery_temperature: 'action',
  battery_fault: 'service',
  charging_failed: 'action',
  dock_no_power: 'action',
  dock_bag: 'notice',
  water_empty: 'notice',
  water_tank_unseated: 'action',
  dirty_water_full: 'action',
  mop_problem: 'action',
  part_worn: 'notice',
  internal_fault: 'service',
  could_not_start: 'action',
  run_skipped: 'notice',
} as const satisfies Record<string, Severity>;

export type FaultKind = keyof typeof SEVERITY_OF_KIND;
export const FAULT_KINDS = Object.keys(SEVERITY_OF_KIND) as FaultKind[];

/** Stands for a fault that the robot gave no code for. */
export const UNNAMED_FAULT = 'unknown';

export interface Fault {
  code: string;
  vendorCode: string | null;
  severity: Severity;
  text: string;
}

export function isFaultKind(code: string | null): code is FaultKind {
  return code !== null && Object.hasOwn(SEVERITY_OF_KIND, code);
}

/** A code outside the catalogue needs a person only when it has halted the robot. */
export function severityOf(code: string, halted: boolean): Severity {
  if (isFaultKind(code)) return SEVERITY_OF_KIND[code];
  return halted ? 'action' : 'notice';
}

export function severityRank(severity: Severity): number {
  return SEVERITIES.indexOf(severity);
}

export function needsPerson(severity: Severity): boolean {
  return severityRank(severity) >= severityRank('action');
}

/** The fault that holds now. The code decides, not the state. */
export function faultOf({ state, errorCode, vendorCode, message }: RobotStatus): Fault | null {
  const halted = state === 'error';
  if (errorCode === null && !halted) return null;
  const code = errorCode ?? UNNAMED_FAULT;
  return { code, vendorCode, severity: severityOf(code, halted), text: message };
}

export function faultEventType(code: string): EventType {
  if (code === 'stuck') return 'stuck';
  return code === 'battery_low' ? 'low_battery' : 'error';
}

/** The marker that a fault leaves on the map. */
export function markerTypeOf(code: string): ObstacleType {
  if (code === 'stuck' || code === 'cliff') return code;
  return code === 'bumper_stuck' ? 'bumper' : 'other';
}
