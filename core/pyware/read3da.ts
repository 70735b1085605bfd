import { ByteReader } from './ByteReader';
import { readFrames, type Frames } from './frames';
import { checkLimit, UnreadableFile } from './refusal';

export type CastMember = { id: number; label: string; name: string };

export type SheetRow = {
  count: number;
  measures: string;
  isSubSet: boolean;
  title: string;
  notes: string[];
};

/** A `.3da` as it is written, before any rule of drill is applied. */
export type RawExport = {
  title: string;
  tempoBpm: number;
  firstSet: number;
  gridLines: string[];
  cast: CastMember[];
  sheet: SheetRow[];
  frames: Frames;
};

const NOTE_COLUMNS = 5;
const SECTION_CONTENTS = {
  GEN1: 'title and tempo',
  GRD1: 'grid',
  CAST: 'cast',
  PTAB: 'production sheet',
  PAGE: 'positions',
};

function findSections(bytes: Uint8Array) {
  const file = new ByteReader(bytes);
  if (file.tag() !== '3DAP') {
    throw new UnreadableFile('It is not a .3da export.');
  }
  file.claim(6); // The version.

  const sections = new Map<string, ByteReader>();
  for (let tag = file.tag(); tag !== 'END '; tag = file.tag()) {
    if (!/^[ -~]{4}$/.test(tag) || sections.has(tag)) {
      throw new UnreadableFile('It is cut short or damaged.');
    }
    const body = file.bytes(file.u32());
    if (tag in SECTION_CONTENTS) {
      sections.set(tag, new ByteReader(body));
    }
  }
  return (tag: keyof typeof SECTION_CONTENTS): ByteReader => {
    const section = sections.get(tag);
    if (!section) {
      throw new UnreadableFile(`It has no ${SECTION_CONTENTS[tag]}.`);
    }
    return section;
  };
}

function readCast(reader: ByteReader): CastMember[] {
  const length = reader.u16();
  checkLimit('performers', length);
  const cast = Array.from({ length }, () => ({
    id: reader.u16(),
    label: reader.shortText(),
    name: reader.shortText(),
  }));
  if (new Set(cast.map(member => member.id)).size < length) {
    throw new UnreadableFile('Its cast lists somebody twice.');
  }
  return cast;
}

function readSheet(reader: ByteReader): SheetRow[] {
  const length = reader.u16();
  checkLimit('sets', length);
  return Array.from({ length }, () => ({
    count: reader.u16(),
    measures: reader.shortText(),
    isSubSet: reader.u8() === 1,
    title: reader.shortText(),
    notes: Array.from({ length: NOTE_COLUMNS }, () => reader.text()),
  }));
}

export function read3da(bytes: Uint8Array): RawExport {
  const section = findSections(bytes);

  const general = section('GEN1');
  const title = general.shortText();
  general.text(); // The author.
  const tempoBpm = general.u16();
  const firstSet = general.i32();

  const grid = section('GRD1');
  grid.claim(4); // Its version and number of lines.
  const gridLines = grid.text().split('\n');
  checkLimit('grid lines', gridLines.length);

  const cast = readCast(section('CAST'));
  const sheet = readSheet(section('PTAB'));
  const castIds = cast.map(member => member.id);
  const frames = readFrames(section('PAGE'), castIds, sheet.length);
  return { title, tempoBpm, firstSet, gridLines, cast, sheet, frames };
}
