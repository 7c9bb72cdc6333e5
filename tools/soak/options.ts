import { parseArgs } from 'node:util';
import { UsageError } from '../usage-error';

export const HELP = `Usage: npm run soak -- [options]

Runs the app below its screens on two phones and three simulated robots, in memory and on a fast
clock, while injecting faults. Exits with 1 if anything was lost, repeated or kept growing.

  --days N    How many days to simulate (default 30).
  --seed N    The same seed gives the same run (default 1).
  -h, --help  Shows this text.`;

const FLAGS = {
  days: { type: 'string', default: '30' },
  seed: { type: 'string', default: '1' },
  help: { type: 'boolean', short: 'h', default: false },
} as const;

function readNumber(flag: string, typed: string, least: number): number {
  if (/^\d{1,9}$/.test(typed.trim()) && Number(typed) >= least) return Number(typed);
  throw new UsageError(`${flag} takes a whole number from ${least} up, not "${typed}".`);
}

export function readOptions(args: string[]): { days: number; seed: number; help: boolean } {
  let values;
  try {
    ({ values } = parseArgs({ args, options: FLAGS }));
  } catch (error) {
    throw new UsageError(`${(error as Error).message}\n--help lists the options.`);
  }
  return {
    days: readNumber('--days', values.days, 1),
    seed: readNumber('--seed', values.seed, 0),
    help: values.help,
  };
}
