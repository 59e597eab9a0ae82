import type { CommandContext, Executor } from '@pos/database';
import type { ImportPlan, ImportRow, Permission, ProgressOptions } from '@pos/domain';
import type { ImportFormat, PartyImportField, ProductImportField, SpreadsheetCell } from '@pos/formats';
import type { ComponentType } from 'react';

export type ImportKindName = 'products' | 'parties';
export type ImportField = ProductImportField | PartyImportField;

/** The types that differ between the product import and the party import. */
export interface ImportTypes {
  field: ImportField;
  row: ImportRow;
  options: object;
  change: { previous: object | null };
}

export type KindPlan<Types extends ImportTypes> = ImportPlan<Types['change'], Types['field'] | 'name'>;

/** What the import screens need to know about one kind of record. */
export interface ImportKind<Types extends ImportTypes> {
  name: ImportKindName;
  permission: Permission;
  format: ImportFormat<Types['field'], Types['row']>;
  /** Fields that only one app's files have. They are offered for mapping only when the file has them. */
  rareFields: Types['field'][];
  defaultOptions: Types['options'];
  planImport: (executor: Executor, rows: Types['row'][], options: Types['options']) => Promise<KindPlan<Types>>;
  importRows: (
    context: CommandContext,
    input: { rows: Types['row'][]; options: Types['options'] } & ProgressOptions,
  ) => Promise<KindPlan<Types>>;
  exportRows: (context: CommandContext) => Promise<SpreadsheetCell[][]>;
  Options: ComponentType<{
    rows: Types['row'][];
    plan: KindPlan<Types>;
    options: Types['options'];
    onChange: (options: Types['options']) => void;
  }>;
  ChangeRow: ComponentType<{ change: Types['change'] }>;
  /** What remains to be done after the import. */
  NextSteps?: ComponentType<{ changes: Types['change'][] }>;
}
