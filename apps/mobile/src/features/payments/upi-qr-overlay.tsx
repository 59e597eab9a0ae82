import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../data';
import { ActionBar, AppBar, Banner, Button, Column, Overlay, Screen, ScrollContent, UpiQrCard } from '../../ui';

export interface UpiQrOverlayProps {
  subtitle: string | undefined;
  /** The code appears once `note` is defined. */
  request: { upiId: string; amountPaise: number; note: string | undefined };
  command: { isPending: boolean; error: Error | null };
  onReceived: (note: string) => void;
  onClose: () => void;
  /** Drawn above the button that confirms the payment. */
  children?: ReactNode;
}

export function UpiQrOverlay({ subtitle, request, command, onReceived, onClose, children }: UpiQrOverlayProps) {
  const { t } = useTranslation('payments');
  const shop = useShop();
  const { upiId, amountPaise, note } = request;

  const header = <AppBar title={t('upi.title')} subtitle={subtitle} onNavigate={onClose} />;
  const footer = (
    <ActionBar isStacked error={command.error}>
      <Banner tone="neutral" icon={Info} message={t('upi.check')} />
      {children}
      <Button
        icon={Check}
        label={t('upi.received', { amountPaise })}
        isDisabled={note === undefined}
        isLoading={command.isPending}
        onPress={() => note && onReceived(note)}
      />
    </ActionBar>
  );
  return (
    <Overlay label={t('upi.title')} onClose={onClose}>
      <Screen header={header} headerColor="header" background="header" footer={footer}>
        <ScrollContent>
          <Column justify="center" style={{ flexGrow: 1 }}>
            {note !== undefined && (
              <UpiQrCard upiId={upiId} payeeName={shop.name} amountPaise={amountPaise} note={note} />
            )}
          </Column>
        </ScrollContent>
      </Screen>
    </Overlay>
  );
}
