import type { StockMovement } from '@pos/database';
import type { Unit } from '@pos/domain';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PackageX from 'lucide-react-native/icons/package-x';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { IconTile, ListRow, Text, type IconComponent } from '../../ui';
import { useFormatListDate } from '../date-range';
import { formatStockDelta } from './format-stock-delta';

const KIND_ICONS: Record<StockMovement['kind'], IconComponent> = {
  opening: Package,
  received: PackagePlus,
  damage: PackageX,
  correction: Pencil,
  invoice: ReceiptText,
  return: Undo2,
  creditNote: Undo2,
  purchase: Truck,
  purchaseReturn: Truck,
};

export function MovementRow({ movement, unit }: { movement: StockMovement; unit: Unit }) {
  const { t } = useTranslation('stock');
  const language = useLanguage();
  const formatListDate = useFormatListDate();
  const { kind, date, documentNumber, description, stockDeltaMilli, stockMilli, sourceId } = movement;
  const isIncrease = stockDeltaMilli > 0;
  return (
    <ListRow
      leading={<IconTile icon={KIND_ICONS[kind]} tone={isIncrease ? 'success' : 'neutral'} />}
      title={[t(`kinds.${kind}`), documentNumber].filter(Boolean).join(' · ')}
      subtitle={[formatListDate(date), description].filter(Boolean).join(' · ')}
      trailing={
        <>
          <Text variant="bodyLarge" color={isIncrease ? 'success' : 'onSurface'} isNumeric>
            {formatStockDelta(stockDeltaMilli, unit, language)}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" isNumeric>
            {t('history.balance', { stockMilli })}
          </Text>
        </>
      }
      onPress={documentNumber === null ? undefined : () => router.navigate(`/document/${sourceId}`)}
    />
  );
}
