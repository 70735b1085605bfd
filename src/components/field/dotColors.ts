import { groupBy } from '@core/lists';

const LEAST_CONTRAST = 3;
/** Each color is a path of its own on every frame, so a gradient is drawn in bands. */
const MOST_COLORS = 24;

const channelsOf = (color: string) =>
  [1, 3, 5].map(at => parseInt(color.slice(at, at + 2), 16));

function luminance(color: string): number {
  const [red, green, blue] = channelsOf(color).map(channel => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's contrast ratio. */
export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** The designer's color, lightened or darkened only as far as it takes to show on the ground. */
export function visibleOn(ground: string, color: string): string {
  const toward = luminance(ground) > 0.5 ? 0 : 255;
  let shown = color;
  for (
    let share = 0.05;
    contrast(shown, ground) < LEAST_CONTRAST;
    share += 0.05
  ) {
    const mixed = channelsOf(color).map(channel =>
      Math.round(channel + (toward - channel) * share),
    );
    shown = `#${mixed.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
  }
  return shown;
}

/** Groups that can each be drawn in the color of their first member. */
export function byColor<Member extends { color: string }>(
  members: Member[],
): Member[][] {
  let groups = groupBy(members, member => member.color);
  for (let droppedBits = 4; groups.size > MOST_COLORS; droppedBits++) {
    groups = groupBy(members, member =>
      channelsOf(member.color)
        .map(channel => channel >> droppedBits)
        .join(),
    );
  }
  return [...groups.values()];
}
