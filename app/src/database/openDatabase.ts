import {BatchedDisk} from '@deckbuilder/core/store/batchedDisk';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

const ANDROID_12 = 31;

/**
 * AsyncStorage binds one SQL variable to each key of a call, also when it writes. On Android it
 * uses the system's SQLite, which allows far fewer before version 3.32.
 */
const MAX_KEYS = Platform.OS === 'android' && Platform.Version < ANDROID_12 ? 999 : 32_766;

/** Each account has a database to itself, so that no other can see its records. */
const databaseOf = (accountId: string) => createAsyncStorage(`account-${accountId}`);

export const accountDatabase = (accountId: string) =>
  new BatchedDisk(databaseOf(accountId), MAX_KEYS);

export const eraseAccount = (accountId: string) => databaseOf(accountId).clear();

/** Scryfall's name and set lists, which hold nothing of any user's. */
export const catalogDatabase = (source: string) => createAsyncStorage(`catalog-${source}`);
