import { getFileName } from '@pos/domain';
import type { Messenger } from '@pos/mobile/src/services';
import { createStore } from 'zustand';

interface OpenedMessage {
  channel: 'whatsapp' | 'sms';
  phone: string | null;
  text: string | null;
  fileName?: string;
}

/** Records each message as the receiving app would read it. */
export function createFakeMessenger() {
  const store = createStore(() => ({ hasWhatsApp: true, hasSms: true, openedMessages: [] as OpenedMessage[] }));
  const addMessage = (message: OpenedMessage) =>
    store.setState(({ openedMessages }) => ({ openedMessages: [...openedMessages, message] }));

  const messenger: Messenger = {
    isWhatsAppInstalled: async () => store.getState().hasWhatsApp,
    async openWhatsAppLink(url) {
      const { searchParams } = new URL(url);
      addMessage({ channel: 'whatsapp', phone: searchParams.get('phone'), text: searchParams.get('text') });
    },
    sharePdfToWhatsApp: async (phone, text, path) =>
      addMessage({ channel: 'whatsapp', phone, text, fileName: getFileName(path) }),
    openDialer: async () => {},
    isSmsAvailable: async () => store.getState().hasSms,
    async composeSms(phone, text) {
      addMessage({ channel: 'sms', phone, text });
      return 'unknown';
    },
  };
  return { ...store, ...messenger };
}
