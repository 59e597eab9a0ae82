import type { DraftLine } from '@pos/domain';
import { useTranslation } from 'react-i18next';
import { Column, Row, SwitchRow, Text, useIsNarrowScreen } from '../../ui';
import { GstRateControl } from '../products';

export type TaxTerms = Pick<DraftLine, 'gstRateBasisPoints' | 'taxInclusive'>;

export function TaxFields({ terms, onChange }: { terms: TaxTerms; onChange: (changes: Partial<TaxTerms>) => void }) {
  const { t } = useTranslation('products');
  const isNarrowScreen = useIsNarrowScreen();
  const { gstRateBasisPoints, taxInclusive } = terms;
  return (
    <>
      <Row gap="sm">
        {!isNarrowScreen && <Text variant="label">GST</Text>}
        <Column flex={1}>
          <GstRateControl value={gstRateBasisPoints} onChange={(rate) => onChange({ gstRateBasisPoints: rate })} />
        </Column>
      </Row>
      <SwitchRow
        label={t('gst.includesGst')}
        value={taxInclusive}
        onChange={(value) => onChange({ taxInclusive: value })}
      />
    </>
  );
}
