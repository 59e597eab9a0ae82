import { DEVICE_SETTING, getNextDocumentNumber } from '@pos/database';
import type { BusinessDate } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useSetting, useShop } from '../../data';
import { Button, QueryErrorBanner } from '../../ui';
import { UpiQrOverlay, type UpiQrOverlayProps } from './upi-qr-overlay';

interface NewInvoiceQrOverlayProps extends Pick<UpiQrOverlayProps, 'command' | 'onReceived' | 'onClose'> {
  upiId: string;
  amountPaise: number;
  invoice: { date: BusinessDate; lineCount: number };
}

/** The QR code carries the number that the invoice will take; showing it consumes no number. */
export function NewInvoiceQrOverlay({ upiId, amountPaise, invoice, ...props }: NewInvoiceQrOverlayProps) {
  const { t } = useTranslation(['payments', 'common']);
  const shop = useShop();
  const seriesLetter = useSetting(DEVICE_SETTING)?.seriesLetter ?? '';
  const series = { type: 'invoice', seriesLetter, date: invoice.date } as const;
  const numberQuery = useDatabaseQuery(['documents', 'nextNumber', series], (executor) =>
    getNextDocumentNumber(executor, shop, series),
  );
  const number = numberQuery.data?.number;

  return (
    <UpiQrOverlay
      subtitle={[number, t('common:itemCount', { count: invoice.lineCount })].filter(Boolean).join(' · ')}
      request={{ upiId, amountPaise, note: number }}
      {...props}
    >
      <QueryErrorBanner query={numberQuery} />
      <Button variant="text" label={t('upi.otherWay')} onPress={props.onClose} />
    </UpiQrOverlay>
  );
}
