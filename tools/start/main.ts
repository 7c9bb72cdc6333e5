/** `npm start`. */
import { ensureWebBuild } from '../project/web-build';
import { exitWithError } from '../usage-error';
import { start } from './start';

start('npm start --', ensureWebBuild).catch(exitWithError);
