import { formatPhone, phoneTextSchema, type Language, type Party } from '@pos/domain';
import type { HtmlPage } from '@pos/formats';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BottomSheet, Button, FormTextField, Row, SegmentedControl, SwitchRow, useZodForm } from '../../ui';
import { MessageNotice, MissingPhoneBanner } from './message-notice';
import { MessagePreview } from './message-preview';
import type { MessageChannel, OutgoingMessage } from './open-message';
import { useBillLanguage } from './use-bill-language';
import { useIsWhatsAppInstalled } from './use-is-whatsapp-installed';

export const CHANNEL_OPTIONS = [
  { value: 'whatsapp', label: 'WhatsApp', icon: MessageCircle },
  { value: 'sms', label: 'SMS', icon: MessageSquareText },
] as const;

const phoneFormSchema = z.object({ phone: phoneTextSchema });

export interface ComposeSheetProps {
  title: string;
  /** Null asks for a phone number. */
  recipient: Pick<Party, 'id' | 'name' | 'phone'> | null;
  initialChannel?: MessageChannel;
  createText: (language: Language) => string;
  /** Offers to attach a PDF on WhatsApp. */
  attachment?: { isDefault: boolean; createPage: (language: Language) => Promise<HtmlPage> };
  action: { run: (message: OutgoingMessage) => void; isPending: boolean; error: Error | null };
  secondaryButton?: ReactNode;
  /** Shown above the message. */
  children?: ReactNode;
  onClose: () => void;
}

/** Shows a message before it opens in WhatsApp or the SMS app. */
export function ComposeSheet(props: ComposeSheetProps) {
  const { title, recipient, initialChannel = 'whatsapp', createText, attachment, action, onClose } = props;
  const { t } = useTranslation('sharing');
  const [channel, setChannel] = useState<MessageChannel>(initialChannel);
  const [language, setLanguage] = useState(useBillLanguage());
  const [isPdfAttached, setIsPdfAttached] = useState(attachment?.isDefault ?? false);
  const form = useZodForm(phoneFormSchema, { phone: '' });
  const usedChannel = useIsWhatsAppInstalled() ? channel : 'sms';
  const text = createText(language);
  const isPhoneMissing = recipient?.phone === null;

  function sendMessage({ phone }: { phone: string }) {
    const createAttachment = attachment && isPdfAttached ? () => attachment.createPage(language) : undefined;
    action.run({ channel, phone, text, createAttachment });
  }

  function handleSend() {
    if (recipient?.phone) sendMessage({ phone: recipient.phone });
    else void form.handleSubmit(sendMessage)();
  }

  const footer = (
    <>
      {isPhoneMissing ? (
        <MissingPhoneBanner party={recipient} />
      ) : (
        <MessageNotice isSmsFallback={usedChannel !== channel} error={action.error} />
      )}
      <Row gap="sm">
        {props.secondaryButton}
        <Button
          flex={1}
          label={t(`open.${usedChannel}`)}
          isDisabled={isPhoneMissing}
          isLoading={action.isPending}
          onPress={handleSend}
        />
      </Row>
    </>
  );
  const subtitle = recipient?.phone ? `${recipient.name} · ${formatPhone(recipient.phone)}` : recipient?.name;
  return (
    <BottomSheet title={title} subtitle={subtitle} footer={footer} onClose={onClose}>
      {!recipient && (
        <FormTextField
          control={form.control}
          name="phone"
          kind="phone"
          label={t('phone')}
          autoFocus
          onSubmit={handleSend}
        />
      )}
      {props.children}
      <SegmentedControl label={t('channel')} options={CHANNEL_OPTIONS} value={channel} onChange={setChannel} />
      {attachment && usedChannel === 'whatsapp' && (
        <SwitchRow icon={Paperclip} label={t('attachPdf')} value={isPdfAttached} onChange={setIsPdfAttached} />
      )}
      <MessagePreview text={text} language={language} onChangeLanguage={setLanguage} />
    </BottomSheet>
  );
}
