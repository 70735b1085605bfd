import { byColor, contrast, visibleOn } from '@/components/field/dotColors';
import { colorsByScheme, PEN_COLORS } from '@/theme/theme';
import { range } from '@core/lists';

const TEXT_ON = {
  ground: ['ink', 'muted', 'accent', 'danger'],
  panel: ['ink', 'muted', 'accent', 'next', 'warning', 'danger'],
  turf: ['muted', 'accent', 'next'],
  accentWash: ['ink', 'muted', 'accent', 'warning'],
  warningWash: ['ink', 'warning'],
  dangerWash: ['ink', 'danger'],
  outline: ['ink'],
};

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#ffffff', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.entries(colorsByScheme))('in %s', (_, colors) => {
  it.each(Object.entries(TEXT_ON))('text on %s meets AA', (ground, tones) => {
    expect(
      tones.filter(tone => contrast(colors[tone], colors[ground]) < 4.5),
    ).toEqual([]);
  });

  it("a designer's black, white and yellow dots show, and red stays as it is", () => {
    for (const color of ['#000000', '#ffffff', '#ffff00', '#0000ff']) {
      expect(
        contrast(visibleOn(colors.turf, color), colors.turf),
      ).toBeGreaterThanOrEqual(3);
    }
    expect(visibleOn(colors.turf, '#ff0000')).toBe('#ff0000');
  });

  it('every pen shows on the field', () => {
    expect(
      PEN_COLORS.filter(({ color }) => contrast(color, colors.turf) < 3),
    ).toEqual([]);
  });
});

it('draws a gradient of 256 colors as a few paths, and loses nobody', () => {
  const groups = byColor(
    range(0, 255).map(red => ({
      color: `#${red.toString(16).padStart(2, '0')}4080`,
    })),
  );
  expect([groups.length, groups.flat().length]).toEqual([16, 256]);
});
