import * as z from 'zod/mini';

/** A list in which a bad item costs that item and not its neighbours. */
export function tolerantArray<Item>(item: z.ZodMiniType<Item>): z.ZodMiniType<Item[]> {
  return z.pipe(
    z.array(z.unknown()),
    z.transform((raw) =>
      raw.flatMap((candidate) => {
        const parsed = item.safeParse(candidate);
        return parsed.success ? [parsed.data] : [];
      }),
    ),
  );
}
