/** From the production sheet's rows to numbered sets, and from sets to songs. */
import { readMeasures } from '../drill/measures';
import type { DrillSet } from '../drill/show';
import { firstReaching } from '../drill/timing';
import { sum } from '../lists';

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

function notesOf(rows: SheetRow[], visuals: Visual[]): string[][] {
  const setCounts = rows.map(row => row.count);
  const notes = rows.map(row => new Set(row.notes.filter(Boolean)));
  const boxes = visuals.filter(({ text }) => text && !isPicturePath(text));
  for (const { text, showings } of boxes) {
    for (const { fromCount, toCount } of showings) {
      const last = firstReaching(setCounts, toCount);
      for (let set = firstReaching(setCounts, fromCount); set <= last; set++) {
        if (fromCount <= setCounts[set]) {
          notes[set].add(text);
        }
      }
    }
  }
  const lists = notes.map(each => [...each]);
  checkLimit('characters of notes', sum(lists.flat().map(note => note.length)));
  return lists;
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
    const { startMeasure, endMeasure, plain } = readMeasures(measures);
    const firstCount = index > 0 ? rows[index - 1].count : 0;
    const startsAgain =
      plain && lastStart > 1 && (startMeasure ?? Infinity) <= 1;
    if (index === 0 || startsAgain) {
      parts.push({ firstCount, sets: [] });
    }
    lastStart = startMeasure ?? lastStart;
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
