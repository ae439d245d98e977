import * as Clipboard from 'expo-clipboard';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

export const systemShare = {
  shareFile: (uri) => Sharing.shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' }),
  // Android shares only `message`; iOS shows a link preview only for `url`.
  shareLink: (url) => Share.share(Platform.OS === 'ios' ? { url } : { message: url }),
  copyText: (text) => Clipboard.setStringAsync(text),
};
