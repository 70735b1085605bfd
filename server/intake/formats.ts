/** Tells files by their content. */
import { openAsBlob } from 'node:fs';

import { fileTypeFromBlob } from 'file-type';

import { HEAD_BYTES, identify, type PywareKind } from '@core/pyware/identify';

import { rethrowUnlessMalformed } from '../refusal';

import { SIZE_LIMITS, type SizeLimit } from './allowance';

export type Format = {
  kind: PywareKind | 'audio' | 'picture' | 'zip' | 'other';
  extension: string;
};

const PYWARE_EXTENSIONS: Record<PywareKind, string> = {
  drill: '3da',
  sync: 'snc',
  workingFile: '3dj',
  otherAppExport: '3du',
};

/** What the phone's player takes: the codecs of each container. */
const PLAYABLE: Partial<Record<string, RegExp>> = {
  // 65534 is the extensible format, in which most 24-bit audio is saved.
  wav: /^PCM|IEEE_FLOAT|65534/,
  mp3: /Layer 3/,
  flac: /FLAC/,
  ogg: /Vorbis/,
  m4a: /AAC/,
  aac: /AAC/,
};

async function soundOf(content: Blob) {
  // Imported as the ES module that it is. Compiled to CommonJS, as tsx would, it finds no parser.
  const { parseBlob } = await import('music-metadata');
  const metadata = await parseBlob(content, { skipCovers: true }).catch(
    rethrowUnlessMalformed,
  );
  return metadata?.format;
}

async function formatOfBlob(content: Blob): Promise<Format> {
  const head = new Uint8Array(await content.slice(0, HEAD_BYTES).arrayBuffer());
  const pyware = identify(head, content.size);
  if (pyware) {
    return { kind: pyware, extension: PYWARE_EXTENSIONS[pyware] };
  }
  const type = await fileTypeFromBlob(content).catch(rethrowUnlessMalformed);
  const { ext: extension, mime } = type ?? { ext: 'bin', mime: '' };
  if (extension === 'mp4') {
    // Many programs mark their .m4a files as they would a video.
    const sound = await soundOf(content);
    if (sound?.hasAudio && !sound.hasVideo) {
      return { kind: 'audio', extension: 'm4a' };
    }
  }
  if (mime.startsWith('audio/')) {
    return { kind: 'audio', extension };
  }
  if (mime.startsWith('image/')) {
    return { kind: 'picture', extension };
  }
  return { kind: extension === 'zip' ? 'zip' : 'other', extension };
}

export const formatOf = async (diskPath: string): Promise<Format> =>
  formatOfBlob(await openAsBlob(diskPath));

export function sizeLimitOf({ kind }: Format): SizeLimit {
  const limits: Partial<Record<Format['kind'], SizeLimit>> = SIZE_LIMITS;
  return limits[kind] ?? SIZE_LIMITS.other;
}

/** The limit for a file of which only the start has arrived. */
export async function sizeLimitFor(head: Uint8Array): Promise<SizeLimit> {
  // It takes the whole of a zip to tell it from a document.
  return Buffer.from(head).toString('latin1', 0, 2) === 'PK'
    ? SIZE_LIMITS.zip
    : sizeLimitOf(await formatOfBlob(new Blob([head.slice()])));
}

/** Why phones cannot play an audio file, if they cannot. */
export async function audioProblem(
  diskPath: string,
  { extension }: Format,
): Promise<string | undefined> {
  const codecs = PLAYABLE[extension];
  const sound = codecs && (await soundOf(await openAsBlob(diskPath)));
  if (codecs && !sound?.sampleRate) {
    return 'The audio is cut short or damaged.';
  }
  return codecs?.test(sound?.codec ?? '')
    ? undefined
    : "Phones can't play this kind of audio. Save it as MP3, WAV or AAC.";
}
