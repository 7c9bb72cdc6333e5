import sirv from 'sirv';
import type { Handler } from '../http/loopback';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the web build, with its one page for every route. Uncompressed: on loopback that opens fastest. */
export function webFilesHandler(webRoot: string): Handler {
  return sirv(webRoot, {
    // Looks files up on each request, so that a rebuild is served without a restart.
    dev: true,
    etag: true,
    single: true,
    setHeaders(response, path) {
      if (HASHED_NAME.test(path)) response.setHeader('Cache-Control', 'max-age=31536000, immutable');
    },
  });
}
