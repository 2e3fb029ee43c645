export type SqlValue = string | number | Uint8Array | null;

export interface SqlResult<Row> {
  rows: Row[];
  /** Rows changed by an INSERT, UPDATE or DELETE. Unspecified for other statements. */
  changeCount: number;
}

/** One open SQLite connection. */
export interface SqlDriver {
  executeStatement: <Row>(sql: string, parameters: SqlValue[]) => Promise<SqlResult<Row>>;
  /** Runs one or more statements that have no parameters. */
  executeScript: (sql: string) => Promise<void>;
}
