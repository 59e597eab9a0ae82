import {
  authorizeReminder,
  getPrintableDocument,
  getReminderDues,
  recordReminder,
  type CommandContext,
  type ReminderDues,
  type ReminderTarget,
} from '@pos/database';
import type { Language } from '@pos/domain';
import { createReminderMessage } from '@pos/formats';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useCommand, useDatabaseQuery, useDeviceContext, useShop, useToday } from '../../data';
import { useServices } from '../../services';
import { Banner, BottomSheet, Button, MessageSheet, QueryFallback, useSnackbar } from '../../ui';
import { ComposeSheet, loadDocumentPage, openMessage, type OutgoingMessage } from '../sharing';

export const DUES_QUERY_KEY = ['parties', 'reminderDues'] as const;

interface ReminderSheetProps {
  target: ReminderTarget;
  /** Offers "Skip". It also runs after a reminder, in place of `onClose`. */
  onNext?: () => void;
  onClose: () => void;
}

function ReminderComposer({ target, dues, onNext, onClose }: ReminderSheetProps & { dues: ReminderDues }) {
  const { t } = useTranslation('reminders');
  const services = useServices();
  const { executor } = useDeviceContext().database;
  const shop = useShop();
  const today = useToday();
  const { showSuccess } = useSnackbar();
  const { documentId } = target;
  const { party, lastReminderDate: date } = dues;

  async function sendReminder(context: CommandContext, message: OutgoingMessage) {
    await authorizeReminder(context);
    const channel = await openMessage(services, message);
    if (!channel) return;
    await recordReminder(context, { ...target, channel, body: message.text });
    if (onNext) return onNext();
    showSuccess(t('opened', { partyName: party.name }));
    onClose();
  }
  const action = useCommand(sendReminder, { isErrorInline: true });

  async function createInvoicePage(invoiceId: string, language: Language) {
    return loadDocumentPage(services.fileStore, await getPrintableDocument(executor, invoiceId), language);
  }

  return (
    <ComposeSheet
      title={t('title')}
      recipient={party}
      createText={(language) => createReminderMessage(dues, shop, language)}
      attachment={
        documentId ? { isDefault: false, createPage: (language) => createInvoicePage(documentId, language) } : undefined
      }
      action={action}
      secondaryButton={onNext && <Button variant="tonal" label={t('skip')} onPress={onNext} />}
      onClose={onClose}
    >
      {date && (
        <Banner tone="neutral" icon={Clock} message={date === today ? t('remindedToday') : t('remindedOn', { date })} />
      )}
    </ComposeSheet>
  );
}

export function ReminderSheet(props: ReminderSheetProps) {
  const { target, onClose } = props;
  const { t } = useTranslation('reminders');
  const today = useToday();
  // The sheet stays open between two targets, so it must act on the target whose dues it shows.
  const query = useDatabaseQuery(
    [...DUES_QUERY_KEY, target, today],
    async (executor) => ({ target, dues: await getReminderDues(executor, target, today) }),
    { keepsPreviousData: true },
  );

  if (query.error) {
    return (
      <BottomSheet title={t('title')} onClose={onClose}>
        <QueryFallback query={query} />
      </BottomSheet>
    );
  }
  if (!query.data) return null;
  if (query.data.dues.amountPaise > 0) return <ReminderComposer {...props} {...query.data} />;

  const message = t('nothingDue.message', { partyName: query.data.dues.party.name });
  return (
    <MessageSheet icon={CircleCheck} tone="success" title={t('nothingDue.title')} message={message} onClose={onClose} />
  );
}
