import {decodeText} from '@deckbuilder/core/formats/decodeText';
import type {TextFile} from '@deckbuilder/core/formats/exportCards';
import {checkFileSize} from '@deckbuilder/core/formats/limits';
import {Refusal} from '@deckbuilder/core/shared/refusal';
import {readFile, stat, unlink} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';

/** Any type may be picked, since phones have none for `.dek` and disagree about `.csv`. */
async function pickAny() {
  try {
    return (await pick())[0];
  } catch (error) {
    // A second call is refused while the first one's picker is open.
    const harmless: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
    if (isErrorWithCode(error) && harmless.includes(error.code)) return null;
    throw error;
  }
}

/** Null if the user picks nothing. */
export async function pickTextFile(maxMegabytes: number): Promise<TextFile | null> {
  const picked = await pickAny();
  if (!picked) return null;
  checkFileSize(picked.size ?? 0, maxMegabytes);
  const [copy] = await keepLocalCopy({
    files: [{uri: picked.uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Refusal('fileUnreadable', copy.copyError, {cause: copy.copyError});
  }
  const path = decodeURI(copy.localUri);
  try {
    // Cloud providers do not always know a file's size before it is copied.
    checkFileSize((await stat(path)).size, maxMegabytes);
    return {name: picked.name ?? '', text: decodeText(fromBase64(await readFile(path, 'base64')))};
  } finally {
    await unlink(path);
  }
}
