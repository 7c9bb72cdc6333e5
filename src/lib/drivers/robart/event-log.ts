import * as z from 'zod/mini';
import { eventLogAnswer, type LoggedEvent } from './answers';
import type { Turn } from './request-queue';
import { stampKey } from './robot-time';
import { pathWith, type Wire } from './wire';

const MAX_NEW_EVENTS = 1000;

/** The last event that was read. Ids start over at each boot, so the stamp is part of its name. */
export const eventCursorSchema = z.nullable(z.object({ id: z.number(), key: z.string() }));
export type EventCursor = z.infer<typeof eventCursorSchema>;

export interface NewEvents {
  events: LoggedEvent[];
  cursor: EventCursor;
  hasRestarted: boolean;
}

const keyOf = (event: LoggedEvent): string => `${event.type_id} ${stampKey(event.timestamp)}`;

/**
 * Asks for the last known event again: if it is gone or has changed, the log has started over. The
 * start-up time cannot tell that, since setting the clock may move it too.
 */
export async function readNewEvents(wire: Wire, cursor: EventCursor, turn: Turn): Promise<NewEvents> {
  const readAfter = async (id: number): Promise<LoggedEvent[]> => {
    const answer = await wire.read(eventLogAnswer, pathWith('/get/event_log', { last_id: id }), turn);
    return answer.robot_events.filter((event) => event.id > id).sort((a, b) => a.id - b.id);
  };
  const tail = cursor ? await readAfter(Math.max(0, cursor.id - 1)) : [];
  const carriesOn = tail.length > 0 && tail[0].id === cursor?.id && keyOf(tail[0]) === cursor.key;
  const listed = carriesOn ? tail : await readAfter(0);
  const last = listed.at(-1);
  return {
    events: listed.slice(carriesOn ? 1 : 0).slice(-MAX_NEW_EVENTS),
    cursor: last ? { id: last.id, key: keyOf(last) } : null,
    hasRestarted: !carriesOn,
  };
}
