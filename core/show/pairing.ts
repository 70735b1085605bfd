import { nameKey } from '../pyware/fileNames';

/** One way in which a file may belong to something: by having the name that it wants. */
export type Clue<Owner, File> = {
  wanted: (owner: Owner) => string | undefined;
  offered: (file: File) => string;
  /** Whether several owners may take one file, as when each of them names it outright. */
  shared?: boolean;
};

/** Gives each owner the file that the first clue to settle it points to. It never guesses between two. */
export function pairUp<Owner, File>(
  owners: Owner[],
  files: File[],
  clues: Clue<Owner, File>[],
): Map<Owner, File> {
  const pairs = new Map<Owner, File>();
  for (const { wanted, offered, shared } of clues) {
    for (const keyOf of [(name: string) => name, nameKey]) {
      const taken = new Set(shared ? [] : pairs.values());
      const free = files.filter(file => !taken.has(file));
      const offers = free.map(file => keyOf(offered(file)));
      const waiting = owners.filter(owner => !pairs.has(owner));
      const wants = waiting.map(owner => keyOf(wanted(owner) ?? ''));
      const isOnly = (keys: string[], key: string) =>
        keys.includes(key) && keys.indexOf(key) === keys.lastIndexOf(key);

      wants.forEach((key, index) => {
        if (key && isOnly(offers, key) && (shared || isOnly(wants, key))) {
          pairs.set(waiting[index], free[offers.indexOf(key)]);
        }
      });
    }
  }
  return pairs;
}
