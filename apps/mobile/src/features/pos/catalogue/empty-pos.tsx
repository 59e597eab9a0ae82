import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { Button, Column, OptionTile, Row } from '../../../ui';
import { EmptyCatalogue, openNewProduct } from '../../products';

export function EmptyPos({ onCustomItem }: { onCustomItem: () => void }) {
  const { t } = useTranslation(['products', 'lineItems', 'scanning', 'importing']);
  return (
    <>
      <EmptyCatalogue />
      <Column gap="sm" padding="lg">
        <Row gap="sm">
          <OptionTile icon={ScanBarcode} label={t('scanning:scan')} onPress={() => router.navigate('/scan')} />
          <OptionTile icon={Calculator} label={t('lineItems:customItem')} onPress={onCustomItem} />
        </Row>
        <Button
          variant="tonal"
          isCompact
          icon={FileSpreadsheet}
          label={t('importing:products.title')}
          onPress={() => router.navigate('/import/products')}
        />
        <Button icon={Plus} label={t('empty.action')} onPress={() => openNewProduct('')} />
      </Column>
    </>
  );
}
