export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs several statements without bound parameters. */
  runScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  getRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export type SqlOperation<Result> = (executor: SqlExecutor) => Promise<Result>;

/**
 * One connection behind one queue. An operation must use the `executor` passed to it: a nested
 * call to either method waits for the outer operation and deadlocks.
 */
export interface Database {
  /** Runs `operation` alone and outside a transaction, so several reads see one state. */
  runExclusive<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Runs `operation` alone in a transaction that rolls back if `operation` rejects. */
  runTransaction<Result>(operation: SqlOperation<Result>): Promise<Result>;
}
