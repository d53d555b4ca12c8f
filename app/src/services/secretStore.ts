import EncryptedStorage from 'react-native-encrypted-storage';

const KEY = 'session';

export const readSecret = () => EncryptedStorage.getItem(KEY);

export const writeSecret = (text: string) => EncryptedStorage.setItem(KEY, text);
