import type { FilePath } from '@pos/domain';

/** Opens a prefilled message or call. Each `phone` is digits with the country code. */
export interface Messenger {
  isWhatsAppInstalled(): Promise<boolean>;
  openWhatsAppLink(url: string): Promise<void>;
  /** iOS cannot address a file to a chat, and opens the share sheet. */
  sharePdfToWhatsApp(phone: string, text: string, path: FilePath): Promise<void>;
  openDialer(phone: string): Promise<void>;
  isSmsAvailable(): Promise<boolean>;
  /** Only iOS reports `cancelled`. */
  composeSms(phone: string, text: string): Promise<'sent' | 'cancelled' | 'unknown'>;
}
