import { getParty, saveParty, type SavePartyInput } from '@pos/database';
import { DEFAULT_PARTY_FIELDS, type PartyType } from '@pos/domain';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand, useDatabaseQuery, useNewId } from '../../../data';
import { EditorScreen, QueryScreen, useSnackbar, useZodForm } from '../../../ui';
import { PermissionGate } from '../../lock';
import { PartyFormFields } from './party-fields';
import { getPartyFormValues, partyFormSchema, splitSearchText } from './party-form';

function PartyEditor({ title, party }: { title: string; party: SavePartyInput }) {
  const { t } = useTranslation('parties');
  const { showSuccess } = useSnackbar();
  const form = useZodForm(partyFormSchema, getPartyFormValues(party));
  const { isDirty } = useFormState({ control: form.control });
  const save = useCommand(saveParty, {
    isErrorInline: true,
    onSuccess: ({ name }) => showSuccess(t('editor.saved', { name })),
  });
  return (
    <EditorScreen
      title={title}
      hasUnsavedChanges={isDirty}
      command={save}
      onSave={form.handleSubmit((fields) => save.run({ ...fields, id: party.id }))}
    >
      <PartyFormFields form={form} type={party.type} />
    </EditorScreen>
  );
}

export function NewPartyScreen({ type, searchText }: { type: PartyType; searchText: string }) {
  const { t } = useTranslation('parties');
  const party = { ...DEFAULT_PARTY_FIELDS, ...splitSearchText(searchText), id: useNewId(), type };
  const title = t(`create.${type}`);
  return (
    <PermissionGate permission={type === 'customer' ? 'addCustomers' : 'manageParties'} screenTitle={title}>
      <PartyEditor title={title} party={party} />
    </PermissionGate>
  );
}

export function EditPartyScreen({ partyId }: { partyId: string }) {
  const { t } = useTranslation('parties');
  const title = t('editor.title');
  const query = useDatabaseQuery(['parties', 'detail', partyId], (executor) => getParty(executor, partyId));
  return (
    <PermissionGate permission="manageParties" screenTitle={title}>
      <QueryScreen title={title} navigation="close" query={query}>
        {(party) => <PartyEditor title={title} party={party} />}
      </QueryScreen>
    </PermissionGate>
  );
}
