import type { Note, Notebook } from '@/lib/drivers/driver';

/** A driver's notes over some stored record. Every client of the robot shares one note of a name. */
export function createNotebook(
  read: () => Record<string, unknown>,
  write: (pages: Record<string, unknown>) => Promise<unknown>,
): Notebook {
  const notes = new Map<string, Note<unknown>>();
  return {
    open(name, schema, initial) {
      let value = notes.has(name) ? initial : (schema.safeParse(read()[name]).data ?? initial);
      const note = (notes.get(name) as Note<typeof initial> | undefined) ?? {
        get: () => value,
        async set(next) {
          value = next;
          await write({ ...read(), [name]: next });
        },
      };
      notes.set(name, note as Note<unknown>);
      return note;
    },
  };
}
