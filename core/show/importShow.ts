import { attach } from './attach';
import { noDrillIn, readDrills } from './readDrill';
import type { NewId, Show, UploadedFile } from './show';

/** What the titles open with: "Northern Lights" for "Northern Lights Mvt 1" and "Northern Lights Mvt 2". */
function sharedOpening(titles: string[]): string {
  const [first, ...others] = titles.map(
    title => title.match(/\p{L}+|\d+|[^]/gu) ?? [],
  );
  const differs = first.findIndex((word, index) =>
    others.some(words => words[index] !== word),
  );
  const shared = (differs < 0 ? first : first.slice(0, differs)).join('');
  return shared
    .replace(
      /(?:\b|_)(?:movement|mvmt|mvt|mov|part|pt|song|the|an?)[\s._#]*$/i,
      '',
    )
    .replace(/(?<=\p{Ll})(?:Movement|Mvmt|Mvt|Mov|Part|Pt)$/u, '')
    .replace(/[\s,:(#_\p{Pd}]+$/u, '');
}

function showTitle(titles: string[], packageName?: string): string {
  if (titles.length === 1) {
    return titles[0];
  }
  const rest = titles.length === 2 ? titles[1] : `${titles.length - 1} more`;
  return sharedOpening(titles) || packageName || `${titles[0]} and ${rest}`;
}

/**
 * Makes a show of one upload, or throws `UnreadableFile`. `packageName` is
 * that of the zip which the files came in, without its extension.
 */
export function importShow(
  files: UploadedFile[],
  newId: NewId,
  packageName?: string,
): Show {
  const drills = readDrills(files, newId);
  if (drills.length === 0) {
    throw noDrillIn(files);
  }
  const sources = drills.map(drill => drill.source);
  const show = {
    title: showTitle(
      sources.map(source => source.title),
      packageName,
    ),
    songs: drills.flatMap(drill => drill.songs),
    exports: sources,
    pictures: [],
    skipped: [],
  };
  return attach(show, files, { exportIds: sources.map(source => source.id) });
}
