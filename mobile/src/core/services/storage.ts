export interface KeyValueStore {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

export type SqlValue = string | number | null

export interface SqlConnection {
  /** Runs one statement, and gives each row as an array of its columns. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>
  close(): Promise<void>
}

export interface Databases {
  open(name: string): Promise<SqlConnection>
  remove(name: string): Promise<void>
}
