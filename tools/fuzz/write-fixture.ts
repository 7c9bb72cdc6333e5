import { writeFileSync } from 'node:fs';
import { imageOf, livedInHome } from '@/testing/lived-in-home';
import { exitWithError, UsageError } from '../usage-error';

/** Run once for each new storage format. A released format's fixture is never written again. */
async function main(): Promise<void> {
  const [path] = process.argv.slice(2);
  if (!path)
    throw new UsageError('Usage: tsx tools/fuzz/write-fixture.ts src/lib/storage/format-N.fixture.json');
  const { phone } = await livedInHome();
  writeFileSync(path, `${JSON.stringify(imageOf(phone.disk), null, 2)}\n`, { flag: 'wx' });
}

main().catch(exitWithError);
