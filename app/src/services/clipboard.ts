import Clipboard from '@react-native-clipboard/clipboard';

export async function copyText(text: string) {
  Clipboard.setString(text);
}

export const pastedText = (): Promise<string> => Clipboard.getString();
