import { formatRupees } from '@pos/domain';
import { createModulePath, encodeBarcode, type ProductLabel } from '@pos/formats';
import { useTranslation } from 'react-i18next';
import { Path, Svg } from 'react-native-svg';
import { Card, ColorSchemeContext, Column, PRINT_COLORS, Row, Text } from '../../ui';

/** Black on white in both themes. */
export function LabelPreview({ label }: { label: ProductLabel }) {
  const { t } = useTranslation('barcodeLabels');
  const { name, barcode, pricePaise, priceSuffix, mrpPaise, mrpSuffix } = label;
  const modules = encodeBarcode(barcode);
  return (
    <ColorSchemeContext value="light">
      <Column accessible role="img" aria-label={t('preview')} style={{ width: 272, alignSelf: 'center' }}>
        <Card padding="md" gap="xs">
          <Row gap="sm" justify="space-between">
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
            {pricePaise !== null && (
              <Text variant="title" isNumeric>
                {formatRupees(pricePaise) + priceSuffix}
              </Text>
            )}
          </Row>
          {mrpPaise !== null && <Text variant="caption">{`MRP ${formatRupees(mrpPaise)} ${mrpSuffix}`}</Text>}
          <Svg width="100%" height={48} viewBox={`0 0 ${modules.length} 1`} preserveAspectRatio="none">
            <Path d={createModulePath([modules])} fill={PRINT_COLORS.ink} />
          </Svg>
          <Text variant="caption" align="center" style={{ letterSpacing: 2 }}>
            {barcode}
          </Text>
        </Card>
      </Column>
    </ColorSchemeContext>
  );
}
