import { sql } from 'kysely';
import {
  categorizeBulkWriteRows,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  type BulkWriteRow,
  type EventBulk,
  type PreparedQuery,
  type PrimaryKey,
  type RxDocumentData,
  type RxStorageChangeEvent,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type RxStorageWriteError,
} from 'rxdb/plugins/core';
import { Subject } from 'rxjs';
import { CREATED_AT_EXPRESSION, getRecordTableName, TIME_INDEXED_RECORD_TYPES } from '../records/tables.ts';
import { createRowSource, createValueList, type Connection, type Executor } from '../sql/index.ts';

/** The commit order. RxDB's default wall-clock checkpoint skips writes after the clock is set back. */
interface Checkpoint {
  sequence: number;
}

interface StoredRow {
  sequence: number;
  data: string;
  metadata: string;
}

/** Runs in the transaction that wrote `documents`. */
export type WriteListener = (executor: Executor, collectionName: string, documents: unknown[]) => Promise<void>;

/** Stores one RxDB collection in one table. `data` holds the record, and `metadata` RxDB's own fields. */
export class SqliteStorageInstance<Data> implements RxStorageInstance<Data, object, object, Checkpoint> {
  readonly internals = {};
  readonly databaseName;
  readonly collectionName;
  readonly schema;
  readonly options;
  private readonly connection;
  private readonly onWrite;
  private readonly primaryPath;
  private readonly table;
  private readonly changes = new Subject<EventBulk<RxStorageChangeEvent<Data>, Checkpoint>>();

  constructor(
    connection: Connection,
    parameters: RxStorageInstanceCreationParams<Data, object>,
    onWrite: WriteListener,
  ) {
    this.connection = connection;
    this.onWrite = onWrite;
    this.databaseName = parameters.databaseName;
    this.collectionName = parameters.collectionName;
    this.schema = parameters.schema;
    this.options = parameters.options;
    this.primaryPath = getPrimaryFieldOfPrimaryKey<Data>(parameters.schema.primaryKey as PrimaryKey<Data>);
    this.table = sql.id(getRecordTableName(parameters.collectionName));
  }

  async createTable() {
    await sql`CREATE TABLE IF NOT EXISTS ${this.table} (
      sequence INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, metadata TEXT NOT NULL, data TEXT NOT NULL
    ) STRICT`.execute(this.connection.executor);

    if (TIME_INDEXED_RECORD_TYPES.some((type) => type === this.collectionName)) {
      const index = sql.id(`${getRecordTableName(this.collectionName)}_createdAt`);
      await sql`CREATE INDEX IF NOT EXISTS ${index} ON ${this.table} (${CREATED_AT_EXPRESSION})`.execute(
        this.connection.executor,
      );
    }
  }

  async bulkWrite(rows: BulkWriteRow<Data>[], context: string) {
    const { errors, emitEvents } = await this.connection.runTransaction(async (transaction) => {
      const storedById = await this.readDocuments(
        transaction,
        rows.map((row) => this.getId(row.document)),
      );
      return this.writeRows(transaction, rows, storedById, context);
    });
    emitEvents();
    return { error: errors };
  }

  /**
   * Writes the `rows` that do not conflict with `storedById`. The caller must call `emitEvents` after the commit.
   * A stored document that is absent from `storedById` violates the unique constraint on `id`.
   */
  async writeRows(
    transaction: Executor,
    rows: BulkWriteRow<Data>[],
    storedById: Map<string, RxDocumentData<Data>>,
    context: string,
  ): Promise<{ errors: RxStorageWriteError<Data>[]; emitEvents: () => void }> {
    const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk } = categorizeBulkWriteRows(
      this,
      this.primaryPath,
      storedById,
      rows,
      context,
    );
    const documents = [...bulkInsertDocs, ...bulkUpdateDocs].map((row) => row.document);
    if (documents.length === 0) return { errors, emitEvents: () => {} };

    const values = documents.map((document) => {
      const { _rev, _meta, _deleted, _attachments, ...data } = document;
      return [this.getId(document), { _rev, _meta, _deleted, _attachments }, data];
    });
    const source = createRowSource(values);
    // A replaced row takes a new sequence, because SQLite assigns it before it deletes the old row.
    const verb = bulkUpdateDocs.length > 0 ? 'REPLACE' : 'INSERT';
    const writtenRows = await transaction.executeSql<Checkpoint>(
      `${verb} INTO "${getRecordTableName(this.collectionName)}" (id, metadata, data) ${source.text} RETURNING sequence`,
      source.parameters,
    );
    await this.onWrite(transaction, this.collectionName, documents);

    const sequence = writtenRows.reduce((maximum, row) => Math.max(maximum, row.sequence), 0);
    return { errors, emitEvents: () => this.changes.next({ ...eventBulk, checkpoint: { sequence } }) };
  }

  async readDocuments(executor: Executor, ids: string[]): Promise<Map<string, RxDocumentData<Data>>> {
    const { rows } = await sql<StoredRow>`SELECT * FROM ${this.table} WHERE id IN ${createValueList(ids)}`.execute(
      executor,
    );
    return new Map(this.parseRows(rows).map((document) => [this.getId(document), document]));
  }

  async findDocumentsById(ids: string[], withDeleted: boolean) {
    const documentsById = await this.readDocuments(this.connection.executor, ids);
    return [...documentsById.values()].filter((document) => withDeleted || !document._deleted);
  }

  /** Reads the whole table. Only RxDB's small internal collection is queried this way; screens read projections. */
  async query({ query }: PreparedQuery<Data>) {
    const { rows } = await sql<StoredRow>`SELECT * FROM ${this.table}`.execute(this.connection.executor);
    const documents = this.parseRows(rows)
      .filter(getQueryMatcher(this.schema, query))
      .sort(getSortComparator(this.schema, query));
    return { documents: documents.slice(query.skip, query.skip + (query.limit ?? Infinity)) };
  }

  async count(preparedQuery: PreparedQuery<Data>) {
    const { documents } = await this.query(preparedQuery);
    return { count: documents.length, mode: 'slow' as const };
  }

  async getChangedDocumentsSince(limit: number, checkpoint?: Checkpoint) {
    const sequence = checkpoint?.sequence ?? 0;
    const { rows } = await sql<StoredRow>`
      SELECT * FROM ${this.table} WHERE sequence > ${sequence} ORDER BY sequence LIMIT ${limit}`.execute(
      this.connection.executor,
    );
    return { documents: this.parseRows(rows), checkpoint: { sequence: rows.at(-1)?.sequence ?? sequence } };
  }

  changeStream() {
    return this.changes.asObservable();
  }

  /** Records are archived or cancelled and never deleted, so there are no tombstones to purge. */
  async cleanup() {
    return true;
  }

  async getAttachmentData(): Promise<Blob> {
    throw new Error('Attachments are not supported; images are stored as files');
  }

  async remove() {
    await sql`DROP TABLE IF EXISTS ${this.table}`.execute(this.connection.executor);
    await this.close();
  }

  async close() {
    // Queues behind pending writes, so that their events are emitted before the stream completes.
    await this.connection.waitUntilIdle();
    this.changes.complete();
  }

  private getId(document: RxDocumentData<Data>): string {
    return String(document[this.primaryPath]);
  }

  private parseRows(rows: StoredRow[]): RxDocumentData<Data>[] {
    return rows.map((row) => ({ ...JSON.parse(row.data), ...JSON.parse(row.metadata) }) as RxDocumentData<Data>);
  }
}
