import { DEFAULT_PARTY_FIELDS, type PartyWithBalance } from '../parties/index.ts';
import type { Party, PartyFields, PartyType } from '../records/index.ts';
import { getSortKey } from '../search/index.ts';
import { forEachInChunks } from './chunks.ts';
import { hasChangedFields, mergeDefined, type ImportPlan } from './import-plan.ts';
import type { PartyImportRow } from './import-rows.ts';
import { areCompatible, matchRecords, type MatchRule } from './match-records.ts';

export interface PartyImportOptions {
  /** For the rows without a type. `byBalance` takes a party that the shop owes for a supplier. */
  partyType: PartyType | 'byBalance';
}

export interface PartyChange {
  previous: PartyWithBalance | null;
  fields: PartyFields;
}

export type PartyImportPlan = ImportPlan<PartyChange, 'name' | 'type' | 'phone' | 'balance'>;

type Identity = Pick<Party, 'name'> & Partial<Pick<Party, 'id' | 'type' | 'phone' | 'gstin'>>;

const MATCH_RULES: MatchRule<Identity>[] = [
  // A row that was copied to make a new party repeats the id, so the row that kept the name is tried first.
  { getKey: ({ id, name }) => id && `${id} ${name}` },
  { getKey: ({ id }) => id },
  { getKey: ({ phone }) => phone, isCompatible: (row, party) => areCompatible(row.type, party.type) },
  {
    getKey: ({ name }) => getSortKey(name),
    isCompatible: (row, party) =>
      (['type', 'phone', 'gstin'] as const).every((key) => areCompatible(row[key], party[key])),
  },
];

/** Returns the row's current balance, which is positive when a customer owes the shop or the shop owes a supplier. */
function getRowBalance({ balancePaise, receivablePaise }: PartyImportRow, type: PartyType): number | undefined {
  if (balancePaise !== undefined || receivablePaise === undefined) return balancePaise;
  return type === 'customer' ? receivablePaise : 0 - receivablePaise;
}

export async function planPartyImport(
  rows: readonly PartyImportRow[],
  parties: readonly PartyWithBalance[],
  options: PartyImportOptions,
): Promise<PartyImportPlan> {
  const plan: PartyImportPlan = { changes: [], unchangedCount: 0, problems: [] };
  const chosenType = options.partyType === 'byBalance' ? undefined : options.partyType;
  const identities = rows.map(({ id, name, fields }): Identity => ({
    ...fields,
    id,
    name,
    type: fields.type ?? chosenType,
  }));
  const matches = await matchRecords(identities, parties, MATCH_RULES);
  const getPhoneKey = ({ type, phone }: PartyFields) => `${type} ${phone}`;
  const usedPhoneKeys = new Set(parties.map(getPhoneKey));

  await forEachInChunks(rows, (row, rowIndex) => {
    const { rowNumber, name } = row;
    const previous = matches[rowIndex] ?? null;
    const type = chosenType ?? ((row.receivablePaise ?? 0) < 0 ? 'supplier' : 'customer');
    const fields = mergeDefined<PartyFields>({ ...(previous ?? { ...DEFAULT_PARTY_FIELDS, type }), name }, row.fields);
    const isOwnExport = previous !== null && previous.id === row.id;

    if (previous && fields.type !== previous.type) {
      plan.problems.push({ rowNumber, field: 'type', code: 'partyTypeLocked' });
      return;
    }
    if (fields.phone && fields.phone !== previous?.phone && usedPhoneKeys.has(getPhoneKey(fields))) {
      plan.problems.push({ rowNumber, field: 'phone', code: 'duplicatePhone' });
      fields.phone = previous?.phone ?? null;
    }
    usedPhoneKeys.add(getPhoneKey(fields));
    if (previous && !isOwnExport && getSortKey(previous.name) !== getSortKey(name)) {
      plan.problems.push({ rowNumber, field: 'name', code: 'renamed' });
    }

    // Another app's balance opens the ledger here. Once the ledger has entries, it is the truth and the file is not.
    const balancePaise = isOwnExport ? undefined : getRowBalance(row, fields.type);
    const hasEntries = previous !== null && previous.balancePaise !== previous.openingBalancePaise;
    if (balancePaise !== undefined && !hasEntries) fields.openingBalancePaise = balancePaise;
    if (
      balancePaise !== undefined &&
      hasEntries &&
      ![previous.balancePaise, previous.openingBalancePaise].includes(balancePaise)
    ) {
      plan.problems.push({ rowNumber, field: 'balance', code: 'balanceLocked' });
    }

    if (!previous || hasChangedFields(previous, fields)) plan.changes.push({ previous, fields });
    else plan.unchangedCount++;
  });
  return plan;
}
