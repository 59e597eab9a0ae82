import type { FilePath } from '@pos/domain';

/** Opens a prefilled message. Each `phone` is digits with the country code. */
export interface Messenger {
  isWhatsAppInstalled(): Promise<boolean>;
  openWhatsAppLink(url: string): Promise<void>;
  /** iOS cannot address a file to a chat, and opens the share sheet. */
  sharePdfToWhatsApp(phone: string, text: string, path: FilePath): Promise<void>;
  isSmsAvailable(): Promise<boolean>;
  /** Only iOS reports `cancelled`. */
  composeSms(phone: string, text: string): Promise<'sent' | 'cancelled' | 'unknown'>;
}
