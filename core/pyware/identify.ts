export type PywareKind = 'drill' | 'sync' | 'workingFile' | 'otherAppExport';

/** Enough of a file's start for `identify`. */
export const HEAD_BYTES = 4096;

const KINDS_BY_TAG = new Map<string, PywareKind>([
  ['3DAP', 'drill'],
  ['3DJV', 'workingFile'],
  ['3DUD', 'otherAppExport'],
]);

/** A sync file has no tag, but its two lengths add up to its size. */
function isSync(head: Uint8Array, sizeBytes: number): boolean {
  const u16 = (at: number) => head[at] * 256 + head[at + 1];
  const listStart = 2 + u16(0) * 2;
  return listStart + 2 + u16(listStart) * 8 === sizeBytes;
}

/** Which of the design program's files this is, by its content. */
export function identify(
  head: Uint8Array,
  sizeBytes: number,
): PywareKind | null {
  const tagged = KINDS_BY_TAG.get(String.fromCharCode(...head.subarray(0, 4)));
  return tagged ?? (isSync(head, sizeBytes) ? 'sync' : null);
}
