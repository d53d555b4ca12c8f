import {utf8toString} from '@exodus/bytes/utf8.js';
import {Refusal} from '../shared/refusal';

export function decodeText(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes);
  } catch {
    throw new Refusal('notUtf8', 'The file is not UTF-8 text. Save it as "CSV UTF-8".');
  }
}
