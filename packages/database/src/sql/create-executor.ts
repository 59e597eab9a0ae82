import {
  DummyDriver,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
} from 'kysely';
import type { Tables } from '../schema/tables.ts';
import type { SqlDriver, SqlValue } from './sql-driver.ts';

/** Runs queries, either on the database or inside one transaction. */
export interface Executor extends Omit<Kysely<Tables>, 'transaction' | 'startTransaction' | 'connection' | 'destroy'> {
  /**
   * Runs fixed SQL text. For the statements of a checkout, where building a query costs more than running it.
   * A parameter written `+?` is hidden from the planner, which may otherwise prepare the statement again for each value.
   */
  executeSql: <Row>(statement: string, parameters?: readonly SqlValue[]) => Promise<Row[]>;
}

/** Kysely only builds the queries. `Connection` owns the driver and its transactions. */
export function createExecutor(executeQuery: SqlDriver['executeQuery']): Executor {
  function executeSql<Row>(statement: string, parameters: readonly SqlValue[] = []) {
    return executeQuery(statement, parameters) as Promise<Row[]>;
  }

  const connection: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery) {
      return { rows: await executeSql<Row>(query.sql, query.parameters as SqlValue[]) };
    },
    streamQuery() {
      throw new Error('streamQuery is not supported; use keyset pagination');
    },
  };

  const queryBuilder = new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createIntrospector: (database) => new SqliteIntrospector(database),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createDriver: () => Object.assign(new DummyDriver(), { acquireConnection: async () => connection }),
    },
  });
  return Object.assign(queryBuilder, { executeSql });
}
