import { describe, expect, it } from 'vitest';
import * as z from 'zod/mini';
import { settle } from '@/testing/manual-clock';
import { PhoneDisk } from '@/testing/memory-stores';
import { Database, type StorageProblem } from './database';

async function opened(items: Record<string, string> = {}, spares: string[] = []) {
  const disk = new PhoneDisk();
  for (const [key, value] of Object.entries({ format: '1', ...items })) disk.items.set(key, value);
  const problems: StorageProblem[] = [];
  const { keyValues } = disk.mount(() => true);
  const database = new Database(keyValues, {
    onProblem: (problem) => problems.push(problem),
    surrenderKeys: () => spares.splice(0, 1),
  });
  await database.open();
  const stored = () => Object.fromEntries([...disk.items].filter(([key]) => key !== 'format'));
  return { disk, keyValues, database, problems, stored };
}

describe('the database', () => {
  it('makes one write of a burst of changes', async () => {
    const { disk, database, stored } = await opened();
    const writes: string[] = [];
    disk.beforeWrite = (key) => writes.push(key);
    await Promise.all([1, 2, 3].map((value) => database.write('a', () => value)));
    expect([writes, stored()]).toEqual([['a'], { a: '3' }]);
  });

  it('sets a damaged record aside and reports it', async () => {
    const { database, problems, stored } = await opened({ a: '{"cut', b: '2' });
    expect([await database.read('a', z.number()), await database.read('b', z.number())]).toEqual([null, 2]);
    await settle();
    expect([problems, stored()]).toEqual([['damaged'], { 'a.damaged': '{"cut', b: '2' }]);
  });

  it('does not overwrite a damaged record that it had no room to set aside', async () => {
    const { disk, database, stored } = await opened({ a: '{"cut' });
    disk.capacity = 0;
    await database.read('a', z.number());
    expect([await database.write('a', () => 1), stored()]).toEqual([false, { a: '{"cut' }]);
  });

  it('still removes a damaged record that it had no room to set aside', async () => {
    const { disk, database, stored } = await opened({ a: '{"cut' });
    disk.capacity = 0;
    await database.read('a', z.number());
    await settle();
    expect([await database.remove('a'), stored()]).toEqual([true, {}]);
  });

  it('lets a newer write stand when the record before it turns out damaged', async () => {
    const { database, stored } = await opened({ a: '{"cut' });
    await Promise.all([
      database.read('a', z.number()),
      database.write('b', () => 0),
      database.write('a', () => 1),
    ]);
    await settle();
    expect(stored()).toMatchObject({ a: '1' });
  });

  it('takes a row that Android cannot read for damaged, but no other failure to read', async () => {
    const { keyValues, database, problems, stored } = await opened({ big: '1', locked: '2' });
    keyValues.getItem = (key) =>
      Promise.reject(new Error(key === 'big' ? 'Row too big to fit into CursorWindow' : 'locked'));
    expect(await database.read('big', z.number())).toBeNull();
    await expect(database.read('locked', z.number())).rejects.toThrow('locked');
    expect([problems, stored().locked]).toEqual([['damaged'], '2']);
  });

  it('gives up only as many spare records as a write needs', async () => {
    const { disk, database, problems, stored } = await opened({ oldest: '1234', old: '1234' }, [
      'oldest',
      'old',
    ]);
    disk.capacity = disk.used;
    expect(await database.write('a', () => 1)).toBe(true);
    expect([problems, stored()]).toEqual([['made_room'], { old: '1234', a: '1' }]);
  });

  it.each([
    ['database or disk is full', 'full'],
    ['disk I/O error', 'failed'],
  ])('reports "%s" as %s, and goes on with the next write', async (message, problem) => {
    const { disk, database, problems } = await opened();
    disk.beforeWrite = (key) => {
      if (key === 'a') throw new Error(message);
    };
    expect(await Promise.all([database.write('a', () => 1), database.write('b', () => 2)])).toEqual([
      false,
      true,
    ]);
    expect(problems).toEqual([problem]);
  });
});
