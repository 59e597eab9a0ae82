import { LABEL_OFFSET_SETTING, MAX_LABEL_OFFSET_MM } from '@pos/database';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useSaveSetting, useSetting } from '../../data';
import { useDisclosure } from '../../lib/use-disclosure';
import { BottomSheet, IconButton, ListRow, Row, Text } from '../../ui';

const AXES = ['x', 'y'] as const;
const STEP_MM = 0.5;

function OffsetStepper({ axis }: { axis: (typeof AXES)[number] }) {
  const { t } = useTranslation('barcodeLabels');
  const offset = useSetting(LABEL_OFFSET_SETTING);
  const saveOffset = useSaveSetting(LABEL_OFFSET_SETTING);

  function moveLabels(stepMm: number) {
    const distance = offset[axis] + stepMm;
    if (Math.abs(distance) <= MAX_LABEL_OFFSET_MM) saveOffset({ ...offset, [axis]: distance });
  }

  return (
    <Row>
      <IconButton
        icon={Minus}
        color="primary"
        label={t(`alignment.decrease.${axis}`)}
        onPress={() => moveLabels(-STEP_MM)}
      />
      <Text variant="label" align="center" isNumeric style={{ minWidth: 72 }}>
        {t('alignment.distance', { distance: offset[axis] })}
      </Text>
      <IconButton icon={Plus} color="primary" label={t(`alignment.${axis}`)} onPress={() => moveLabels(STEP_MM)} />
    </Row>
  );
}

/** Sheets and printers differ by a millimetre or two. */
export function AlignmentRow() {
  const { t } = useTranslation('barcodeLabels');
  const sheet = useDisclosure();
  return (
    <>
      <ListRow icon={Move} title={t('alignment.title')} hasChevron onPress={sheet.open} />
      {sheet.isOpen && (
        <BottomSheet layout="rows" title={t('alignment.title')} subtitle={t('alignment.hint')} onClose={sheet.close}>
          {AXES.map((axis) => (
            <ListRow key={axis} title={t(`alignment.${axis}`)} trailing={<OffsetStepper axis={axis} />} />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
