import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { temporaryFolder } from '../testing/rig';
import { sourceHash } from './web-build';

it('goes stale when a source is edited or renamed, but not for a test or a new date', () => {
  const root = temporaryFolder();
  const source = (name: string): string => join(root, 'src', name);
  mkdirSync(source(''));
  writeFileSync(source('a.ts'), 'one');
  const first = sourceHash(root);

  writeFileSync(source('a.ts'), 'one');
  writeFileSync(source('a.test.ts'), 'test');
  expect(sourceHash(root)).toBe(first);

  writeFileSync(source('a.ts'), 'two');
  const edited = sourceHash(root);
  renameSync(source('a.ts'), source('b.ts'));
  expect(new Set([first, edited, sourceHash(root)]).size).toBe(3);
});
