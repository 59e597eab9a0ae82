/** SQLite has no boolean type. */
export type SqlBoolean = 0 | 1;

export interface TableDefinition {
  name: string;
  /** Creates the table with its indexes and triggers. */
  statements: string[];
}
