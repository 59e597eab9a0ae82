import { useIsFetching } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../lib/use-disclosure';
import { Button } from '../../ui';
import { DUES_QUERY_KEY, ReminderSheet } from './reminder-sheet';

/** Reminds the customer `partyId` of the invoice `documentId`, or without one of the whole balance. */
export function RemindButton({ partyId, documentId = null }: { partyId: string; documentId?: string | null }) {
  const { t } = useTranslation('reminders');
  const sheet = useDisclosure();
  const isLoading = useIsFetching({ queryKey: DUES_QUERY_KEY }) > 0;
  return (
    <>
      <Button variant="tonal" icon={MessageCircle} label={t('remind')} isLoading={isLoading} onPress={sheet.open} />
      {sheet.isOpen && <ReminderSheet target={{ partyId, documentId }} onClose={sheet.close} />}
    </>
  );
}
