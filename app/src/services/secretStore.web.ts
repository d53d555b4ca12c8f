const KEY = 'session';

// A browser has no keystore. Only pages of this origin can read what is stored.
export const readSecret = async () => localStorage.getItem(KEY);

export const writeSecret = async (text: string) => localStorage.setItem(KEY, text);
