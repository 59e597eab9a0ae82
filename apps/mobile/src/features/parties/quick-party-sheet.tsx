import { saveParty } from '@pos/database';
import {
  allowBlank,
  DEFAULT_PARTY_FIELDS,
  gstinTextSchema,
  nameSchema,
  phoneTextSchema,
  type Party,
  type PartyType,
} from '@pos/domain';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCommand, useNewId, useShop } from '../../data';
import { BottomSheet, Button, FormTextField, useZodForm } from '../../ui';
import { splitSearchText } from './editor/party-form';

const formSchema = z.object({
  name: nameSchema,
  phone: allowBlank(phoneTextSchema),
  gstin: allowBlank(gstinTextSchema),
});

interface QuickPartySheetProps {
  type: PartyType;
  /** What the user searched for. It fills the name, or the phone when it has no letters. */
  searchText: string;
  onSaved: (party: Party) => void;
  onClose: () => void;
}

/** Adds a party without leaving the bill. */
export function QuickPartySheet({ type, searchText, onSaved, onClose }: QuickPartySheetProps) {
  const { t } = useTranslation(['parties', 'common']);
  const id = useNewId();

  const { control, handleSubmit } = useZodForm(formSchema, { ...splitSearchText(searchText), gstin: '' });
  const { isDirty } = useFormState({ control });
  const save = useCommand(saveParty, { isErrorInline: true, onSuccess: onSaved });
  const submitForm = handleSubmit((fields) => save.run({ ...DEFAULT_PARTY_FIELDS, ...fields, id, type }));

  return (
    <BottomSheet
      title={t(`create.${type}`)}
      onClose={onClose}
      error={save.error}
      hasUnsavedChanges={isDirty}
      footer={<Button label={t('common:save')} isLoading={save.isPending} onPress={submitForm} />}
    >
      <FormTextField control={control} name="name" label={t('name')} kind="name" autoFocus />
      <FormTextField control={control} name="phone" label={t('phone')} kind="phone" onSubmit={submitForm} />
      {useShop().registration === 'regular' && (
        <FormTextField control={control} name="gstin" label={t('gstin')} kind="code" onSubmit={submitForm} />
      )}
    </BottomSheet>
  );
}
