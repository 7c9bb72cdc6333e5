// npm runs this for a pack and for an install from git, which need the build, but also for every install
// in a checkout, which does not. Plain JavaScript, since the dependencies may be missing.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const command = process.env.npm_command ?? '';
const askingProject = process.env.npm_config_local_prefix ?? '.';
const isForAnotherProject = realpathSync(askingProject) !== realpathSync('.');

if (['pack', 'publish'].includes(command) || isForAnotherProject) {
  // `npm pack` prints the archive's name on standard output, and scripts read it there.
  const { status } = spawnSync('npm run build:package --global=false', {
    shell: true,
    stdio: ['ignore', process.stderr, process.stderr],
  });
  process.exit(status ?? 1);
}
