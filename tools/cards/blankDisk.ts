import type {KeyValue} from '@deckbuilder/core/store/keyValue';

export function blankDisk(): KeyValue {
  const values: Record<string, string> = {};
  return {
    getAllKeys: async () => Object.keys(values),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values[key] ?? null])),
    setMany: async entries => void Object.assign(values, entries),
  };
}
