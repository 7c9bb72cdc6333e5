import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { PROJECT_ROOT } from './run';
import { ensureWebBuild } from './web-build';

const COMMAND_FOLDER = join(PROJECT_ROOT, 'dist', 'command');

/** Makes what the package ships: the web app, and a server that needs no dependency. */
export async function buildPackage(): Promise<void> {
  await ensureWebBuild();
  await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: ['tools/start/packaged-main.ts'],
    outfile: join(COMMAND_FOLDER, 'main.cjs'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    banner: { js: '#!/usr/bin/env node' },
  });
  cpSync(join(PROJECT_ROOT, 'tools/simulator/page'), join(COMMAND_FOLDER, 'page'), { recursive: true });
}
