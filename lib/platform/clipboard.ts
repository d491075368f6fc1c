import NativeClipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';
import type {Clipboard} from '../../types/services';

export const clipboard: Clipboard = {
  async copyText(text: string): Promise<void> {
    NativeClipboard.setString(text);
  },

  async readText(): Promise<string> {
    const text = await NativeClipboard.getString();
    // The Android module stringifies the null text of an image or file clip.
    return Platform.OS === 'android' && text === 'null' ? '' : text;
  },
};
