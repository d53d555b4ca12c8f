import {Refusal} from '@deckbuilder/core/shared/refusal';
import Clipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';

/** Android passes a clip through a 1 MB buffer, and the library only logs it when that overflows. */
const MAX_ANDROID_CLIP_LENGTH = 200_000;

export async function copyText(text: string) {
  if (Platform.OS === 'android' && text.length > MAX_ANDROID_CLIP_LENGTH) {
    throw new Refusal('tooLongToCopy', 'The text is too long for the clipboard.');
  }
  Clipboard.setString(text);
}

export const pastedText = (): Promise<string> => Clipboard.getString();
