import { LABEL_SHEETS, type LabelsPerSheet } from '@pos/formats';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../lib/use-disclosure';
import { BottomSheet, Column, ListRow, OptionTile, Row } from '../../ui';

interface StartPositionRowProps {
  labelsPerSheet: LabelsPerSheet;
  startIndex: number;
  onChange: (startIndex: number) => void;
}

/** Lets a partly used sheet be used again. */
export function StartPositionRow({ labelsPerSheet, startIndex, onChange }: StartPositionRowProps) {
  const { t } = useTranslation('barcodeLabels');
  const sheet = useDisclosure();
  const { columnCount } = LABEL_SHEETS[labelsPerSheet];
  const rows = Array.from({ length: labelsPerSheet / columnCount }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_, columnIndex) => rowIndex * columnCount + columnIndex),
  );

  function selectIndex(index: number) {
    sheet.close();
    onChange(index);
  }

  return (
    <>
      <ListRow
        icon={Grid3x3}
        title={t('startPosition')}
        valueText={String(startIndex + 1)}
        hasChevron
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BottomSheet title={t('startPosition')} subtitle={t('startPositionHint')} onClose={sheet.close}>
          <Column role="radiogroup" aria-label={t('startPosition')} gap="xs">
            {rows.map((indices, rowIndex) => (
              <Row key={rowIndex} gap="xs">
                {indices.map((index) => (
                  <OptionTile
                    key={index}
                    label={String(index + 1)}
                    isSelected={index === startIndex}
                    onPress={() => selectIndex(index)}
                  />
                ))}
              </Row>
            ))}
          </Column>
        </BottomSheet>
      )}
    </>
  );
}
