import sharp from 'sharp';

import { fieldShowFiles } from '@dev/demo/shows/fieldShow';
import { indoorShowFiles } from '@dev/demo/shows/indoorShow';
import { lowTide } from '@dev/demo/shows/lowTide/drill';
import { northernLights } from '@dev/demo/shows/northernLights/songs';

const FIELD = { step: 5 / 8, fiveYards: 5, maxX: 50, maxY: 26.25 };
const FLOOR = { step: 2, fiveYards: 15, maxX: 40, maxY: 28 };

const songs = northernLights().map(({ draft }) => draft);
const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const framesOf = ({ cast, sheet }) =>
  Array.from({ length: sheet.at(-1).count + 1 }, (_, count) =>
    cast.map(member => member.at(count)),
  );

describe.each([
  ...songs.map(draft => [draft.title, draft, FIELD]),
  ['Low Tide', lowTide(), FLOOR],
])('%s', (_title, draft, surface) => {
  const frames = framesOf(draft);
  const whoever = isWrong =>
    frames.flatMap((frame, count) =>
      draft.cast
        .filter((_, member) => isWrong(frame[member], member, count))
        .map(({ label }) => `${label} on count ${count}`),
    );

  it('keeps everybody 1.5 steps apart on every count', () => {
    const crowded = whoever((spot, member, count) =>
      frames[count]
        .slice(0, member)
        .some(other => distance(spot, other) < 1.5 * surface.step),
    );

    expect(crowded).toEqual([]);
  });

  it('has no stride larger than 5 to 5, but for a jazz run', () => {
    const rushed = whoever((spot, member, count) => {
      const { notes } = draft.sheet.find(row => row.count >= count);
      const runs =
        draft.cast[member].name === 'Color Guard' &&
        notes?.some(note => note.includes('jazz run'));
      return (
        count > 0 &&
        distance(spot, frames[count - 1][member]) >
          surface.fiveYards / (runs ? 3 : 5)
      );
    });

    expect(rushed).toEqual([]);
  });

  it('stays on the surface', () => {
    expect(
      whoever(
        ({ x, y }) =>
          !(Math.abs(x) < surface.maxX && Math.abs(y) < surface.maxY),
      ),
    ).toEqual([]);
  });
});

describe('the field show', () => {
  it('has a band of 80, with T3 and B7', () => {
    const labels = songs[0].cast.map(member => member.label);

    expect(new Set(labels).size).toBe(80);
    expect(labels).toEqual(expect.arrayContaining(['T3', 'B7']));
  });

  it('opens each song on the set that closed the one before', () => {
    expect(songs.map(song => song.firstSet)).toEqual([1, 11, 20]);
    for (const index of [1, 2]) {
      const closing = framesOf(songs[index - 1]).at(-1);
      const gaps = songs[index].cast.map(({ at }, member) =>
        distance(at(0), closing[member]),
      );
      expect(Math.max(...gaps)).toBeCloseTo(0, 6);
    }
  });

  it('plays a beat on every count of the sync file, through its tempo changes', async () => {
    const files = await fieldShowFiles();
    const [snc, wav] = ['snc', 'wav'].map(
      type => files.find(file => file.name.endsWith(`Aurora.${type}`)).bytes,
    );
    const listOffset = 2 + 2 * snc.readUInt16BE(0);
    const seconds = Array.from(
      { length: snc.readUInt16BE(listOffset) },
      (_, count) => snc.readDoubleBE(listOffset + 2 + 8 * count),
    );
    const tempos = seconds
      .slice(1)
      .map((second, count) => Math.round(60 / (second - seconds[count])));

    expect(seconds).toHaveLength(framesOf(songs[1]).length);
    expect([...new Set(tempos)]).toEqual([88, 112, 92]);
    expect(seconds.slice(1).filter(second => !hasBeatAt(wav, second))).toEqual(
      [],
    );
  });

  it('plays the other songs at the tempo of the file, from time 0', async () => {
    const files = await fieldShowFiles();
    for (const { title, tempoBpm, sheet } of [songs[0], songs[2]]) {
      const wav = files.find(file => file.name === `${title}.wav`).bytes;
      const lastSeconds = ((sheet.at(-1).count - 1) * 60) / tempoBpm;

      expect(hasBeatAt(wav, 60 / tempoBpm)).toBe(true);
      expect(hasBeatAt(wav, lastSeconds)).toBe(true);
      expect(hasBeatAt(wav, lastSeconds + 60 / tempoBpm)).toBe(false);
    }
  });
});

it('sends the pictures that the indoor show names, and each shows which way is up', async () => {
  const { grid, visualsAt } = lowTide();
  const files = await indoorShowFiles();

  for (const name of [grid.at(-1).replace('COVR ', ''), visualsAt(0)[0].text]) {
    const { bytes } = files.find(file => file.name === name);
    const upright = await sharp(bytes).raw().toBuffer();
    const turned = await sharp(bytes).rotate(180).raw().toBuffer();
    expect(upright.equals(turned)).toBe(false);
  }
});

/** A beat is a jump in the high pitches, which show as change from sample to sample. */
function hasBeatAt(wav, second) {
  const rateHz = wav.readUInt32LE(24);
  const sample = index => wav.readInt16LE(44 + 2 * index);
  const change = fromSecond =>
    Array.from(
      { length: rateHz / 100 },
      (_, index) => Math.round(fromSecond * rateHz) + index,
    ).reduce(
      (sum, index) => sum + Math.abs(sample(index) - sample(index - 1)),
      0,
    );
  return change(second) > 2 * change(second - 0.01);
}
