import { clickTrack } from '@dev/writer/clickTrack';
import { footballGrid, indoorGrid } from '@dev/writer/grids';
import { through } from '@dev/writer/paths';
import { write3da } from '@dev/writer/write3da';
import { writeSnc } from '@dev/writer/writeSnc';

const hex = (...parts) => parts.join('').replaceAll(' ', '');
const ascii = text => Buffer.from(text).toString('hex');

const solo = {
  title: 'Solo',
  cast: [{ label: 'T3', at: through([0, 0, 0]) }],
  sheet: [{ count: 0 }],
};

describe('write3da', () => {
  it('lays out every section', () => {
    const bytes = write3da({
      title: 'é',
      firstSet: 18,
      grid: ['UNIT 0'],
      cast: [
        {
          label: 'T3',
          color: '#ff9900',
          at: count => (count === 0 ? { x: -7.5, y: 3.125 } : null),
        },
      ],
      sheet: [
        { count: 1, measures: '9', subSet: true, title: 'A', notes: ['Go'] },
      ],
      visualsAt: count =>
        count === 1
          ? [{ id: 7, x1: 1, y1: 2, x2: 3, y2: 4, rotation: 0.436, text: 'Hi' }]
          : [],
    });

    expect(bytes.toString('hex')).toBe(
      hex(
        `${ascii('3DAP')} 010000010000`,
        `${ascii('GEN1')} 00000015 0004c3a9 0002 0078 00000012 0009${ascii('PYJAVA2')}`,
        `${ascii('GRD1')} 0000000d 0001 0001 0009${ascii('UNIT 0\n')}`,
        `${ascii('CAST')} 0000000a 0001 0001 00045433 0002`,
        `${ascii('PTAB')} 00000017 0001 0001 000339 01 000341 0004476f 0002 0002 0002 0002`,
        `${ascii('PAGE')} 0000003a 0002`,
        '0001 0001 ffffe2b4 00000c35 ff9900 54 0000',
        '0000 0001 0007 0004 0000 000003e8 000007d0 00000bb8 00000fa0 00000000 000001b4 00044869',
        `${ascii('END ')} 00000000`,
      ),
    );
  });

  it.each([
    [
      'a spot that is no number',
      { cast: [{ label: 'T3', at: through([0, NaN, 0]) }] },
      /not a place/,
    ],
    [
      'a sixth note',
      { sheet: [{ count: 0, notes: [...'abcdef'] }] },
      /at most 5/,
    ],
    [
      'more frames than the format counts',
      { frameCount: 65_536 },
      /out of range/,
    ],
  ])('refuses %s', (_, change, message) => {
    expect(() => write3da({ ...solo, ...change })).toThrow(message);
  });
});

describe('grids', () => {
  it('gives a field its yard lines, hashes and step', () => {
    const grid = footballGrid({ hashes: [-6.25, 6.25], stepsPerFiveYards: 6 });

    expect(grid.filter(line => line.startsWith('VTMJ'))).toHaveLength(21);
    expect(grid.filter(line => line.startsWith('HZHS'))).toEqual([
      'HZHS -6.25 `',
      'HZHS 6.25 `',
    ]);
    expect(grid).toContainEqual(expect.stringMatching(/^GRID 6 5 6 5 /));
  });

  it('numbers a floor from its ends and letters it from the front', () => {
    const floor = {
      unit: 'meters',
      width: 8,
      depth: 4,
      stepLength: 0.5,
      lineSpacing: 4,
    };

    expect(indoorGrid({ ...floor, cover: 'My Floor.png' }).slice(4)).toEqual([
      'VTMJ -4.0 1 0',
      'VTMJ 0.0 1 1',
      'VTMJ 4.0 1 0',
      'HZMJ 2.0 1 A',
      'HZMJ -2.0 1 B',
      'COVR My Floor.png',
    ]);
    expect(indoorGrid({ ...floor, labeled: false })).toContain('HZMJ 2.0 1 `');
  });
});

it('runs a path straight between knots and holds outside them', () => {
  const at = through([4, 0, 0], [8, 4, 0], [12, 4, -2]);

  expect([0, 6, 8, 10, 20].map(at)).toEqual([
    { x: 0, y: 0 },
    { x: 2, y: 0 },
    { x: 4, y: 0 },
    { x: 4, y: -1 },
    { x: 4, y: -2 },
  ]);
});

it('writes a sync file as a UTF-16 path and seconds', () => {
  expect(writeSnc('é.a', [0, 0.5]).toString('hex')).toBe(
    hex('0003 00e9 002e 0061 0002 0000000000000000 3fe0000000000000'),
  );
});

it('starts each click on its landing', () => {
  const wav = clickTrack([0, 500, 995], 1000);
  const rateHz = wav.readUInt32LE(24);
  const soundsAt = ms => wav.readInt16LE(44 + (2 * ms * rateHz) / 1000) !== 0;

  expect(wav.length).toBe(44 + 2 * rateHz);
  expect([0, 250, 499, 500, 994, 995].filter(soundsAt)).toEqual([0, 500, 995]);
});
