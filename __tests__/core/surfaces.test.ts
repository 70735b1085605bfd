import { placementAt } from '@core/drill/placements';
import { footballGrid } from '@dev/writer/grids';

import {
  drill,
  fieldWith,
  floor,
  measured,
  picture,
  showOf,
  songOf,
  songsOf,
  sync,
  visual,
} from './support/drill';

const SMALL_IN_YARDS = ['UNIT 0', 'GRID 8 5 8 5', 'BORD -15 -10 15 10'];

test.each([
  ['a field with no hashes', footballGrid({ hashes: [] }), 'football'],
  ['a small grid in yards', SMALL_IN_YARDS, 'indoor'],
  ['the same with a hash', [...SMALL_IN_YARDS, 'HZHS 5 `'], 'football'],
  [
    'the same with an upright hash',
    [...SMALL_IN_YARDS, 'VTHS 5 `'],
    'football',
  ],
  [
    'a wide floor with a hash',
    [...floor({ width: 120 }), 'HZHS 5 `'],
    'indoor',
  ],
])('the type of %s', (_, grid, type) => {
  expect(songOf({ grid }).surface.type).toBe(type);
});

test('a field runs between its goal lines and sidelines, whatever its border', () => {
  expect(
    songOf({ grid: fieldWith('BORD -60 -26.25 55 31.25', 'WHAT ever') })
      .surface,
  ).toMatchObject({
    widthSteps: 160,
    depthSteps: 84,
    centerX: 80,
    border: { minX: -16, maxX: 168, minY: -8, maxY: 84 },
  });
});

describe('covers and props', () => {
  test("the grid's cover is stretched over the border", () => {
    const file = picture('sun_floor.JPG');
    const { songs } = showOf(
      drill({ grid: floor({ cover: 'C:\\Floors\\Sun Floor.png' }) }),
      file,
    );
    expect(songs[0].surface.floorCover).toMatchObject({
      source: 'grid',
      shapes: [
        {
          picturePath: file.path,
          placements: [
            { center: { x: 20, y: 12 }, widthSteps: 40, depthSteps: 24 },
          ],
        },
      ],
    });
  });

  test('a flat picture is a cover, other shapes are props, and text is neither', () => {
    const { surface } = songOf({
      visualsAt: () => [
        visual({ id: 1, text: '/Props/tarp.png' }),
        visual({ id: 2, text: '/Props/tower.png', height: 3 }),
        visual({ id: 3 }),
        visual({ id: 4, text: 'Pose as in photo.png' }),
      ],
    });
    expect(surface).toMatchObject({
      floorCover: {
        source: 'prop',
        shapes: [{ pictureName: 'tarp.png', picturePath: null }],
      },
      props: [{ pictureName: 'tower.png' }, { pictureName: null }],
    });
  });

  test('a moving prop glides between counts, and is absent where it is not listed', () => {
    const visualsAt = count =>
      count >= 2 && count <= 5
        ? [visual({ x1: count * 5, x2: count * 5 + 5, rotation: count / 10 })]
        : [];
    const [{ placements }] = songOf({ visualsAt }).surface.props;
    const at = count =>
      placementAt(
        placements,
        placements.map(each => each.toCount),
        count,
      );
    expect(at(2.5)).toMatchObject({
      center: { x: 104 },
      rotationRadians: expect.closeTo(0.25),
    });
    expect([at(1), at(6)]).toEqual([null, null]);
  });

  test('a later part counts its props from its own start', () => {
    const visualsAt = count => (count >= 10 ? [visual()] : []);
    const songs = songsOf({ sheet: measured('2', '1'), visualsAt });
    expect(songs.map(song => song.surface.props)).toMatchObject([
      [],
      [{ placements: [{ fromCount: 2, toCount: 8 }] }],
    ]);
  });
});

test("no more than the last part of a designer's path is kept", () => {
  const stored = JSON.stringify(
    showOf(
      drill({
        grid: [
          ...floor({ cover: 'C:\\Users\\jdoe\\floor.png' }),
          'TITL /Users/jdoe/gym.grd',
        ],
        visualsAt: () => [visual({ text: '/Users/jdoe/My Props/tarp.svg' })],
      }),
      sync('Opener.snc', 'file:/Users/jdoe/Full%20Mix.wav'),
    ),
  );
  expect(stored).toContain('"Full Mix.wav"');
  expect(stored).not.toContain('jdoe');
});
