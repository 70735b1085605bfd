import { withoutExtension } from '../pyware/fileNames';
import { readSnc } from '../pyware/readSnc';
import { UnreadableFile } from '../pyware/refusal';

import { pairUp, type Clue } from './pairing';
import { whyNotDrill } from './readDrill';
import { pictureNamesOf, settle } from './settle';
import {
  filesOf,
  storedFile,
  type DrillExport,
  type Show,
  type StoredFile,
  type UploadedFile,
} from './show';

type Sync = NonNullable<DrillExport['sync']>;

const stem = (file: StoredFile) => withoutExtension(file.name);

/** A file goes with the export whose title, or else whose own name, `offered` gives. */
const byExportName = <File>(
  offered: (file: File) => string,
): Clue<DrillExport, File>[] => [
  { wanted: source => source.title, offered },
  { wanted: source => stem(source.file), offered },
];

/** A file is the one named, even if it has since been saved in another format. */
const byMention = <Owner>(
  mention: (owner: Owner) => string,
): Clue<Owner, StoredFile>[] => [
  { wanted: mention, offered: file => file.name, shared: true },
  {
    wanted: owner => withoutExtension(mention(owner)),
    offered: stem,
    shared: true,
  },
];

/**
 * The `sources` choose first, and the `others` may then claim what is left. A
 * lone file that names none of them goes with a lone source.
 */
function pairWithExports<File>(
  sources: DrillExport[],
  others: DrillExport[],
  files: File[],
  clues: Clue<DrillExport, File>[],
): Map<DrillExport, File> {
  const chosen = pairUp(sources, files, clues);
  const taken = new Set(chosen.values());
  const left = files.filter(file => !taken.has(file));
  const pairs = new Map([...chosen, ...pairUp(others, left, clues)]);
  return pairs.size === 0 && sources.length === 1 && files.length === 1
    ? new Map([[sources[0], files[0]]])
    : pairs;
}

function whyUnused(file: UploadedFile): string {
  switch (file.kind) {
    case 'audio':
    case 'sync':
      return "It isn't clear which song it goes with. Open that song here to attach it.";
    case 'picture':
      return 'Its name does not single out a picture that the drill uses.';
    default:
      return whyNotDrill(file);
  }
}

type Targets = {
  /** The exports that the upload is for. */
  exportIds: string[];
  /** Whether the show's other exports may take a file that is named for them. */
  othersToo?: boolean;
  /** The designer's picture that a lone picture stands for. */
  pictureName?: string;
};

/**
 * Gives an upload's audio and sync files to exports, and its pictures to
 * whatever asks for them. The rest is listed as skipped.
 */
export function attach(
  show: Show,
  files: UploadedFile[],
  { exportIds, othersToo, pictureName }: Targets,
): Show {
  const ofKind = (kind: UploadedFile['kind']) =>
    files.filter(file => file.kind === kind);
  const problems = new Map<UploadedFile, string>();
  const syncFiles = ofKind('sync').flatMap((file): Sync[] => {
    try {
      return [{ ...storedFile(file), ...readSnc(file.read()) }];
    } catch (error) {
      if (!(error instanceof UnreadableFile)) {
        throw error;
      }
      problems.set(file, error.message);
      return [];
    }
  });

  const sources = show.exports.filter(source => exportIds.includes(source.id));
  const others = show.exports.filter(
    source => othersToo && !sources.includes(source),
  );
  const syncs = pairWithExports(sources, others, syncFiles, [
    ...byExportName<Sync>(sync => withoutExtension(sync.audioName)),
    ...byExportName<Sync>(stem),
    { wanted: source => source.audio?.name, offered: sync => sync.audioName },
  ]);
  const syncOf = (source: DrillExport) => syncs.get(source) ?? source.sync;
  const audios = pairWithExports(
    sources,
    others,
    ofKind('audio').map(storedFile),
    [
      ...byMention<DrillExport>(source => syncOf(source)?.audioName ?? ''),
      ...byExportName(stem),
      {
        wanted: source => withoutExtension(syncOf(source)?.name ?? ''),
        offered: stem,
      },
    ],
  );

  const pictureFiles = ofKind('picture').map(storedFile);
  const pictures =
    pictureName && pictureFiles.length === 1
      ? new Map([[pictureName, pictureFiles[0]]])
      : pairUp(
          pictureNamesOf(show.songs),
          pictureFiles,
          byMention(name => name),
        );

  const attached = settle({
    ...show,
    exports: show.exports.map(source => ({
      ...source,
      sync: syncOf(source),
      audio: audios.get(source) ?? source.audio,
    })),
    pictures: [
      ...show.pictures.filter(picture => !pictures.has(picture.pictureName)),
      ...[...pictures].map(([name, file]) => ({ ...file, pictureName: name })),
    ],
  });
  const used = new Set(filesOf(attached).map(file => file.path));
  const skipped = files
    .filter(file => !used.has(file.path))
    .map(
      file =>
        `${file.name} was skipped. ${problems.get(file) ?? whyUnused(file)}`,
    );
  return { ...attached, skipped };
}
