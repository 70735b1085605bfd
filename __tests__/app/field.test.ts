import fc from 'fast-check';

import { nearestTo, neighborsOf, tapped } from '@/components/field/crowd';
import { pageFrame } from '@/components/field/frames';
import {
  cameraFraming,
  lensOf,
  moveCamera,
  project,
  unproject,
  viewportOf,
} from '@/components/field/lens';
import { layOutNames } from '@/components/field/nameLayout';
import { layOutPaths } from '@/components/field/pathLayout';
import { pathData } from '@/components/field/pathShape';
import { rulerLines } from '@/components/field/rulerLines';
import { pageOf } from '@core/drill/page';
import { trackOf } from '@core/drill/unpacking';
import { range } from '@core/lists';

import { march, rowsAt, songOf, songsOf, standAt } from '../core/support/drill';

const SIZES = [
  { width: 294, height: 208 },
  { width: 364, height: 400 },
];
const overlap = (a, b) =>
  Math.min(
    (a.width + b.width) / 2 - Math.abs(a.x - b.x),
    (a.height + b.height) / 2 - Math.abs(a.y - b.y),
  );
const worstOverlap = boxes =>
  Math.max(
    ...boxes.flatMap((a, index) =>
      boxes.slice(index + 1).map(b => overlap(a, b)),
    ),
  );

describe.each(
  SIZES.flatMap(size =>
    ['director', 'performer'].map(side => [size.width, side, size]),
  ),
)('a page %i dp wide from the %s side', (_, side, size) => {
  it.each([
    ['a hold', march([0, 60, 20]), ['1–3']],
    [
      'a half step',
      march([0, 63.75, 20], [16, 64.25, 20], [32, 64.25, 26]),
      ['2', '1', '3', '8', ''],
    ],
    [
      'a move that doubles back',
      march([0, 60, 20], [16, 68, 20], [32, 60, 20]),
      ['2', '1', '3', '8', ''],
    ],
    [
      '40 steps',
      march([0, 44, 20], [16, 84, 20]),
      ['2–3', '1', '1.5', '5', '8', '11', '14.5', ''],
    ],
    [
      'a spot off the field',
      march([0, -76, 4], [16, -100, -9]),
      ['2–3', '1', '2.5', ''],
    ],
  ])(
    'keeps the marks of %s apart, with both landmarks in view',
    (__, at, texts) => {
      const songs = songsOf({
        cast: [{ label: 'T1', at }],
        sheet: rowsAt(0, 16, 32),
      });
      const [{ surface, performers }] = songs;
      const page = pageOf(songs, 0, 1, performers[0]);
      const viewport = viewportOf(size, surface, side);
      const lens = lensOf(
        cameraFraming(pageFrame(surface, page, true), viewport),
        viewport,
      );
      const { marks } = layOutPaths(page, 'book', lens, viewport, 1);

      expect(marks.map(mark => mark.text)).toEqual(texts);
      expect(worstOverlap(marks)).toBeLessThan(3);
      const view = { ...size, x: size.width / 2, y: size.height / 2 };
      marks.forEach(mark =>
        expect(overlap(mark, view)).toBeGreaterThanOrEqual(mark.height),
      );

      const inView = (lines, axis, lengthDp) =>
        rulerLines(
          lines,
          steps => project(lens, { x: steps, y: steps })[axis],
          { lengthDp, leastGapDp: 24, anchorSteps: 0 },
        )[0].beyond;
      expect([
        inView(surface.xLines, 'x', size.width),
        inView(surface.yLines, 'y', size.height),
      ]).toEqual([0, 0]);
    },
  );
});

it('points to the nearest line when none is in view', () => {
  const { xLines } = songOf({}).surface;
  const [only] = rulerLines(xLines, x => (x - 66) * 100, {
    lengthDp: 300,
    leastGapDp: 24,
    anchorSteps: 80,
  });
  expect([only.line.label, only.beyond]).toEqual(['40', -1]);
});

it('draws a corner sharp, and the same spots smooth where they are an arc', () => {
  const counts = [
    { x: 0, y: 0 },
    { x: 30, y: 0 },
    { x: 30, y: 30 },
  ];
  expect(pathData(counts, [1])).toBe('M0 0C10 0 20 0 30 0C30 10 30 20 30 30');
  expect(pathData(counts, [])).toBe(
    'M0 0C10 0 22.9 -7.1 30 0C37.1 7.1 30 20 30 30',
  );
});

it('keeps what is under the fingers there through any pinch', () => {
  const { surface } = songOf({});
  const reach = {
    minX: -999,
    maxX: 999,
    minY: -999,
    maxY: 999,
    leastDpPerYard: 1,
  };
  const camera = { x: 70, y: 30, dpPerYard: 12 };
  const dp = fc.integer({ min: 0, max: 364 });
  const pinch = fc.property(
    fc.constantFrom('director', 'performer'),
    dp,
    dp,
    fc.integer({ min: 5, max: 40 }),
    (side, x, y, tenths) => {
      const viewport = viewportOf(SIZES[1], surface, side);
      const held = unproject(lensOf(camera, viewport), { x, y });
      const after = moveCamera(camera, viewport, reach, {
        about: { x, y },
        zoom: tenths / 10,
        slide: { x: 7, y: -3 },
      });
      expect(project(lensOf(after, viewport), held)).toEqual({
        x: expect.closeTo(x + 7),
        y: expect.closeTo(y - 3),
      });
    },
  );
  fc.assert(pinch, { seed: 85 });
});

describe('a block of 36 at two steps', () => {
  const song = songOf({
    cast: range(0, 35).map(place => ({
      label: `${place < 12 ? 'T' : 'B'}${place + 1}`,
      at: standAt(-5 + 2 * (place % 6), 25 + 2 * Math.floor(place / 6)),
    })),
  });
  const [own] = song.performers;
  const around = (neighbors, labelStyle = 'label') =>
    neighborsOf(song, [], own, { neighbors, labelStyle }, 0);

  function captionBoxes(dpPerYard) {
    const viewport = viewportOf(
      { width: 600, height: 600 },
      song.surface,
      'director',
    );
    const lens = lensOf({ x: 80, y: 30, dpPerYard }, viewport);
    const scene = {
      surface: song.surface,
      lens,
      viewport,
      setIndex: 0,
      counts: [0],
      dotDp: 8,
      fontDp: 11,
      most: 99,
    };
    const { captions } = layOutNames({
      ...scene,
      neighbors: around('all'),
      own: null,
      paths: null,
    });
    return captions.map(({ at, beside }) => ({
      ...beside,
      x: at.x + beside.x,
      y: at.y + beside.y,
    }));
  }

  it('has every label when there is room, and fewer that never overlap when there is not', () => {
    expect(captionBoxes(40)).toHaveLength(35);
    const crowded = captionBoxes(10);
    expect(crowded.length).toBeGreaterThan(3);
    expect(crowded.length).toBeLessThanOrEqual(20);
    expect(worstOverlap(crowded)).toBeLessThan(3);
  });

  it('shows the neighbors that the view asks for', () => {
    expect(
      ['all', 'section', 'none'].map(shown => around(shown).length),
    ).toEqual([35, 11, 0]);
    const nearest = nearestTo(
      trackOf(own, song.sets),
      around('nearest', 'both'),
      0,
      0,
      3,
    );
    expect(nearest.map(each => each.caption)).toEqual(['T T2', 'T T7', 'T T8']);
  });
});

it("gives a tap to the nearest target within a finger's width", () => {
  const targets = [{ at: { x: 0, y: 0 } }, { at: { x: 20, y: 0 } }];
  expect(tapped({ x: 12, y: 5 }, targets)).toBe(targets[1]);
  expect(tapped({ x: 60, y: 0 }, targets)).toBeUndefined();
});
