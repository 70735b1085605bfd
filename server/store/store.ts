import type { Rows, Table } from './rows';

/** A column equals a value, is one of a list, or lies above or below a bound. */
export type Condition<Value = string | number> =
  Value | Value[] | { above: Value } | { below: Value };

export type Where<T extends Table> = {
  [Column in keyof Rows[T]]?: Condition<Rows[T][Column] & (string | number)>;
};

export type Reader = {
  /** In no particular order. */
  find<T extends Table>(table: T, where: Where<T>): Promise<Rows[T][]>;
};

export type Transaction = Reader & {
  /**
   * Waits for every other transaction, on any server, that holds one of these
   * names. To rule out deadlock, lock a user before an ensemble.
   */
  lock(...names: string[]): Promise<void>;
  /** Adds rows, or replaces those with the same primary key. */
  put<T extends Table>(table: T, rows: Rows[T][]): Promise<void>;
  update<T extends Table>(
    table: T,
    where: Where<T>,
    changes: Partial<Rows[T]>,
  ): Promise<void>;
  /** Answers how many rows there were. */
  remove<T extends Table>(table: T, where: Where<T>): Promise<number>;
};

/** Tables of rows. It knows no rule of the app, so every rule is the same on any store. */
export type Store = Reader & {
  /** All of the work is kept, or none if it throws. */
  transaction<Result>(
    work: (tx: Transaction) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
};
