/** The installed command. It is bundled into dist/command, beside the prebuilt dist/web. */
import { join } from 'node:path';
import { exitWithError } from '../usage-error';
import { start } from './start';

start('robot-vacuum-controller', async () => join(__dirname, '..', 'web')).catch(exitWithError);
