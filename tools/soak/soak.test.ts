import { describe, expect, it } from 'vitest';
import { growthAtCaps } from './levels';
import { readOptions } from './options';
import { reportOn } from './report';
import { runSoak } from './soak';
import { Tally } from './tally';

const levelsOf = (sizes: number[]) =>
  sizes.map((size) => ({ heapBytes: size, storedCharacters: 1, capsReached: size >= 100 }));

function passes(sizes: number[], change: (tally: Tally) => void = () => {}) {
  const tally = new Tally(() => 0);
  tally.faults.add('killed', 10_000);
  change(tally);
  return reportOn({ tally, levels: levelsOf(sizes) }).passed;
}

describe('the soak', () => {
  it('loses and repeats nothing in two stormy days', async () => {
    const result = await runSoak(2, 1);
    const { tally } = result;
    expect(tally.examples).toEqual([]);
    expect(reportOn(result).passed).toBe(true);
    for (const fault of ['killed between two writes', 'record damaged', 'storage full', 'address taken over'])
      expect(tally.faults.get(fault), fault).toBeGreaterThan(0);
    for (const kind of ['taps', 'alerts', 'fault messages', 'runs', 'schedule edits'])
      expect(tally.judged.get(kind), kind).toBeGreaterThan(10);
  });

  it('fails on a violation, on too few faults and on growth at the caps, but not on growth before them', () => {
    const level = [10, 50, 100, 101, 100, 101, 100, 101];
    expect(passes(level)).toBe(true);
    expect(passes(level, (tally) => tally.violate('lost runs', ''))).toBe(false);
    expect(passes(level, (tally) => tally.faults.clear())).toBe(false);
    expect(passes([100, 105, 110, 115, 120, 125])).toBe(false);
  });

  it('does not judge growth on too few days at the caps', () => {
    expect(growthAtCaps(levelsOf([10, 100, 200]), 'heapBytes')).toBeNull();
  });

  it.each([['--days', '0'], ['--days', 'many'], ['--seed', '1.5'], ['--weeks']])(
    'turns down %s %s',
    (...args) => {
      expect(() => readOptions(args)).toThrow(/--/);
    },
  );
});
