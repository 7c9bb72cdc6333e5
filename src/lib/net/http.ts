import { createParser } from 'eventsource-parser';
import type * as z from 'zod/mini';
import { RobotError } from '@/lib/robot/errors';
import type { Clock } from '@/lib/util/clock';
import { tryParseJson } from '@/lib/util/json';
import { MAX_ANSWER_BYTES, type HttpMethod, type Transport, type WireAnswer } from './transport';

export const REQUEST_TIMEOUT_MS = 5000;

export interface RequestOptions {
  headers?: Record<string, string>;
  json?: unknown;
  timeoutMs?: number;
}

export interface EventStreamOptions {
  headers?: Record<string, string>;
  signal: AbortSignal;
  onAlive(): void;
  /** If this throws, the stream ends with that error. */
  onEvent(data: string, name: string | undefined): void;
}

/** HTTP to one address, with the time limit that every robot gets. Shared by all drivers. */
export interface Http {
  address: string;
  /** Gives the answer whatever its status. */
  request(method: HttpMethod, path: string, options?: RequestOptions): Promise<WireAnswer>;
  /** Follows server-sent events, with no time limit, until the robot or `signal` ends them. */
  listen(path: string, options: EventStreamOptions): Promise<WireAnswer>;
}

export interface HttpSetup {
  transport: Transport;
  clock: Clock;
  address: string;
  /** Ends every request under way and refuses new ones. */
  signal?: AbortSignal;
  timeoutMs?: number;
}

export function createHttp({
  transport,
  clock,
  address,
  signal,
  timeoutMs: usualTimeoutMs,
}: HttpSetup): Http {
  return {
    address,

    async request(method, path, { headers = {}, json, timeoutMs = usualTimeoutMs } = {}) {
      if (signal?.aborted) throw new RobotError('no_answer');
      const controller = new AbortController();
      const abort = (): void => controller.abort();
      const cancelTimeout = clock.after(timeoutMs ?? REQUEST_TIMEOUT_MS, abort);
      signal?.addEventListener('abort', abort);
      const content =
        json === undefined
          ? { headers }
          : { headers: { ...headers, 'content-type': 'application/json' }, body: JSON.stringify(json) };
      try {
        return await transport({ address, method, path, signal: controller.signal, ...content });
      } finally {
        cancelTimeout();
        signal?.removeEventListener('abort', abort);
      }
    },

    listen(path, { headers, signal: streamSignal, onAlive, onEvent }) {
      let unparsedLength = 0;
      const parser = createParser({
        onComment: () => (unparsedLength = 0),
        onEvent({ data, event }) {
          unparsedLength = 0;
          onEvent(data, event);
        },
      });
      return transport({
        address,
        method: 'GET',
        path,
        headers: { ...headers, accept: 'text/event-stream' },
        signal: streamSignal,
        onText(chunk) {
          if ((unparsedLength += chunk.length) > MAX_ANSWER_BYTES) throw new RobotError('too_large');
          parser.feed(chunk);
          onAlive();
        },
      });
    },
  };
}

export function parseJson<Value>(schema: z.ZodMiniType<Value>, text: string): Value {
  const value = tryParseJson(schema, text);
  if (value === null) throw new RobotError('bad_answer');
  return value;
}
