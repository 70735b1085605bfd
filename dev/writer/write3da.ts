import { ByteWriter } from './bytes';
import { footballGrid } from './grids';

/**
 * What a `.3da` export holds. Every x and y is in the grid's unit (yards on a
 * field) from the center, with negative x on side 1 and positive y in front.
 */
export type DrillDraft = {
  title: string;
  author?: string;
  /** 120 by default. */
  tempoBpm?: number;
  /** 1 by default. */
  firstSet?: number;
  /** The grid's lines. A high school field by default. */
  grid?: string[];
  cast: CastDraft[];
  sheet: SheetRowDraft[];
  /** By default, the frames end on the sheet's last count. */
  frameCount?: number;
  visualsAt?: (count: number) => VisualDraft[];
};

export type CastDraft = {
  label: string;
  name?: string;
  /** By default, the place in the cast, from 1. */
  id?: number;
  /** By default, the label's first character, or X. */
  symbol?: string;
  /** `#rrggbb`. Black by default. */
  color?: string;
  /** The spot on a count, or null for somebody missing from that frame. */
  at: (
    count: number,
  ) => { x: number; y: number; symbol?: string; color?: string } | null;
};

export type SheetRowDraft = {
  count: number;
  measures?: string;
  subSet?: boolean;
  title?: string;
  /** Up to five columns. */
  notes?: string[];
};

export type VisualDraft = {
  id: number;
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  /** In radians, clockwise as the director sees it. */
  rotation?: number;
  /** A picture's path for a prop or floor cover, other words for a text box. */
  text?: string;
  /** A rectangle by default. */
  shape?: number;
  carrierId?: number;
  height?: number;
};

const SIGNATURE = Buffer.from([...Buffer.from('3DAP'), 1, 0, 0, 1, 0, 0]);
const SYMBOL_FONT = 'PYJAVA2';
const GRID_VERSION = 1;
const NOTE_COLUMNS = 5;
const RECTANGLE = 4;
const DOT_BYTES = 14;
const EMPTY_FRAME_BYTES = 4;

type Member = Required<CastDraft>;

export function write3da(draft: DrillDraft): Buffer {
  const cast = draft.cast.map(withDefaults);
  const out = new ByteWriter();
  out.raw(SIGNATURE);
  out.section('GEN1', () => writeGeneral(out, draft));
  out.section('GRD1', () => writeGrid(out, draft.grid ?? footballGrid()));
  out.section('CAST', () => writeCast(out, cast));
  out.section('PTAB', () => writeSheet(out, draft.sheet));
  out.section('PAGE', () => writeFrames(out, cast, draft));
  out.section('END ');
  return out.toBuffer();
}

function withDefaults(member: CastDraft, index: number): Member {
  return {
    label: member.label,
    name: member.name ?? '',
    id: member.id ?? index + 1,
    symbol: member.symbol ?? (member.label.trim().charAt(0) || 'X'),
    color: member.color ?? '#000000',
    at: member.at,
  };
}

function writeGeneral(out: ByteWriter, draft: DrillDraft): void {
  out.text(draft.title);
  out.text(draft.author ?? '');
  out.u16(draft.tempoBpm ?? 120);
  out.i32(draft.firstSet ?? 1);
  out.text(SYMBOL_FONT);
}

function writeGrid(out: ByteWriter, lines: string[]): void {
  out.u16(GRID_VERSION);
  out.u16(lines.length);
  out.text(lines.map(line => `${line}\n`).join(''));
}

function writeCast(out: ByteWriter, cast: Member[]): void {
  out.u16(cast.length);
  for (const member of cast) {
    out.u16(member.id);
    out.text(member.label);
    out.text(member.name);
  }
}

function writeSheet(out: ByteWriter, sheet: SheetRowDraft[]): void {
  out.u16(sheet.length);
  for (const { count, measures, subSet, title, notes = [] } of sheet) {
    if (notes.length > NOTE_COLUMNS) {
      throw new RangeError(`A set has at most ${NOTE_COLUMNS} notes.`);
    }
    out.u16(count);
    out.text(measures ?? '');
    out.u8(subSet ? 1 : 0);
    out.text(title ?? '');
    for (let column = 0; column < NOTE_COLUMNS; column++) {
      out.text(notes[column] ?? '');
    }
  }
}

function writeFrames(out: ByteWriter, cast: Member[], draft: DrillDraft): void {
  const frameCount = draft.frameCount ?? (draft.sheet.at(-1)?.count ?? 0) + 1;
  out.u16(frameCount);
  out.reserve(frameCount * (EMPTY_FRAME_BYTES + cast.length * DOT_BYTES));
  for (let count = 0; count < frameCount; count++) {
    writeDots(out, cast, count);
    writeVisuals(out, draft.visualsAt?.(count) ?? []);
  }
}

function writeDots(out: ByteWriter, cast: Member[], count: number): void {
  const spots = cast.map(member => member.at(count));
  out.u16(spots.filter(Boolean).length);
  spots.forEach((spot, index) => {
    if (spot) {
      const member = cast[index];
      out.u16(member.id);
      out.i32(thousandths(spot.x));
      out.i32(thousandths(spot.y));
      out.u24(parseInt((spot.color ?? member.color).slice(1), 16));
      out.u8((spot.symbol ?? member.symbol).charCodeAt(0));
    }
  });
}

function writeVisuals(out: ByteWriter, visuals: VisualDraft[]): void {
  out.u16(visuals.length);
  for (const visual of visuals) {
    const { x1, y1, x2, y2, height = 0, rotation = 0 } = visual;
    out.u16(visual.id);
    out.u16(visual.shape ?? RECTANGLE);
    out.u16(visual.carrierId ?? 0);
    for (const value of [x1, y1, x2, y2, height, rotation]) {
      out.i32(thousandths(value));
    }
    out.text(visual.text ?? '');
  }
}

function thousandths(value: number): number {
  if (!Number.isFinite(value)) {
    throw new RangeError(`${value} is not a place on the surface.`);
  }
  return Math.round(value * 1000);
}
