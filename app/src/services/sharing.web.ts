import type {TextFile} from '@deckbuilder/core/formats/exportCards';
import {copyText} from './clipboard';

const DOWNLOAD_GRACE_MS = 60_000;

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await copyText(text);
    return 'copied';
  }
  await navigator.share({text}).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}

export async function shareFile({name, text}: TextFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}
