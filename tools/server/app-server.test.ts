import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { relayPath, ROBOT_LIST_PATH } from '@/lib/net/relay-protocol';
import { rawGet, scriptedRobot, temporaryFolder, testServer, testSimulator } from '../testing/rig';

describe("other sites' pages", () => {
  it.each<Record<string, string>>([
    { host: 'other.example' },
    { host: 'localhost.other.example', origin: 'http://localhost.other.example' },
    { origin: 'http://other.example' },
    { origin: 'http://127.0.0.1:1' },
    { origin: 'null' },
    { referer: 'http://other.example/' },
    { 'sec-fetch-site': 'cross-site' },
    { 'sec-fetch-site': 'same-site' },
    { 'sec-fetch-site': 'none' },
  ])('are refused: %o', async (headers) => {
    const robot = await scriptedRobot((_request, response) => void response.end());
    const { url } = await testServer(await testSimulator(), [robot.address]);
    for (const path of [relayPath(robot.address, '/set/clean_all'), ROBOT_LIST_PATH, '/simulator/readings']) {
      expect((await rawGet(url + path, headers)).status).toBe(403);
    }
    expect(robot.requests).toEqual([]);
  });

  it('cannot work the simulator, though they may link to its page', async () => {
    const simulator = await testSimulator();
    const { url } = await testServer(simulator);
    const goSilent = (origin: string) =>
      fetch(`${url}/simulator/controls/go-silent`, { method: 'POST', headers: { origin } });
    expect([(await goSilent('http://other.example')).status, simulator.device.silent]).toEqual([403, false]);
    expect([(await goSilent(url)).status, simulator.device.silent]).toEqual([200, true]);
    expect((await rawGet(`${url}/simulator`, { 'sec-fetch-site': 'cross-site' })).status).toBe(200);
  });
});

describe('the web build', () => {
  const script = `entry-${'a1'.repeat(16)}.js`;

  async function serveBuild(): Promise<string> {
    const folder = temporaryFolder();
    const webRoot = join(folder, 'web');
    mkdirSync(webRoot);
    writeFileSync(join(webRoot, 'index.html'), 'the page');
    writeFileSync(join(webRoot, script), 'the script');
    writeFileSync(join(folder, 'outside.txt'), 'private');
    return (await testServer(await testSimulator(), [], webRoot)).url;
  }

  it.each(['/', '/history/r1?from=toast'])('gives the page for %s, kept to its own origin', async (path) => {
    const { body, headers } = await rawGet((await serveBuild()) + path);
    expect(String(body)).toBe('the page');
    expect(headers['cache-control']).toBe('no-cache');
    expect(headers['content-security-policy']).toContain("default-src 'self'");
  });

  it('lets hashed files be kept for good', async () => {
    expect((await rawGet(`${await serveBuild()}/${script}`)).headers['cache-control']).toContain('immutable');
  });

  it('does not pass the page off as a missing script', async () => {
    expect((await rawGet(`${await serveBuild()}/missing.js`)).status).toBe(404);
  });

  it.each(['/../outside.txt', '/%2e%2e/outside.txt', '/..%2Foutside.txt'])(
    'gives nothing from outside it at %s',
    async (path) => {
      const [answer] = await once(get(await serveBuild(), { path, agent: false }), 'response');
      expect(await text(answer)).not.toContain('private');
    },
  );
});
