import { keyOf, type Rows, type Table } from '@server/store/rows';
import type { Condition, Store, Transaction, Where } from '@server/store/store';

type Tables = { [T in Table]?: Rows[T][] };

function meets(value: string | number, condition: Condition): boolean {
  if (Array.isArray(condition)) {
    return condition.includes(value);
  }
  if (typeof condition !== 'object') {
    return value === condition;
  }
  return 'above' in condition
    ? value > condition.above
    : value < condition.below;
}

function matcher<T extends Table>(where: Where<T>) {
  const conditions = Object.entries(where) as [keyof Rows[T], Condition][];
  return (row: Rows[T]) =>
    conditions.every(([column, condition]) =>
      meets(row[column] as string | number, condition),
    );
}

/** As a database would, the store shares no object with its callers. */
const copyOf = <Value>(value: Value) =>
  JSON.parse(JSON.stringify(value)) as Value;

/** Replaces a table's list and never changes one, so a shallow copy of `tables` is a snapshot. */
function transactionOn(tables: Tables): Transaction {
  const rowsOf = <T extends Table>(table: T): Rows[T][] => tables[table] ?? [];
  const replace = <T extends Table>(table: T, rows: Rows[T][]) =>
    Object.assign(tables, { [table]: rows });
  return {
    // Transactions run one at a time, so each already holds every lock.
    lock: async () => {},
    find: async (table, where) => copyOf(rowsOf(table).filter(matcher(where))),
    async put(table, rows) {
      const keys = new Set(rows.map(row => keyOf(table, row)));
      const others = rowsOf(table).filter(row => !keys.has(keyOf(table, row)));
      replace(table, [...others, ...copyOf(rows)]);
    },
    async update(table, where, changes) {
      const matches = matcher(where);
      replace(
        table,
        rowsOf(table).map(row =>
          matches(row) ? { ...row, ...copyOf(changes) } : row,
        ),
      );
    },
    async remove(table, where) {
      const matches = matcher(where);
      const before = rowsOf(table);
      replace(
        table,
        before.filter(row => !matches(row)),
      );
      return before.length - rowsOf(table).length;
    },
  };
}

/** A store that lasts as long as its process. */
export function createMemoryStore(): Store {
  let committed: Tables = {};
  let queue: Promise<unknown> = Promise.resolve();
  return {
    find: (table, where) => transactionOn(committed).find(table, where),
    transaction(work) {
      const turn = queue.then(async () => {
        const draft = { ...committed };
        const result = await work(transactionOn(draft));
        committed = draft;
        return result;
      });
      queue = Promise.allSettled([turn]);
      return turn;
    },
    close: async () => {},
  };
}
