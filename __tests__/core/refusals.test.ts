import { range } from '@core/lists';
import { identify } from '@core/pyware/identify';
import { UnreadableFile } from '@core/pyware/refusal';
import { writeSnc } from '@dev/writer/writeSnc';

import {
  audio,
  bytesOf,
  castOf,
  drill,
  fieldWith,
  fileOf,
  measured,
  rowsAt,
  showOf,
  spot,
  visual,
} from './support/drill';

const many = (length, make) => range(1, length).map(n => make(n));

function edited(tag, offset, ...values) {
  const bytes = bytesOf();
  bytes.set(values, bytes.indexOf(tag) + offset);
  return bytes;
}

function expectRefusal(files, cause) {
  const attempt = () => showOf(...files);
  expect(attempt).toThrow(UnreadableFile);
  expect(attempt).toThrow(cause);
}

test('files are told by their content', () => {
  const kinds = [
    bytesOf(),
    writeSnc('Mix.wav', [0, 1]),
    Buffer.from('Dear director'),
  ].map(bytes => identify(bytes, bytes.length));
  expect(kinds).toEqual(['drill', 'sync', null]);
});

test('unknown sections, and unread bytes at the end of one, are stepped over', () => {
  const bytes = bytesOf();
  const grid = bytes.indexOf('GRD1');
  bytes.writeUInt32BE(bytes.readUInt32BE(14) + 3, 14);
  const padded = Buffer.concat([
    bytes.subarray(0, grid),
    Buffer.from('padNEW1\0\0\0\x04PAGE'),
    bytes.subarray(grid),
  ]);
  expect(showOf(fileOf('Opener.bin', padded)).songs).toMatchObject([
    { title: 'Opener', sets: [{ counts: 0 }, { counts: 8 }] },
  ]);
});

test.each([
  ['It is empty.', Buffer.alloc(0)],
  ['It is not a .3da export.', Buffer.from('Dear director')],
  [
    "It is the designer's working file. Ask the designer for the .3da export.",
    Buffer.from('3DJV....'),
  ],
  [
    'It is an export for another app. Ask the designer for the .3da export.',
    Buffer.from('3DUD....'),
  ],
  ['It is cut short or damaged.', bytesOf().subarray(0, -20)],
  ['It is cut short or damaged.', edited('PAGE', 8, 0xff, 0xff)],
  ['It is cut short or damaged.', edited('CAST', 4, 0xff)],
  ['It has no cast.', edited('CAST', 0, 0x58)],
])('"%s" (%#), even beside a good file', (cause, bytes) => {
  expectRefusal([drill(), fileOf('Bad.3da', bytes)], `Bad.3da: ${cause}`);
});

test('an upload needs drill', () => {
  expectRefusal([audio('Mix.wav')], 'No drill is among these files.');
});

test.each([
  ['It has no performers.', { cast: [] }],
  [
    'Its cast lists somebody twice.',
    { cast: castOf('T1', { label: 'T2', id: 1 }) },
  ],
  [
    'Its sets run to count 8, but its positions stop at count 4.',
    { frameCount: 5 },
  ],
  [
    'It puts somebody miles from the field.',
    { cast: [{ label: 'T1', at: () => spot(20_000, 0) }] },
  ],
  ['Its grid is not in yards, meters or feet.', { grid: fieldWith('UNIT 7') }],
  ['Its grid gives no usable step size.', { grid: fieldWith('GRID 8 0 8 0') }],
  ['Its grid has no usable border.', { grid: fieldWith('BORD 5 0 -5 9') }],
  ['One of the lines of its grid is damaged.', { grid: fieldWith('VTMJ x') }],
])('"%s"', (cause, draft) => {
  expectRefusal([drill(draft)], cause);
});

describe('limits', () => {
  const seenOnce = length =>
    many(length, n => ({
      label: `T${n}`,
      at: count => (count === 0 ? spot(0, 0) : null),
    }));
  const songs = length =>
    measured(...many(length * 2, n => (n % 2 ? '1' : '2')));

  test.each([
    ['2,000 performers', { cast: seenOnce(2001) }],
    ['2,000 sets', { sheet: rowsAt(...range(0, 2000)) }],
    ['50 songs', { sheet: songs(51) }],
    ['20,000 counts', { frameCount: 20_002 }],
    ['1,000 counts in one set', { sheet: rowsAt(0, 1001) }],
    ['10,000,000 spots', { cast: seenOnce(1000), frameCount: 10_001 }],
    ['2,000 grid lines', { grid: fieldWith(...many(2000, () => 'VTMN 1')) }],
    [
      '200 major lines and hashes',
      { grid: fieldWith(...many(200, n => `VTMJ ${n / 100}`)) },
    ],
    [
      '5,000 props and text boxes',
      { sheet: rowsAt(0), visualsAt: () => many(5001, id => visual({ id })) },
    ],
    ['500 characters in a label', { title: 'x'.repeat(501) }],
    [
      '2,000,000 characters of notes',
      { sheet: many(40, count => ({ count, notes: ['x'.repeat(60_000)] })) },
    ],
  ])('more than %s', (limit, draft) => {
    expectRefusal([drill(draft)], `It has more than ${limit}`);
  });

  test('songs are counted over the whole upload', () => {
    const files = ['A', 'B'].map(title => drill({ title, sheet: songs(26) }));
    expectRefusal(
      files,
      'B.3da: It takes this upload past its limit of 50 songs.',
    );
  });

  test.each([
    ['empty frames', { frameCount: 500 }],
    [
      'sets that all fall on one count',
      { sheet: many(500, () => ({ count: 0 })) },
    ],
  ])('a small file cannot claim a great deal of memory with %s', (_, draft) => {
    expectRefusal(
      [drill({ cast: seenOnce(500), ...draft })],
      'Nearly all of its positions are missing.',
    );
  });
});
