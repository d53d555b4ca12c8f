import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** Each account has a database to itself, so that no other can see its records. */
export const accountDatabase = (accountId: string) => createAsyncStorage(`account-${accountId}`);

/** Scryfall's name and set lists, which hold nothing of any user's. */
export const catalogDatabase = (source: string) => createAsyncStorage(`catalog-${source}`);
