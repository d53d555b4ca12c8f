import {decodeText} from '@deckbuilder/core/formats/decodeText';
import type {TextFile} from '@deckbuilder/core/formats/exportCards';
import {checkFileSize} from '@deckbuilder/core/formats/limits';

export async function pickTextFile(maxMegabytes: number): Promise<TextFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise(done => {
    input.addEventListener('change', done);
    input.addEventListener('cancel', done);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  checkFileSize(file.size, maxMegabytes);
  return {name: file.name, text: decodeText(new Uint8Array(await file.arrayBuffer()))};
}
