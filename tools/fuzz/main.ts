import { ROBOT_FAMILIES } from '@/lib/robot/model';
import { Dice } from '@/testing/dice';
import { exitWithError, UsageError } from '../usage-error';
import { fuzzDriver } from './drivers';
import { fuzzStoredData } from './stored-data';

const STORED_DATA = 'stored-data';

/** Each round has its own seed, so a failure can be repeated alone. Prints what was mutated, and how often. */
async function main(): Promise<void> {
  const [target, ...numbers] = process.argv.slice(2);
  const [firstSeed, rounds] = numbers.map(Number);
  const family = ROBOT_FAMILIES.find((name) => name === target);
  if ((!family && target !== STORED_DATA) || !(firstSeed >= 0 && rounds > 0))
    throw new UsageError(
      `Usage: tsx tools/fuzz/main.ts ${[...ROBOT_FAMILIES, STORED_DATA].join('|')} SEED ROUNDS`,
    );

  const counts: Record<string, number> = {};
  const count = (what: string): void => void (counts[what] = (counts[what] ?? 0) + 1);
  let seed = firstSeed;
  // Also for an unhandled rejection, and for a promise that never settles and so ends the process quietly.
  process.exitCode = 1;
  process.on('exit', (code) => code !== 0 && console.error(`Failed at seed ${seed}.`));
  for (; seed < firstSeed + rounds; seed++) {
    const dice = new Dice(seed);
    await (family ? fuzzDriver(family, dice, count) : fuzzStoredData(dice, count));
  }
  console.log(JSON.stringify(counts));
  process.exitCode = 0;
}

main().catch(exitWithError);
