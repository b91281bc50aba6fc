export type SqliteValue = string | number | null;

/** One open database file. Callers serialize access; a connection does no locking of its own. */
export interface SqliteConnection {
  /** Runs one or more statements that take no parameters and return no rows. */
  executeScript(source: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  executeStatement(source: string, parameters: SqliteValue[]): Promise<SqliteValue[][]>;
  close(): Promise<void>;
}

export interface SqliteService {
  /** Creates the file if it does not exist. */
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** The file must be closed. */
  deleteDatabase(fileName: string): Promise<void>;
}
