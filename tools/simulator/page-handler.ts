import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readBody, sendJson, sendText, type Handler } from '../http/loopback';
import { UsageError } from '../usage-error';
import { applyControl } from './control';
import { CONTROL_GROUPS } from './controls';
import { PAGE_MARKUP, SIMULATOR_PATH } from './page-markup';
import { readingsOf } from './readings';
import type { Simulator } from './simulator';

const CONTROLS = Object.values(CONTROL_GROUPS).flat();
const pageFile = (name: string): Promise<string> => readFile(join(__dirname, 'page', name), 'utf8');

/** Answers everything under `SIMULATOR_PATH`. */
export function simulatorPageHandler(simulator: Simulator): Handler {
  return async (request, response) => {
    const route = `${request.method} ${request.url!.split('?')[0].slice(SIMULATOR_PATH.length) || '/'}`;
    switch (route) {
      case 'GET /':
        return sendText(response, 200, PAGE_MARKUP, 'text/html');
      case 'GET /page.css':
        return sendText(response, 200, await pageFile('page.css'), 'text/css');
      case 'GET /page.js':
        return sendText(response, 200, await pageFile('page.js'), 'text/javascript');
      case 'GET /readings':
        return sendJson(response, readingsOf(simulator));
    }
    const control = CONTROLS.find(({ id }) => route === `POST /controls/${id}`);
    if (!control) return sendText(response, 404, 'The simulator has no such control.');
    const body = await readBody(request);
    if (body === null) return sendText(response, 413, 'The request is too large.');
    try {
      await applyControl(control, new URLSearchParams(body), simulator);
      sendText(response, 200, `Done: ${control.button}.`);
    } catch (error) {
      if (!(error instanceof UsageError)) throw error;
      sendText(response, 400, error.message);
    }
  };
}
