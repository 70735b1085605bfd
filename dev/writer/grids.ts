const GOAL_LINE_YARDS = 50;
const SIDELINE_YARDS = 26.25;
const HIGH_SCHOOL_HASHES_YARDS = [-8.75, 8.75];
const UNIT_CODES = { yards: 0, meters: 1, feet: 2 };
const NO_LABEL = '`';
const STEP_GRID_STYLE = '1 1 200 255 255';
const BACKGROUND_RGB = '255 255 255';

type FootballGridOptions = {
  /** Each hash's y in yards, such as `[-6.25, 6.25]`. High school by default. */
  hashes?: number[];
  stepsPerFiveYards?: number;
};

/** The grid lines of a football field. */
export function footballGrid({
  hashes = HIGH_SCHOOL_HASHES_YARDS,
  stepsPerFiveYards = 8,
}: FootballGridOptions = {}): string[] {
  const steps = `${stepsPerFiveYards} 5`;
  return [
    ...heading('yards', steps, GOAL_LINE_YARDS, SIDELINE_YARDS),
    majorLine('HZMJ', -SIDELINE_YARDS),
    majorLine('HZMJ', SIDELINE_YARDS),
    ...across(GOAL_LINE_YARDS, 5).map(x => majorLine('VTMJ', x)),
    ...across(GOAL_LINE_YARDS - 2.5, 5).map(x => `VTMN ${decimal(x)}`),
    ...across(SIDELINE_YARDS - 2.5, 2.5).map(y => `HZMN ${decimal(y)}`),
    ...hashes.map(y => `HZHS ${decimal(y)} ${NO_LABEL}`),
  ];
}

/** Every length is in `unit`. */
type IndoorGridOptions = {
  unit: 'feet' | 'meters';
  width: number;
  depth: number;
  stepLength: number;
  lineSpacing: number;
  /** Numbers the lines from each end and letters them from the front. On by default. */
  labeled?: boolean;
  /** The path of the floor cover's picture. */
  cover?: string;
};

/** The grid lines of an indoor floor, spaced out from the center and back from the front edge. */
export function indoorGrid({
  unit,
  width,
  depth,
  stepLength,
  lineSpacing,
  labeled = true,
  cover,
}: IndoorGridOptions): string[] {
  const outermostX = timesWithin(width / 2, lineSpacing) * lineSpacing;
  const xs = across(outermostX, lineSpacing);
  const ys = across(depth / 2, lineSpacing).map(y => -y);
  const number = (index: number) =>
    labeled ? String(Math.min(index, xs.length - 1 - index)) : NO_LABEL;
  const letter = (index: number) => (labeled ? letters(index) : NO_LABEL);
  return [
    ...heading(unit, `1 ${stepLength}`, width / 2, depth / 2),
    ...xs.map((x, index) => majorLine('VTMJ', x, number(index))),
    ...ys.map((y, index) => majorLine('HZMJ', y, letter(index))),
    ...(cover ? [`COVR ${cover}`] : []),
  ];
}

function heading(
  unit: keyof typeof UNIT_CODES,
  stepsPerUnits: string,
  halfWidth: number,
  halfDepth: number,
): string[] {
  const border = [-halfWidth, -halfDepth, halfWidth, halfDepth].map(decimal);
  return [
    'VERS 0 0',
    `UNIT ${UNIT_CODES[unit]} 0`,
    `GRID ${stepsPerUnits} ${stepsPerUnits} ${STEP_GRID_STYLE}`,
    `BORD ${border.join(' ')} ${BACKGROUND_RGB}`,
  ];
}

function majorLine(key: string, at: number, label = NO_LABEL): string {
  return `${key} ${decimal(at)} 1 ${label}`;
}

/** From `-reach` up to `reach`, `spacing` apart. */
function across(reach: number, spacing: number): number[] {
  const length = timesWithin(2 * reach, spacing) + 1;
  return Array.from({ length }, (_, index) => index * spacing - reach);
}

function timesWithin(length: number, spacing: number): number {
  return Math.floor(length / spacing + 1e-9);
}

/** A to Z, then AA, BB and so on. */
function letters(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return letter.repeat(Math.floor(index / 26) + 1);
}

/** As the design program writes numbers: `50.0`, `8.75`. */
function decimal(value: number): string {
  const rounded = Number(value.toFixed(6));
  return Number.isInteger(rounded) ? rounded.toFixed(1) : String(rounded);
}
