import {
  isFaultKind,
  needsPerson,
  UNNAMED_FAULT,
  type Fault,
  type FaultKind,
  type Severity,
} from '@/lib/robot/faults';
import type { Tone } from '@/theme/palette';

const SWITCH_OFF = 'Switch the robot off before you reach under it.';
const RESTART = 'Switch the robot off, wait ten seconds and switch it on again.';
const SUPPORT = 'If it happens again, give the maker’s support the code below.';

/** A title, then one to three steps, safety first. */
const CATALOGUE: Record<FaultKind, [title: string, ...steps: string[]]> = {
  stuck: [
    'Stuck',
    'Lift the robot onto open floor close to where it stopped.',
    'Clear away whatever trapped it.',
  ],
  wheel_lifted: ['A wheel is off the floor', 'Set the robot down flat on the floor.'],
  tilted: ['Standing at a tilt', 'Move the robot off the rug edge or threshold, onto level floor.'],
  wheel_jammed: [
    'A wheel is jammed',
    SWITCH_OFF,
    'Pull out what is caught in the wheels and check that they turn.',
  ],
  cliff: [
    'Stopped at a drop',
    'Move the robot well away from the edge.',
    'If there is no edge, wipe the sensors underneath with a dry cloth.',
  ],
  bumper_stuck: ['Bumper is stuck', 'Tap the front bumper until it springs back.'],
  restricted_area: ['Inside a no-go area', 'Carry the robot out of the no-go area.'],
  magnetic_field: ['Too close to a magnet', 'Move the robot away from the magnetic strip.'],
  target_unreachable: ['Could not get there', 'Open doors and clear the way.', 'Or choose another spot.'],
  position_lost: ['Lost its way', 'Put the robot on its dock.', 'Start the run again.'],
  dock_not_found: [
    'Cannot find the dock',
    'Carry the robot to its dock.',
    'Check that the dock has power and free space around it.',
  ],
  main_brush_jammed: [
    'Main brush is jammed',
    SWITCH_OFF,
    'Take the brush out and cut away hair and threads.',
    'Fit the brush and its cover again.',
  ],
  main_brush_missing: ['Main brush is missing', SWITCH_OFF, 'Fit the brush and click its cover shut.'],
  side_brush_jammed: ['Side brush is jammed', SWITCH_OFF, 'Unwind what is wrapped around the side brush.'],
  lid_open: ['Lid is open', 'Close the lid.'],
  bin_missing: ['Bin is missing', 'Push the bin in until it clicks.'],
  bin_full: ['Bin is full', 'Empty the bin and put it back.'],
  filter_blocked: [
    'Filter is blocked',
    'Take the filter out and tap it clean.',
    'If you wash it, let it dry fully before you fit it.',
  ],
  fan_fault: [
    'Suction fan has failed',
    'Switch the robot off and clear the air inlet.',
    'Switch it on again.',
    SUPPORT,
  ],
  laser_blocked: [
    'Laser is blocked',
    'Move the robot out from under furniture.',
    'Check that the turret on top turns freely.',
  ],
  sensor_dirty: ['A sensor is dirty', 'Wipe the sensors with a dry cloth.'],
  sensor_fault: ['A sensor has failed', 'Put the robot on level floor.', RESTART, SUPPORT],
  battery_low: ['Battery is low', 'There is nothing to do: the robot goes to charge by itself.'],
  battery_empty: ['Battery is empty', 'Carry the robot to its dock.'],
  battery_temperature: [
    'Battery is too hot or cold',
    'If the robot is swollen or smells, stop using it and keep it off the dock.',
    'Otherwise let it reach room temperature.',
  ],
  battery_fault: [
    'Battery has a fault',
    'Take the robot off its dock and switch it off.',
    'Give the maker’s support the code below.',
  ],
  charging_failed: [
    'Not charging',
    'Unplug the dock.',
    'Wipe the contacts on the dock and the robot dry.',
    'Plug the dock in and put the robot on it.',
  ],
  dock_no_power: ['Dock has no power', 'Check the dock’s plug and the socket.'],
  dock_bag: ['Dock needs a bag', 'Fit a dust bag in the dock, or replace the full one.'],
  water_empty: ['Water tank is empty', 'Fill the water tank.'],
  water_tank_unseated: ['Water tank is loose', 'Take the tank out and fit it again.'],
  dirty_water_full: ['Dirty water tank is full', 'Empty the dirty water tank and fit it again.'],
  mop_problem: ['Mop needs attention', SWITCH_OFF, 'Free the mop pad and attach it again.'],
  part_worn: ['A part is worn', 'Replace the part that the robot names.'],
  internal_fault: ['Internal fault', RESTART, SUPPORT],
  could_not_start: [
    'Could not start',
    'Check that the bin is in and the battery is charged.',
    'Clear the floor around the robot.',
  ],
  run_skipped: [
    'A run was skipped',
    'Leave the robot on its dock, so that it is charged and free at the next start time.',
  ],
};

const GENERAL_CHECKS = ['Check that nothing blocks the wheels, brushes or sensors.', RESTART, SUPPORT];

/** A code outside the catalogue is shown as it is. */
export function faultTitle(code: string): string {
  if (isFaultKind(code)) return CATALOGUE[code][0];
  return code === UNNAMED_FAULT ? 'Needs attention' : `Robot reports ${code}`;
}

export function faultSteps(code: string): string[] {
  return isFaultKind(code) ? CATALOGUE[code].slice(1) : GENERAL_CHECKS;
}

/** The line under a title: the robot's own words where ours cannot name the cause, else what helps. */
export function faultDetail({ code, text }: Pick<Fault, 'code' | 'text'>): string {
  const robotKnowsMore = !isFaultKind(code) || code === 'part_worn' || code === 'run_skipped';
  return (
    (robotKnowsMore && text) ||
    faultSteps(code)
      .slice(0, faultSteps(code)[0] === SWITCH_OFF ? 2 : 1)
      .join(' ')
  );
}

export function faultTone(severity: Severity): Tone {
  if (needsPerson(severity)) return 'red';
  return severity === 'notice' ? 'amber' : 'blue';
}

export const SEVERITY_TEXT: Record<Severity, string> = {
  info: 'Nothing to do',
  notice: 'Can wait',
  action: 'Needs you now',
  service: 'Needs a restart or repair',
};
