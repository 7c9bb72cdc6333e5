import type { CommandState } from '@/lib/household/robot-state';
import { MIN_START_BATTERY_PERCENT } from '@/lib/robot/command-rules';
import type { CommandType } from '@/lib/robot/model';
import { BATTERY_TOO_LOW, failureText } from './failures';

export const COMMAND_LABEL: Record<CommandType, string> = {
  start: 'Start',
  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop',
  dock: 'Return to dock',
  spot: 'Clean here',
};

const UNDER_WAY: Record<CommandType, string> = {
  start: 'Starting…',
  pause: 'Pausing…',
  resume: 'Resuming…',
  stop: 'Stopping…',
  dock: 'Sending it to the dock…',
  spot: 'Starting the spot clean…',
};

const NO_EFFECT: Record<CommandType, string> = {
  start: 'The robot has not started',
  pause: 'The robot has not paused',
  resume: 'The robot has not resumed',
  stop: 'The robot has not stopped',
  dock: 'The robot has not set off for the dock',
  spot: 'The spot clean has not started',
};

export function underWayText({ type, step }: CommandState): string {
  return step === 'stopping' ? 'Stopping the current run…' : UNDER_WAY[type];
}

export const TRY_AGAIN = 'Try again';

export function commandProblemText({
  type,
  step,
  problem,
}: CommandState): { title: string; detail: string | null } | null {
  if (!problem) return null;
  const failedType = step === 'stopping' ? 'stop' : type;
  const { title, detail } = {
    battery_low: {
      title: BATTERY_TOO_LOW,
      detail: `Let it charge to at least ${MIN_START_BATTERY_PERCENT}%.`,
    },
    no_effect: {
      title: NO_EFFECT[failedType],
      detail: 'The app sent the command once and will not repeat it by itself.',
    },
    unconfirmed: {
      title: `No answer to “${COMMAND_LABEL[failedType]}”`,
      detail: 'The robot may or may not have carried it out. The app will not send it again by itself.',
    },
    failure: { title: problem.kind === 'failure' ? failureText(problem.failure) : '', detail: null },
  }[problem.kind];
  if (step === 'stopped')
    return { title, detail: 'The run was stopped, but the spot clean has not started.' };
  return { title, detail: step === 'stopping' ? 'The spot clean was not sent.' : detail };
}
