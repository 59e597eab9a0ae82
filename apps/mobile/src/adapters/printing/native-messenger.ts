import { MIME_TYPES } from '@pos/domain';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { Linking, Platform } from 'react-native';
import Share, { Social } from 'react-native-share';
import type { Messenger } from '../../services';
import { nativeFileExchange } from '../files/native-file-exchange';
import { getFile } from '../files/native-file-store';

export const nativeMessenger: Messenger = {
  isWhatsAppInstalled: () => Linking.canOpenURL('whatsapp://send'),
  async openWhatsAppLink(url) {
    await Linking.openURL(url);
  },
  async sharePdfToWhatsApp(phone, text, path) {
    if (Platform.OS !== 'android') return nativeFileExchange.shareFile(path, 'pdf');
    const { isInstalled } = await Share.isPackageInstalled('com.whatsapp');
    const options = {
      social: isInstalled ? Social.Whatsapp : Social.Whatsappbusiness,
      whatsAppNumber: phone,
      message: text,
      url: getFile(path).uri,
      type: MIME_TYPES.pdf,
    } as const;
    await Share.shareSingle(options);
  },
  async openDialer(phone) {
    await Linking.openURL(`tel:+${phone}`);
  },
  isSmsAvailable: isAvailableAsync,
  composeSms: async (phone, text) => (await sendSMSAsync(`+${phone}`, text)).result,
};
