import sharp from 'sharp';

const SAND = '#f3e9d6';

/** From wet sand and foam out to deep water. All are pale, so that dots and paths read on top. */
const TIDE_BANDS = [
  { fill: '#eadcc2', edgeY: 640 },
  { fill: '#f7faf6', edgeY: 580 },
  { fill: '#d9ece6', edgeY: 562 },
  { fill: '#c8e3e3', edgeY: 450 },
  { fill: '#b8d9e0', edgeY: 330 },
  { fill: '#aacfdd', edgeY: 200 },
];

const picture = (widthPx: number, heightPx: number, body: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}">${body}</svg>`,
    ),
  )
    .png()
    .toBuffer();

/** A beach from above, with the sea at the back and a starfish at the front of side 2. */
export function floorPicture(): Promise<Buffer> {
  const bands = TIDE_BANDS.map(
    ({ fill, edgeY }) =>
      `<path fill="${fill}" d="M0 -200V${edgeY}c200 50 330 -20 500 -100s380 -20 620 -170V-200Z"/>`,
  );
  return picture(
    1120,
    784,
    `<rect width="100%" height="100%" fill="${SAND}"/>
     ${bands.join('')}
     <path transform="translate(990 670) rotate(18)" fill="#efc7ac" stroke="#efc7ac" stroke-width="12"
       stroke-linejoin="round" d="M0 -46L9 -13L44 -14L15 5L27 37L0 16L-27 37L-15 5L-44 -14L-9 -13Z"/>`,
  );
}

/** A rowboat from above, its bow toward side 2. */
export function boatPicture(): Promise<Buffer> {
  return picture(
    280,
    120,
    `<path fill="#f0d9b5" d="M10 26Q170 -18 272 60Q170 138 10 94Z"/>
     <path stroke="#cfa878" stroke-width="20" d="M32 22V98M110 12V108M190 24V96"/>
     <path fill="none" stroke="#b98a5a" stroke-width="9" stroke-linejoin="round"
       d="M10 26Q170 -18 272 60Q170 138 10 94Z"/>`,
  );
}
