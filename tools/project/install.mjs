// Installs the dependencies unless they are there. Plain JavaScript, since it runs before any of them.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

/** @type {(path: string) => { version?: string, packages?: Record<string, Record<string, any>> }} */
const readJson = (path) => (existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {});

function isInstalled() {
  const locked = readJson('package-lock.json').packages ?? {};
  const names = Object.keys({ ...locked[''].dependencies, ...locked[''].devDependencies });
  // npm writes this file last, so an install that was interrupted lacks it.
  if (!existsSync('node_modules/.package-lock.json')) return false;
  return names.every(
    (name) =>
      readJson(`node_modules/${name}/package.json`).version === locked[`node_modules/${name}`].version,
  );
}

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`This project needs Node.js 20.19 or newer, and this is ${process.versions.node}.`);
  process.exit(1);
}

if (!isInstalled()) {
  console.error('Installing the dependencies. This takes a minute or two, once.');
  const verb = existsSync('node_modules') ? 'install --no-save' : 'ci';
  // The flags undo what an outer npm command may have put into the environment. No dependency needs a script.
  const command = `npm ${verb} --include=dev --ignore-scripts --global=false --dry-run=false`;
  const { status } = spawnSync(command, { shell: true, stdio: ['ignore', process.stderr, process.stderr] });
  if (status !== 0) {
    console.error('The install failed. Check the connection to the npm registry, then try again.');
    process.exit(1);
  }
}
