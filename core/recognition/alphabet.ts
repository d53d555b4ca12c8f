/** The characters that the recogniser keeps of its 6,625. Class 0 is "no character here". */
export const CHARACTERS = [
  '',
  ...'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789',
  ...' /,.\'-:!?&+()*"·•★—éèáàíóúüäÉ',
];

/**
 * What names and codes are compared in: letters without case or accents, and digits. Symbol 0
 * stands for everything else, spaces and punctuation included.
 */
export const SYMBOLS = ' abcdefghijklmnopqrstuvwxyz0123456789';
