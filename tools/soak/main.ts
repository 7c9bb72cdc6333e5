import { exitWithError } from '../usage-error';
import { HELP, readOptions } from './options';
import { reportOn } from './report';
import { runSoak } from './soak';

async function main(): Promise<void> {
  const { days, seed, help } = readOptions(process.argv.slice(2));
  if (help) return console.log(HELP);
  console.log(`Soaking for ${days} simulated days with seed ${seed}: three robots, two phones.`);
  const showDay = (day: number): void => void (process.stderr.isTTY && process.stderr.write(`Day ${day}\r`));
  // A promise that never settles would end the process quietly, and that must not pass.
  process.exitCode = 1;
  const { text, passed } = reportOn(await runSoak(days, seed, showDay));
  console.log(text);
  if (passed) process.exitCode = 0;
}

main().catch(exitWithError);
