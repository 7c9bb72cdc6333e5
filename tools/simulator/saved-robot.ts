import { createHash, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import * as z from 'zod/mini';
import { tryParseJson } from '@/lib/util/json';
import type { RobotFamily } from '@/lib/robot/model';
import { newStandInState, type StandInState } from '@/lib/stand-in/state';
import { UsageError } from '../usage-error';
import type { Simulator } from './simulator';

export interface SavedRobot {
  state: StandInState;
  preferredPort: number;
}

const SAVE_DELAY_MS = 250;

// Only this module writes the file, so a checksum finds any damage without a second schema of the state.
const fileSchema = z.object({ format: z.literal(1), checksum: z.string(), robot: z.unknown() });
const checksumOf = (robot: unknown): string =>
  createHash('sha256')
    .update(JSON.stringify(robot ?? null))
    .digest('hex');

export function stateFileOf(family: RobotFamily): string {
  const userState =
    process.env.XDG_STATE_HOME || process.env.LOCALAPPDATA || join(homedir(), '.local', 'state');
  return join(
    process.env.ROBOT_SIMULATOR_DIR || join(userState, 'robot-vacuum-controller'),
    `${family}.json`,
  );
}

function readSavedRobot(path: string): SavedRobot | 'missing' | 'damaged' {
  if (!existsSync(path)) return 'missing';
  const file = tryParseJson(fileSchema, readFileSync(path, 'utf8'));
  return file && file.checksum === checksumOf(file.robot) ? (file.robot as SavedRobot) : 'damaged';
}

export function loadRobot(path: string, { reset }: { reset: boolean }): SavedRobot {
  const saved = readSavedRobot(path);
  if (saved === 'damaged' && !reset) {
    throw new UsageError(
      `The simulated robot's saved state is damaged: ${path}\nStart with --reset to get a new robot.`,
    );
  }
  if (typeof saved === 'string') {
    // A serial of its own, or an app that knew an earlier robot would mix up the two logs.
    return {
      state: newStandInState(`SIM-${randomBytes(3).toString('hex').toUpperCase()}`),
      preferredPort: 0,
    };
  }
  const { serial, epoch } = saved.state;
  const state = reset ? newStandInState(serial, epoch + 1) : { ...newStandInState(serial), ...saved.state };
  return { ...saved, state };
}

/** Saves now and after every change. The returned function saves once more and stops. */
export function keepSaved(path: string, simulator: Simulator): () => void {
  const { robot } = simulator.device;
  let savedChecksum = '';
  let timer: NodeJS.Timeout | undefined;

  const save = (): void => {
    timer = undefined;
    const saved: SavedRobot = { state: robot.state, preferredPort: Number(simulator.address.split(':')[1]) };
    const checksum = checksumOf(saved);
    if (checksum === savedChecksum) return;
    const draft = `${path}.${process.pid}`;
    try {
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(draft, JSON.stringify({ format: 1, checksum, robot: saved }), { mode: 0o600 });
      renameSync(draft, path);
      savedChecksum = checksum;
    } catch (error) {
      if (savedChecksum !== 'failed')
        console.error(
          `The simulated robot cannot be saved, so it will forget its state. ${(error as Error).message}`,
        );
      savedChecksum = 'failed';
    }
  };

  save();
  const stopWatching = robot.watch(() => (timer ??= setTimeout(save, SAVE_DELAY_MS)));
  return () => {
    stopWatching();
    clearTimeout(timer);
    save();
  };
}
