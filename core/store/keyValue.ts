/** The part of AsyncStorage that the store uses. `setMany` is one transaction. */
export interface KeyValue {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
}
