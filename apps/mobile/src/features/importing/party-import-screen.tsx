import { exportParties, importParties, readActiveParties } from '@pos/database';
import {
  formatPhone,
  planPartyImport,
  type PartyChange,
  type PartyImportOptions,
  type PartyImportRow,
} from '@pos/domain';
import { createPartyExportRows, PARTY_IMPORT_FORMAT, type PartyImportField } from '@pos/formats';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ListRow, SelectField } from '../../ui';
import { ChangeBadge } from './change-badge';
import type { ImportKind } from './import-kind';
import { ImportScreen } from './import-screen';

type PartyImportKind = ImportKind<{
  field: PartyImportField;
  row: PartyImportRow;
  options: PartyImportOptions;
  change: PartyChange;
}>;

const PARTY_TYPE_CHOICES = ['byBalance', 'customer', 'supplier'] as const;

function PartyOptions({ rows, options, onChange }: ComponentProps<PartyImportKind['Options']>) {
  const { t } = useTranslation('importing');
  if (rows.every((row) => row.fields.type !== undefined)) return null;
  return (
    <Column paddingX="lg" paddingY="sm">
      <SelectField
        label={t('parties.typeLabel')}
        hint={options.partyType === 'byBalance' ? t('parties.byBalanceHint') : undefined}
        options={PARTY_TYPE_CHOICES.map((value) => ({ value, label: t(`parties.typeChoices.${value}`) }))}
        value={options.partyType}
        onChange={(partyType) => onChange({ partyType })}
      />
    </Column>
  );
}

function PartyChangeRow({ change: { previous, fields } }: { change: PartyChange }) {
  const { t } = useTranslation('importing');
  const { name, type, phone, openingBalancePaise } = fields;
  const balancePaise = openingBalancePaise + (previous ? previous.balancePaise - previous.openingBalancePaise : 0);
  const isReceivable = balancePaise > 0 === (type === 'customer');
  const details = [
    t(`parties.types.${type}`),
    phone && formatPhone(phone),
    balancePaise !== 0 &&
      t(isReceivable ? 'parties.receivable' : 'parties.payable', { amountPaise: Math.abs(balancePaise) }),
  ];
  return (
    <ListRow title={name} subtitle={details.filter(Boolean).join(' · ')} trailing={<ChangeBadge isNew={!previous} />} />
  );
}

const PARTY_IMPORT_KIND: PartyImportKind = {
  name: 'parties',
  permission: 'manageParties',
  format: PARTY_IMPORT_FORMAT,
  rareFields: ['id'],
  defaultOptions: { partyType: 'byBalance' },
  planImport: async (executor, rows, options) => planPartyImport(rows, await readActiveParties(executor), options),
  importRows: importParties,
  exportRows: async (context) => createPartyExportRows(await exportParties(context)),
  Options: PartyOptions,
  ChangeRow: PartyChangeRow,
};

export function PartyImportScreen() {
  return <ImportScreen kind={PARTY_IMPORT_KIND} />;
}
