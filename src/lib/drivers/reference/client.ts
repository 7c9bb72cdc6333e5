import * as z from 'zod/mini';
import { parseJson } from '@/lib/net/http';
import type { HttpMethod } from '@/lib/net/transport';
import type { RobotClient, StatusStream } from '@/lib/robot/client';
import { RobotError, type FailureKind } from '@/lib/robot/errors';
import type { RobotStatus } from '@/lib/robot/model';
import type { ClientContext } from '../driver';
import { bodyOf, readCoverage, readLogPage, readMap, readSchedule, readStatus, scopedId } from './answers';

export const API = '/api/v1';

const storedName = z.object({ name: z.string() });

export function createReferenceClient({ http, token, identity }: ClientContext): RobotClient {
  const headers = { authorization: `Bearer ${token}` };
  let epoch = '';
  let logEnd = 0;

  async function call(method: HttpMethod, path: string, json?: unknown): Promise<string> {
    return bodyOf(await http.request(method, API + path, { headers, json }));
  }

  function takeStatus(text: string): RobotStatus {
    const status = readStatus(text);
    logEnd = Math.max(status.log.seq, status.log.epoch === epoch ? logEnd : 0);
    epoch = status.log.epoch;
    return status;
  }

  /** An id from before a factory reset must not be taken for the robot's new use of it. */
  function robotsId(id: string, failure: FailureKind): string {
    const prefix = scopedId(epoch, '');
    if (!id.startsWith(prefix))
      throw new RobotError(failure, failure === 'refused' ? { code: 'map_changed' } : {});
    return id.slice(prefix.length);
  }

  const pathPart = (id: string): string => encodeURIComponent(robotsId(id, 'not_found'));

  const stream: StatusStream = {
    silenceLimitMs: 5000,
    async follow({ onStatus, onAlive }, signal) {
      const onEvent = (data: string, name: string | undefined): void => {
        if (name === undefined || name === 'message') onStatus(takeStatus(data));
      };
      bodyOf(await http.listen(`${API}/status/stream`, { headers, signal, onAlive, onEvent }));
    },
  };

  return {
    capabilities: {
      holdsName: true,
      spot: true,
      schedule: 'edit',
      progress: 'exact',
      area: 'exact',
      history: 'kept',
    },
    stream: identity.hasStream ? stream : undefined,

    getStatus: async () => takeStatus(await call('GET', '/status')),
    async send(command) {
      const { id, type } = command;
      const target =
        type === 'spot' ? { ...command.place, mapId: robotsId(command.place.mapId, 'refused') } : {};
      return takeStatus(await call('POST', '/commands', { id, type, ...target }));
    },

    setName: async (name) => parseJson(storedName, await call('PUT', '/name', { name })).name,
    readLog: async (afterSeq) =>
      readLogPage(await call('GET', `/log?after=${afterSeq}`), afterSeq, { epoch, seq: logEnd }),

    getMap: async (mapId) => readMap(await call('GET', `/maps/${pathPart(mapId)}`), mapId),
    getCoverage: async (runId) => readCoverage(await call('GET', `/runs/${pathPart(runId)}/coverage`), epoch),

    getSchedule: async () => readSchedule(await call('GET', '/schedule'), epoch),
    async putSchedule(baseVersion, entries) {
      const baseRevision = Number(robotsId(baseVersion, 'schedule_changed'));
      return readSchedule(await call('PUT', '/schedule', { baseRevision, entries }), epoch);
    },
    setTimeZone: async (timeZone) => readSchedule(await call('PUT', '/time-zone', { timeZone }), epoch),
    setClock: async (now) => void (await call('PUT', '/clock', { now: new Date(now).toISOString() })),

    unpair: async () => void (await call('DELETE', '/pairings/current')),
  };
}
