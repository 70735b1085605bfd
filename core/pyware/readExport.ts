import type { Dot, Performer } from '../drill/show';
import type { Surface } from '../drill/surface';
import { range, sum } from '../lists';
import { listOf, quantity } from '../words';

import { identifyCast } from './cast';
import type { StyleChange } from './frames';
import { readGrid } from './grid';
import { fitPositions, lastMovingCount } from './positions';
import { read3da } from './read3da';
import { checkLimit, UnreadableFile } from './refusal';
import { orderedRows, partsOf, type SheetPart } from './sheet';
import { surfaceOf, withVisuals } from './surfaceOf';

export type ExportPart = SheetPart & {
  surface: Surface;
  performers: Omit<Performer, 'id' | 'changes'>[];
};

/** The drill in one `.3da`, before it has ids, music or times. */
export type ExportedDrill = {
  title: string;
  tempoBpm: number;
  firstSet: number;
  parts: ExportPart[];
  notices: string[];
};

const FALLBACK_TEMPO_BPM = 120;

function lookOf(style: number) {
  const character = String.fromCharCode(style & 0xff);
  return {
    symbol: /[\p{C}\s]/u.test(character) ? 'X' : character,
    color: `#${(style >>> 8).toString(16).padStart(6, '0')}`,
  };
}

function looksBetween(
  styles: StyleChange[],
  [firstCount, lastCount]: [number, number],
): Omit<Dot, 'positions'> {
  const opening =
    styles.filter(({ count }) => count <= firstCount).pop() ?? styles[0];
  return {
    ...lookOf(opening.style),
    restyles: styles
      .filter(({ count }) => count > opening.count && count <= lastCount)
      .map(({ count, style }) => ({
        fromCount: count - firstCount,
        ...lookOf(style),
      })),
  };
}

/** Reads a `.3da`, or throws `UnreadableFile`. */
export function readExport(bytes: Uint8Array): ExportedDrill {
  const raw = read3da(bytes);
  const { cast, frames } = raw;
  const { surface, toSteps } = surfaceOf(readGrid(raw.gridLines));

  const appears = (member: number) => frames.styles[member].length > 0;
  const members = range(0, cast.length - 1).filter(appears);
  if (members.length === 0) {
    throw new UnreadableFile('It has no performers.');
  }
  const { identities, notices } = identifyCast(
    members.map(member => ({
      label: cast[member].label,
      name: cast[member].name,
      symbol: lookOf(frames.styles[member][0].style).symbol,
    })),
  );

  const rows = orderedRows(raw);
  const endCount = lastMovingCount(
    frames,
    toSteps,
    members,
    rows[rows.length - 1].count,
  );
  const sheetParts = partsOf(raw, rows, endCount);
  checkLimit('songs', sheetParts.length);
  const parts = sheetParts.map(part => {
    const counts = sum(part.sets.map(set => set.counts));
    const span: [number, number] = [part.firstCount, part.firstCount + counts];
    const positions = fitPositions(frames, toSteps, members, part);
    return {
      ...part,
      surface: withVisuals(surface, frames.visuals, toSteps, span),
      performers: members.map((member, index) => ({
        ...identities[index],
        ...looksBetween(frames.styles[member], span),
        positions: positions[index],
      })),
    };
  });

  const absent = cast.flatMap(({ label }, member) =>
    appears(member) ? [] : label || 'one with no label',
  );
  if (absent.length > 0) {
    notices.push(
      `In the cast but never on the field, so left out: ${listOf(absent)}.`,
    );
  }
  if (frames.strangerCount > 0) {
    notices.push(
      `Left out ${quantity(frames.strangerCount, 'dot')} that the cast does not list.`,
    );
  }
  if (endCount !== null) {
    notices.push(
      'People move after the last set, so a set called End was added.',
    );
  }
  if (parts.length > 1) {
    notices.push(
      `The measures start again, so the file became ${parts.length} songs.`,
    );
  }
  if (raw.tempoBpm === 0) {
    notices.push(
      `The file gives no tempo, so ${FALLBACK_TEMPO_BPM} stands in for it.`,
    );
  }
  return {
    title: raw.title,
    tempoBpm: raw.tempoBpm || FALLBACK_TEMPO_BPM,
    firstSet: raw.firstSet,
    parts,
    notices,
  };
}
