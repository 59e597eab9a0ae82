import type { Reminder } from '@pos/domain';
import { addCountryCode, createWhatsAppLink } from '@pos/formats';
import type { PrintingServices } from '../../services';
import { savePdfFile } from './pdf-files';
import type { PageFactory } from './use-pdf-actions';

export type MessageChannel = Reminder['channel'];

export interface OutgoingMessage {
  channel: MessageChannel;
  phone: string;
  text: string;
  /** Only WhatsApp can carry it. */
  createAttachment?: PageFactory;
}

export class MessagingUnavailableError extends Error {
  override readonly name = 'MessagingUnavailableError';
  readonly channel: MessageChannel;

  constructor(channel: MessageChannel) {
    super(`No installed app can send a message for channel "${channel}"`);
    this.channel = channel;
  }
}

/** Falls back to SMS without WhatsApp. Returns the channel that opened, or null when the user discarded the message. */
export async function openMessage(
  { messenger, pdfRenderer }: PrintingServices,
  { channel, phone, text, createAttachment }: OutgoingMessage,
): Promise<MessageChannel | null> {
  if (channel === 'whatsapp' && (await messenger.isWhatsAppInstalled())) {
    if (createAttachment) {
      const path = await savePdfFile(pdfRenderer, await createAttachment());
      await messenger.sharePdfToWhatsApp(addCountryCode(phone), text, path);
    } else {
      await messenger.openWhatsAppLink(createWhatsAppLink(phone, text));
    }
    return 'whatsapp';
  }

  if (!(await messenger.isSmsAvailable())) throw new MessagingUnavailableError(channel);
  // One rupee sign would more than double the number of parts in an English SMS.
  const result = await messenger.composeSms(addCountryCode(phone), text.replaceAll('₹', 'Rs '));
  return result === 'cancelled' ? null : 'sms';
}
