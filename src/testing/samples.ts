import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const folder = process.env.ROBOT_SAMPLES;

/** Recorded robot answers are not part of the repository. Tests that need them are skipped without. */
export const hasSamples: boolean = Boolean(folder);

export function readSample(relativePath: string): string {
  if (!folder) throw new Error('Set ROBOT_SAMPLES to the folder of recorded robot answers.');
  return readFileSync(join(folder, relativePath), 'utf8');
}
