import { getNextDocumentNumber, DEVICE_SETTING } from '@pos/database';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useSetting, useShop, useToday } from '../../../data';
import { ActionBar, AppBar, Banner, Button, Column, Overlay, Screen, ScrollContent, UpiQrCard } from '../../../ui';

interface UpiPaymentOverlayProps {
  upiId: string;
  amountPaise: number;
  isSaving: boolean;
  error: Error | null;
  /** Receives the note that the QR code carried. */
  onReceived: (reference: string) => void;
  onClose: () => void;
}

/** The QR code carries the number that the next invoice will take; showing it consumes no number. */
export function UpiPaymentOverlay({
  upiId,
  amountPaise,
  isSaving,
  error,
  onReceived,
  onClose,
}: UpiPaymentOverlayProps) {
  const { t } = useTranslation('pos');
  const shop = useShop();
  const series = {
    type: 'invoice',
    seriesLetter: useSetting(DEVICE_SETTING)?.seriesLetter ?? '',
    date: useToday(),
  } as const;
  const numberQuery = useDatabaseQuery(['documents', 'nextNumber', series], (executor) =>
    getNextDocumentNumber(executor, shop, series),
  );
  const number = numberQuery.data?.number;

  const footer = (
    <ActionBar isStacked error={error ?? numberQuery.error}>
      <Banner tone="neutral" icon={Info} message={t('upi.check')} />
      <Button variant="text" label={t('upi.otherWay')} onPress={onClose} />
      <Button
        icon={Check}
        label={t('upi.received', { amountPaise })}
        isDisabled={number === undefined}
        isLoading={isSaving}
        onPress={() => number && onReceived(number)}
      />
    </ActionBar>
  );
  return (
    <Overlay label={t('upi.title')} onClose={onClose}>
      <Screen
        header={<AppBar title={t('upi.title')} subtitle={number} onNavigate={onClose} />}
        headerColor="header"
        background="header"
        footer={footer}
      >
        <ScrollContent>
          <Column justify="center" style={{ flexGrow: 1 }}>
            {number !== undefined && (
              <UpiQrCard upiId={upiId} payeeName={shop.name} amountPaise={amountPaise} note={number} />
            )}
          </Column>
        </ScrollContent>
      </Screen>
    </Overlay>
  );
}
