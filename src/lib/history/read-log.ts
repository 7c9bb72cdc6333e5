import type { Connection } from '@/lib/link/connection';
import { RobotError } from '@/lib/robot/errors';
import type { LogPage, LogPosition } from '@/lib/robot/model';

const MAX_PAGES_PER_SYNC = 100;
const MAX_ITEMS_PER_SYNC = 10_000;

export interface LogReading {
  /** All that arrived, as one page, so that a backlog costs one merge and one write. Null where nothing did. */
  page: LogPage | null;
  /** What kept it from reaching the end. */
  error?: unknown;
}

export async function readLogFrom(
  { client, signal }: Connection,
  { epoch, seq }: LogPosition,
): Promise<LogReading> {
  let page: LogPage | null = null;
  try {
    for (let pages = 0, afterSeq = seq; (page?.more ?? true) && !signal.aborted; pages++) {
      const items: LogPage['items'] = page?.items ?? [];
      if (pages === MAX_PAGES_PER_SYNC || items.length >= MAX_ITEMS_PER_SYNC)
        throw new RobotError('too_large');
      const next = await client.readLog(afterSeq);
      // The robot has been reset since its last status, and the next one will say so.
      if (next.epoch !== epoch) throw new RobotError('busy');
      for (const item of next.items) if (item.seq > afterSeq) items.push(item);
      const more = next.more && next.lastSeq > afterSeq;
      afterSeq = Math.max(afterSeq, next.lastSeq);
      page = { epoch, items, lastSeq: afterSeq, more };
    }
    return { page };
  } catch (error) {
    return { page, error };
  }
}
