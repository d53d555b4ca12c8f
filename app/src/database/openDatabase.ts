import {BatchedDisk} from '@deckbuilder/core/store/batchedDisk';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {databaseNames} from '@/services/databaseNames';

const ANDROID_12 = 31;

/**
 * AsyncStorage binds one SQL variable to each key of a call, also when it writes. On Android it
 * uses the system's SQLite, which allows far fewer before version 3.32.
 */
const MAX_KEYS = Platform.OS === 'android' && Platform.Version < ANDROID_12 ? 999 : 32_766;

const ACCOUNT_PREFIX = 'account-';

/** Each person has a database to themselves, so that no other can see their records. */
const databaseOf = (storeId: string) => createAsyncStorage(ACCOUNT_PREFIX + storeId);

export const accountDatabase = (storeId: string) => new BatchedDisk(databaseOf(storeId), MAX_KEYS);

export const eraseAccount = (storeId: string) => databaseOf(storeId).clear();

/** The ids of the stores that hold anything. An erased one leaves an empty database behind. */
export async function listAccounts(): Promise<string[]> {
  const ids = [];
  for (const name of await databaseNames()) {
    if (!name.startsWith(ACCOUNT_PREFIX)) continue;
    const id = name.slice(ACCOUNT_PREFIX.length);
    if ((await databaseOf(id).getAllKeys()).length > 0) ids.push(id);
  }
  return ids;
}

/** Scryfall's name and set lists, which hold nothing of any user's. */
export const scryfallListsDatabase = (source: string) => createAsyncStorage(`catalog-${source}`);
