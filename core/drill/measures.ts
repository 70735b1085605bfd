import type { DrillSet } from './show';

const PREFIX = String.raw`(?:(?:mm?|ms|meas|measures?|bars?)\.?\s*|#\s*)?`;
const NUMBER = String.raw`\d{1,6}(?:\.\d+)?`;
const THROUGH = String.raw`\s*(?:[-\u2010-\u2015\u2212]+|to|thru|through)\s*`;

const PLAIN = new RegExp(
  `^${PREFIX}${NUMBER}(?:${THROUGH}(?:${PREFIX}${NUMBER}|end))?\\.?$`,
  'i',
);
/** Numbers that are not measures: "(2nd time)", "8 counts", "beat 3", "x2", "♩=120". */
const ASIDES =
  /\([^()]*\)|\b\d+(?:st|nd|rd|th|x)\b|\b\d+\s*(?:counts?|cts?|beats?|bpm)\b(?!\s*\d)|\b(?:counts?|cts?|beats?|x)\s*\d+|=\s*\d+/gi;

export type Measures = Pick<DrillSet, 'startMeasure' | 'endMeasure'> & {
  /** `startMeasure` with its fraction: 6.5 is partway through measure 6. */
  start: number | null;
  /** Nothing but a measure or a range. */
  plain: boolean;
};

/** The numbers in a designer's free-text measures. */
export function readMeasures(typed: string): Measures {
  const text = typed.normalize('NFKC').trim();
  const bare = text.replace(/^\((.*)\)$/, '$1').replace(ASIDES, ' ');
  const numbers = [...bare.matchAll(new RegExp(NUMBER, 'g'))].map(match =>
    Number(match[0]),
  );
  const openEnded = /(?:\bend|\bfine|[-\u2010-\u2015\u2212])\.?$/i.test(
    bare.trim(),
  );
  const whole = numbers.map(Math.floor);
  return {
    start: numbers[0] ?? null,
    startMeasure: whole[0] ?? null,
    endMeasure: openEnded ? null : (whole[whole.length - 1] ?? null),
    plain: PLAIN.test(text),
  };
}

/** A set's measures as typed, with "m." in front where they open on a number. */
export const measuresText = (set: DrillSet): string =>
  /^\d/.test(set.measures) ? `m. ${set.measures}` : set.measures;

/** A song's first and last measure: "m. 1–48", "m. 1–End", or nothing. */
export function measureSpanText(sets: DrillSet[]): string {
  const measured = sets.filter(set => set.startMeasure !== null);
  if (measured.length === 0) {
    return '';
  }
  const first = measured[0].startMeasure;
  const last =
    measured[measured.length - 1].endMeasure === null
      ? 'End'
      : Math.max(...measured.map(set => set.endMeasure ?? 0));
  return first === last ? `m. ${first}` : `m. ${first}–${last}`;
}
