import type { CommandType, RobotStatus } from './model';

export const MIN_START_BATTERY_PERCENT = 15;

export function isCleaning({ state }: RobotStatus): boolean {
  return state === 'cleaning' || state === 'spot_cleaning';
}

function canResume({ state, run }: RobotStatus): boolean {
  return state === 'paused' || (run !== null && (state === 'charging' || state === 'error'));
}

function isAtRest({ state, run }: RobotStatus): boolean {
  return state === 'idle' || (state === 'charging' && run === null);
}

/** Whether the robot's state admits a command. The battery is a separate question. */
export function stateAllows(type: CommandType, status: RobotStatus): boolean {
  switch (type) {
    case 'start':
      return isAtRest(status) || (canResume(status) && status.state !== 'error');
    case 'pause':
      return isCleaning(status);
    case 'resume':
      return canResume(status);
    case 'stop':
      return !isAtRest(status);
    case 'dock':
      return status.state !== 'charging';
    case 'spot':
      return status.state !== 'error' && status.state !== 'other';
  }
}

export function batteryAllows(
  type: CommandType,
  { batteryPercent }: Pick<RobotStatus, 'batteryPercent'>,
): boolean {
  const drivesOff = type === 'start' || type === 'resume' || type === 'spot';
  return !drivesOff || batteryPercent >= MIN_START_BATTERY_PERCENT;
}

/** Start on an unfinished run carries that run on. */
export function commandToSend(type: CommandType, status: RobotStatus): CommandType {
  return type === 'start' && canResume(status) ? 'resume' : type;
}

/** Whether a spot clean has to end something first, which the user must confirm. */
export function spotNeedsStop(status: RobotStatus): boolean {
  return !isAtRest(status);
}

/** Accepted is not done: a command has worked only when the robot's status shows it. */
export function hasWorked(type: CommandType, before: RobotStatus, now: RobotStatus): boolean {
  switch (type) {
    case 'start':
    case 'spot':
      return now.run !== null && now.run.id !== before.run?.id;
    case 'pause':
      return now.state === 'paused';
    case 'resume':
      return isCleaning(now);
    case 'stop':
      return now.run === null && !isCleaning(now) && !['returning', 'paused', 'other'].includes(now.state);
    case 'dock':
      return now.state === 'returning' || now.state === 'charging';
  }
}
