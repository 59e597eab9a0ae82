import { isSaleType } from '@pos/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, SelectField } from '../../../ui';
import { useStateOptions } from '../../shop';
import { DraftTextField } from './draft-text-field';
import type { DraftEditor } from './use-draft';

export function OptionalFields({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation(['documentEditor', 'documents', 'labels']);
  const { draft, resolved, changeDraft } = editor;
  const stateOptions = useStateOptions();
  const [isExpanded, setIsExpanded] = useState(draft.deliveryAddress !== '' || draft.vehicleNumber !== '');
  return (
    <>
      <DraftTextField editor={editor} name="notes" label={t('documents:detail.notes')} isLast={!isExpanded} />
      {isExpanded ? (
        <>
          <SelectField
            label={t(isSaleType(draft.type) ? 'labels:placeOfSupply' : 'supplierState')}
            options={stateOptions}
            value={resolved.partyStateCode}
            onChange={(partyStateCode) => changeDraft({ partyStateCode })}
          />
          <DraftTextField
            editor={editor}
            name="deliveryAddress"
            label={t('documents:detail.deliveryAddress')}
            kind="name"
          />
          <DraftTextField
            editor={editor}
            name="vehicleNumber"
            label={t('documents:detail.vehicleNumber')}
            kind="code"
            isLast
          />
        </>
      ) : (
        <Row>
          <Button variant="text" icon={Plus} label={t('moreDetails')} onPress={() => setIsExpanded(true)} />
        </Row>
      )}
    </>
  );
}
