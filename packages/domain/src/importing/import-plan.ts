import type { ImportProblem } from './import-problem.ts';

/** What an import would do. Nothing is saved yet. */
export interface ImportPlan<Change extends { previous: object | null }, Field extends string> {
  /** `previous` is null for a new record. */
  changes: Change[];
  unchangedCount: number;
  problems: ImportProblem<Field>[];
}

/** Returns `base` with the values of `overrides` that are not undefined. */
export function mergeDefined<Fields extends object>(base: Fields, overrides: Partial<Fields>): Fields {
  const fields = { ...base };
  for (const key of Object.keys(overrides) as (keyof Fields)[]) fields[key] = overrides[key] ?? base[key];
  return fields;
}

export function hasChangedFields<Fields extends object>(previous: NoInfer<Fields>, fields: Fields): boolean {
  return (Object.keys(fields) as (keyof Fields)[]).some(
    (key) => fields[key] !== previous[key] && JSON.stringify(fields[key]) !== JSON.stringify(previous[key]),
  );
}
