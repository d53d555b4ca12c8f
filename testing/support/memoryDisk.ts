import type {KeyValue} from '@deckbuilder/core/store/keyValue';

const ANDROID_VALUE_LIMIT = 2 * 1024 * 1024;

/** AsyncStorage in memory, with its all-or-nothing `setMany` and Android's limit on one value. */
export class MemoryDisk implements KeyValue {
  /** While set, writes fail with this error. */
  failure?: Error;

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>) {
    if (this.failure) throw this.failure;
    const pairs = Object.entries(entries);
    if (pairs.some(([, value]) => value.length > ANDROID_VALUE_LIMIT)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    for (const [key, value] of pairs) this.values.set(key, value);
  }
}
