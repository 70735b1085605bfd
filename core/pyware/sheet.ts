/** From the production sheet's rows to numbered sets, and from sets to songs. */
import { readMeasures } from '../drill/measures';
import type { DrillSet } from '../drill/show';
import { firstReaching } from '../drill/timing';

import { isPicturePath } from './fileNames';
import type { RawExport, SheetRow } from './read3da';
import { checkLimit, UnreadableFile } from './refusal';
import type { Visual } from './visuals';

export type SheetSet = Omit<
  DrillSet,
  'id' | 'tempoBpm' | 'startMs' | 'landingsMs'
>;

/** The sets of one song, and the count of the file from which its first move steps off. */
export type SheetPart = { firstCount: number; sets: SheetSet[] };

const blankRow = (count: number): SheetRow => ({
  count,
  measures: '',
  isSubSet: false,
  title: '',
  notes: [],
});

/** 1 is A, 27 is AA. */
const letters = (n: number): string =>
  n === 0
    ? ''
    : letters(Math.floor((n - 1) / 26)) +
      String.fromCharCode(65 + ((n - 1) % 26));

/** The sheet's rows in count order, with one at count 0. */
export function orderedRows({ sheet, frames }: RawExport): SheetRow[] {
  const rows = [...sheet].sort((a, b) => a.count - b.count);
  const lastCount = rows.at(-1)?.count ?? 0;
  if (lastCount >= frames.frameCount) {
    throw new UnreadableFile(
      `Its sets run to count ${lastCount}, but its positions stop at count ${frames.frameCount - 1}.`,
    );
  }
  return rows.at(0)?.count === 0 ? rows : [blankRow(0), ...rows];
}

function numbersOf(rows: SheetRow[], firstSet: number): string[] {
  let number = firstSet;
  let subSet = 0;
  return rows.map((row, index) => {
    subSet = row.isSubSet ? subSet + 1 : 0;
    number += index > 0 && !row.isSubSet ? 1 : 0;
    return `${number}${letters(subSet)}`;
  });
}

/** Each row's columns, and then the text boxes on its counts in the order in which they went up. */
function notesOf(rows: SheetRow[], visuals: Visual[]): string[][] {
  const notes = rows.map(() => new Set<string>());
  let characters = 0;
  const add = (set: number, text: string) => {
    if (text && !notes[set].has(text)) {
      notes[set].add(text);
      characters += text.length;
      checkLimit('characters of notes', characters);
    }
  };
  rows.forEach((row, set) => row.notes.forEach(text => add(set, text)));

  const setCounts = rows.map(row => row.count);
  const lastCount = setCounts[setCounts.length - 1];
  const boxes = visuals
    .filter(({ text }) => text && !isPicturePath(text))
    .flatMap(({ text, showings }) =>
      showings.map(({ fromCount, toCount }) => ({ text, fromCount, toCount })),
    )
    .sort((a, b) => a.fromCount - b.fromCount);
  for (const { text, fromCount, toCount } of boxes) {
    for (let count = fromCount; count <= Math.min(toCount, lastCount);) {
      const set = firstReaching(setCounts, count);
      add(set, text);
      count = setCounts[set] + 1;
    }
  }
  return notes.map(each => [...each]);
}

/** `endCount` is the last count on which anybody moves, if that is after the last row. */
export function partsOf(
  raw: RawExport,
  given: SheetRow[],
  endCount: number | null,
): SheetPart[] {
  const numbers = [...numbersOf(given, raw.firstSet), 'End'];
  const rows = endCount === null ? given : [...given, blankRow(endCount)];
  const notes = notesOf(rows, raw.frames.visuals);

  const parts: SheetPart[] = [];
  let lastStart = 0;
  rows.forEach(({ count, measures, title }, index) => {
    const { startMeasure, endMeasure, start, plain } = readMeasures(measures);
    const firstCount = index > 0 ? rows[index - 1].count : 0;
    checkLimit('counts in one set', count - firstCount);
    const startsAgain = plain && lastStart > 1 && (start ?? Infinity) <= 1;
    if (index === 0 || startsAgain) {
      parts.push({ firstCount, sets: [] });
    }
    lastStart = start ?? lastStart;
    parts[parts.length - 1].sets.push({
      number: numbers[index],
      title,
      counts: count - firstCount,
      measures,
      startMeasure,
      endMeasure,
      productionNotes: notes[index],
    });
  });
  return parts;
}
