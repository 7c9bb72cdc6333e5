import type { KeyValueStore, SecretStore } from '@/lib/storage/stores';

/** What a phone keeps while the app is not running. */
export class PhoneDisk {
  readonly items = new Map<string, string>();
  readonly secrets = new Map<string, string>();
  /** In characters of keys and values. */
  capacity = Infinity;
  /** Called before every write to either store; it may throw, or kill the app. */
  beforeWrite: (key: string) => void = () => {};

  get used(): number {
    let used = 0;
    for (const [key, value] of this.items) used += key.length + value.length;
    return used;
  }

  /** The stores as one launch of the app sees them. Once it is dead, they never answer it again. */
  mount(isAlive: () => boolean): { keyValues: KeyValueStore; secrets: SecretStore } {
    const read = async <Value>(work: () => Value): Promise<Value> =>
      isAlive() ? work() : new Promise(() => {});
    const write = async (key: string, work: () => unknown): Promise<void> => {
      if (isAlive()) this.beforeWrite(key);
      await read(work);
    };
    return {
      keyValues: {
        getAllKeys: () => read(() => [...this.items.keys()]),
        getItem: (key) => read(() => this.items.get(key) ?? null),
        setItem: (key, value) => write(key, () => this.put(key, value)),
        removeItem: (key) => write(key, () => this.items.delete(key)),
      },
      secrets: {
        get: (key) => read(() => this.secrets.get(key) ?? null),
        set: (key, value) => write(key, () => this.secrets.set(key, value)),
        remove: (key) => write(key, () => this.secrets.delete(key)),
      },
    };
  }

  private put(key: string, value: string): void {
    const growth = value.length - (this.items.get(key)?.length ?? -key.length);
    if (growth > 0 && this.capacity < Infinity && this.used + growth > this.capacity) {
      throw new Error('database or disk is full');
    }
    this.items.set(key, value);
  }
}
