import type * as z from 'zod/mini';
import { tryParseJson } from '@/lib/util/json';
import { FORMAT_KEY } from './keys';
import type { KeyValueStore } from './stores';

const FORMAT_VERSION = 1;

export type StorageProblem = 'damaged' | 'made_room' | 'full' | 'failed';

export interface DatabaseHooks {
  onProblem(problem: StorageProblem): void;
  /** Gives up the least valuable data, and names its keys. Empty when nothing is left to give. */
  surrenderKeys(): string[];
}

interface Change {
  /** Read when its turn comes, so that a burst of changes makes one write. Null deletes. */
  value: (() => unknown) | null;
  done: Promise<boolean>;
}

// Android says "database or disk is full", iOS "No space left" or "out of space", browsers "quota".
const isFullError = (error: unknown): boolean => /full|space|quota/i.test(String(error));

// Android writes a row of over 2 MB, and then can never read it.
const isOversizeError = (error: unknown): boolean => /CursorWindow/i.test(String(error));

/** JSON records over the phone's storage. Writes land one at a time, in the order they were asked for. */
export class Database {
  private readonly storedKeys = new Set<string>();
  private readonly waiting = new Map<string, Change>();
  /** Damaged records that could not be copied aside yet, and so must not be overwritten. */
  private readonly toSetAside = new Map<string, string>();
  private queue: Promise<unknown> = Promise.resolve();
  private isNewerFormat = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly hooks: DatabaseHooks,
  ) {}

  /** False where a newer release wrote the data, which must then be left alone. */
  async open(): Promise<boolean> {
    const [keys, format] = await Promise.all([this.store.getAllKeys(), this.store.getItem(FORMAT_KEY)]);
    for (const key of keys) this.storedKeys.add(key);
    this.isNewerFormat = Number(format) > FORMAT_VERSION;
    if (this.isNewerFormat) return false;
    if (format !== String(FORMAT_VERSION)) void this.write(FORMAT_KEY, () => FORMAT_VERSION);
    return true;
  }

  keys(prefix = ''): string[] {
    return [...new Set([...this.storedKeys, ...this.waiting.keys()])].filter((key) => key.startsWith(prefix));
  }

  has(key: string): boolean {
    return this.storedKeys.has(key);
  }

  /**
   * Null where there is no such record. A damaged one is set aside and reported, and gives what
   * `salvage` can still read of it.
   */
  async read<Value>(
    key: string,
    schema: z.ZodMiniType<Value>,
    salvage?: z.ZodMiniType<Value>,
  ): Promise<Value | null> {
    const text = this.storedKeys.has(key) ? await this.textOf(key) : null;
    if (text === null) return null;
    const value = tryParseJson(schema, text);
    if (value !== null) return value;
    const salvaged = salvage ? tryParseJson(salvage, text) : null;
    this.toSetAside.set(key, text);
    this.hooks.onProblem('damaged');
    if (!this.waiting.has(key)) void this.change(key, salvaged === null ? null : () => salvaged);
    return salvaged;
  }

  /** Gives false, after reporting why, where the record could not be written. */
  write(key: string, value: () => unknown): Promise<boolean> {
    return this.change(key, value);
  }

  remove(key: string): Promise<boolean> {
    this.toSetAside.delete(key);
    return this.change(key, null);
  }

  private textOf(key: string): Promise<string | null> {
    return this.store.getItem(key).catch((error: unknown) => {
      // Any other failure may pass, and must not cost the record.
      if (isOversizeError(error)) return '';
      throw error;
    });
  }

  private change(key: string, value: Change['value']): Promise<boolean> {
    if (this.isNewerFormat) return Promise.resolve(false);
    const waiting = this.waiting.get(key);
    if (waiting) {
      waiting.value = value;
      return waiting.done;
    }
    const change: Change = {
      value,
      done: this.queue.then(() => {
        this.waiting.delete(key);
        return this.apply(key, change.value);
      }),
    };
    this.waiting.set(key, change);
    this.queue = change.done;
    return change.done;
  }

  private async apply(key: string, value: Change['value']): Promise<boolean> {
    try {
      const damaged = this.toSetAside.get(key);
      if (damaged !== undefined) await this.put(`${key}.damaged`, damaged);
      this.toSetAside.delete(key);
      await (value ? this.put(key, JSON.stringify(value())) : this.delete(key));
      return true;
    } catch (error) {
      this.hooks.onProblem(isFullError(error) ? 'full' : 'failed');
      return false;
    }
  }

  private async put(key: string, text: string): Promise<void> {
    for (;;) {
      try {
        await this.store.setItem(key, text);
        this.storedKeys.add(key);
        return;
      } catch (error) {
        const surrendered = isFullError(error) ? this.hooks.surrenderKeys() : [];
        if (surrendered.length === 0) throw error;
        this.hooks.onProblem('made_room');
        for (const surrenderedKey of surrendered) await this.delete(surrenderedKey);
      }
    }
  }

  private async delete(key: string): Promise<void> {
    await this.store.removeItem(key);
    this.storedKeys.delete(key);
  }
}
