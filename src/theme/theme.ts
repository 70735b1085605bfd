import { Platform, type TextStyle } from 'react-native';

const swatches = {
  white: '#ffffff',
  slate25: '#f3f6f6',
  slate100: '#d9e0e1',
  slate300: '#a0b0b5',
  slate400: '#75858a',
  slate500: '#55646a',
  slate700: '#2f3b41',
  slate850: '#182024',
  slate900: '#12191c',
  slate950: '#0b1113',
  teal100: '#dfeeeb',
  teal300: '#45d9c0',
  teal700: '#0b6e62',
  teal900: '#143430',
  violet300: '#c3a2ff',
  violet700: '#6a2fd0',
  amber100: '#fdeedb',
  amber300: '#ffb861',
  amber700: '#8f4400',
  amber900: '#3a2a12',
  red100: '#fbe9e7',
  red300: '#ff9d94',
  red700: '#b3261e',
  red900: '#3d1c1a',
};

const light = {
  ground: swatches.white,
  panel: swatches.slate25,
  outline: swatches.slate100,
  controlOutline: swatches.slate400,
  ink: swatches.slate900,
  muted: swatches.slate500,
  accent: swatches.teal700,
  accentWash: swatches.teal100,
  /** The next set, and the path to it. */
  next: swatches.violet700,
  warning: swatches.amber700,
  warningWash: swatches.amber100,
  danger: swatches.red700,
  dangerWash: swatches.red100,
  scrim: 'rgba(11, 17, 19, 0.5)',
  turf: swatches.white,
  offField: swatches.slate25,
  fieldLine: swatches.slate400,
};
export type ColorRole = keyof typeof light;

const dark: Record<ColorRole, string> = {
  ground: swatches.slate950,
  panel: swatches.slate850,
  outline: swatches.slate700,
  controlOutline: swatches.slate400,
  ink: swatches.slate25,
  muted: swatches.slate300,
  accent: swatches.teal300,
  accentWash: swatches.teal900,
  next: swatches.violet300,
  warning: swatches.amber300,
  warningWash: swatches.amber900,
  danger: swatches.red300,
  dangerWash: swatches.red900,
  scrim: 'rgba(0, 0, 0, 0.65)',
  turf: swatches.slate900,
  offField: swatches.slate950,
  fieldLine: swatches.slate400,
};

/** Diagram colors. They are stored in notes, so they are the same in light and dark. */
export const PEN_COLORS = [
  { name: 'Red', color: '#e5342a' },
  { name: 'Blue', color: '#2a78e4' },
  { name: 'Orange', color: '#d97500' },
  { name: 'Green', color: '#2b9a3e' },
];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const corner = { sm: 8, md: 12, lg: 16, xl: 24, round: 999 };
export const size = { control: 48, readingWidth: 640 };

const mono = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const textStyles = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 22, lineHeight: 27, fontWeight: '700' },
  coordinate: { fontSize: 19, lineHeight: 26, fontWeight: '700' },
  narrowCoordinate: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19 },
  smallStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  tiny: { fontSize: 12, lineHeight: 15, fontWeight: '500' },
  caps: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '600',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  figure: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    fontFamily: mono,
    letterSpacing: -0.8,
  },
  listedFigure: {
    fontSize: 16,
    lineHeight: 20,
    fontWeight: '700',
    fontFamily: mono,
    letterSpacing: -0.8,
  },
  smallFigure: {
    fontSize: 14,
    lineHeight: 19,
    fontWeight: '700',
    fontFamily: mono,
  },
  code: {
    fontSize: 30,
    lineHeight: 38,
    fontWeight: '700',
    fontFamily: mono,
    letterSpacing: 3,
  },
} satisfies Record<string, TextStyle>;
export type TextKind = keyof typeof textStyles;

export type Colors = typeof dark;
export const colorsByScheme = { light, dark };
