import { growthAtCaps, MAX_GROWTH, MIN_DAYS_AT_CAPS } from './levels';
import type { SoakResult } from './soak';
import type { Counts } from './tally';

/** Thirty days must bring 10,000. */
const MIN_FAULTS_A_DAY = 10_000 / 30;

const METHOD = `Everything is held against the robots' own logs and state, except where a phone could not know:
- A Robart robot keeps no list of faults, so a fault is owed only if it held while the phone could look.
  Cleaning that follows a stop on the spot, or a Stop that may have been lost, can be one run or two.
- Valetudo has no conditional write, so of two phones that change one timer at once, the later wins.
- A history that was destroyed cannot be read again from those two, so that day is left out for them.
- An alert that was given while storage was full may come again after a restart.`;

const MEASURES = [
  ['heapBytes', 'heap, MB'],
  ['storedCharacters', 'storage, million characters'],
] as const;

function table(title: string, counts: Counts): string[] {
  return ['', title, ...[...counts].sort().map(([name, count]) => `${String(count).padStart(8)}  ${name}`)];
}

export function reportOn({ tally, levels }: SoakResult): { text: string; passed: boolean } {
  const failures = tally.violations.total > 0 ? ['there were violations'] : [];
  if (tally.faults.total < MIN_FAULTS_A_DAY * levels.length) failures.push('too few faults were injected');
  const cappedFrom = levels.findIndex(({ capsReached }) => capsReached);
  const levelLines = MEASURES.map(([measure, name]) => {
    const growth = growthAtCaps(levels, measure);
    if (growth !== null && growth > MAX_GROWTH) failures.push(`${name.split(',')[0]} did not level off`);
    const days = [...new Set([0, Math.max(0, cappedFrom), levels.length - 1])];
    const figures = days.map((day) => `${(levels[day][measure] / 1e6).toFixed(2)} on day ${day + 1}`);
    const verdict =
      growth === null
        ? `not judged, with under ${MIN_DAYS_AT_CAPS} days at the caps`
        : `${(100 * growth).toFixed(1)}% growth at the caps (limit ${100 * MAX_GROWTH}%)`;
    return `  ${name}: ${figures.join(', ')}; ${verdict}`;
  });
  const lines = [
    ...table(`Injected faults: ${tally.faults.total}`, tally.faults),
    ...table('Judged', tally.judged),
    ...table('Violations', tally.violations),
    ...tally.examples.map((example) => `  ${example}`),
    '',
    cappedFrom < 0 ? 'The caps were not reached' : `The caps were reached on day ${cappedFrom + 1}`,
    ...levelLines,
    '',
    METHOD,
    '',
    failures.length === 0 ? 'Passed.' : `Failed: ${failures.join('; ')}.`,
  ];
  return { text: lines.join('\n'), passed: failures.length === 0 };
}
