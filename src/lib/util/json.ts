import type * as z from 'zod/mini';

/** Null where `text` is not JSON of that shape. */
export function tryParseJson<Value>(schema: z.ZodMiniType<Value>, text: string): Value | null {
  try {
    return schema.safeParse(JSON.parse(text)).data ?? null;
  } catch {
    return null;
  }
}
