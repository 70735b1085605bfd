export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export const unique = <Item>(items: readonly Item[]): Item[] => [
  ...new Set(items),
];

export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

/** The whole numbers from `first` through `last`. */
export const range = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** The stretches over which neighboring values are equal, each from `start` up to `end`. */
export function runsOf<Value>(values: readonly Value[]) {
  const runs: { value: Value; start: number; end: number }[] = [];
  values.forEach((value, index) => {
    if (index > 0 && value === values[index - 1]) {
      runs[runs.length - 1].end++;
    } else {
      runs.push({ value, start: index, end: index + 1 });
    }
  });
  return runs;
}
