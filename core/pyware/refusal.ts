/** A file that we will not import. The message is the cause, in a director's words. */
export class UnreadableFile extends Error {}

/** The most that one export may hold, and for songs one upload too. Each is far above what a real show needs. */
export const EXPORT_LIMITS = {
  performers: 2000,
  sets: 2000,
  songs: 50,
  counts: 20_000,
  'counts in one set': 1000,
  spots: 10_000_000,
  'grid lines': 2000,
  'major lines and hashes': 200,
  'props and text boxes': 5000,
  'prop positions': 100_000,
  'color and symbol changes': 200_000,
  'characters of notes': 2_000_000,
  'characters in a label, a title or the measures': 500,
} as const;

export function checkLimit(what: keyof typeof EXPORT_LIMITS, amount: number) {
  const most = EXPORT_LIMITS[what];
  if (amount > most) {
    throw new UnreadableFile(
      `It has more than ${most.toLocaleString('en-US')} ${what}, which is the most that Stepoff takes.`,
    );
  }
}
