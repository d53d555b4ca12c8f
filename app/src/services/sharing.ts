import type {TextFile} from '@deckbuilder/core/formats/exportCards';
import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

/** Opens the share sheet. A browser may have none, and then the text is copied. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.open({message: text, failOnCancel: false});
  return 'shared';
}

export async function shareFile({name, text}: TextFile) {
  const path = `${CachesDirectoryPath}/${name}`;
  await writeFile(path, text, 'utf8');
  const type = name.endsWith('.csv') ? 'text/csv' : 'text/plain';
  await Share.open({url: `file://${path}`, type, failOnCancel: false});
}
