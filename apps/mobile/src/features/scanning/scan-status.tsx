import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { Column, Icon, IconTile, Row, SPACING, Text } from '../../ui';

/** The heading of the list below the camera. With `isListEmpty`, it fills the panel. */
export function ScanStatus({ hasScanned, isListEmpty }: { hasScanned: boolean; isListEmpty: boolean }) {
  const { t } = useTranslation('scanning');
  const color = hasScanned ? 'success' : 'onSurfaceVariant';
  const statusText = (
    <Text variant="label" color={color}>
      {t(hasScanned ? 'justAdded' : 'nothingScanned')}
    </Text>
  );

  if (isListEmpty) {
    return (
      <Column flex={1} align="center" justify="center" gap="md" padding="lg">
        <IconTile icon={ScanBarcode} size={56} />
        {statusText}
      </Column>
    );
  }
  return (
    <Row gap="sm" paddingX="lg" style={{ paddingTop: SPACING.lg }}>
      <Icon icon={hasScanned ? CircleCheck : ScanBarcode} size={18} color={color} />
      {statusText}
    </Row>
  );
}
