import type { Form } from './forms';
import {
  between,
  onBezier,
  type Spot,
  traced,
  trailThrough,
  turned,
} from './geometry';

/** Takes a group from its dots through some counts, and tells where each member is on each. */
export type Move = (
  from: Spot[],
  counts: number,
) => (member: number, count: number) => Spot;

const QUARTER_STEP = 0.25;

export const snapped = (dots: Spot[], gridSteps = QUARTER_STEP): Spot[] =>
  dots.map(([x, y]) => [
    Math.round(x / gridSteps) * gridSteps,
    Math.round(y / gridSteps) * gridSteps,
  ]);

export const hold: Move = from => member => from[member];

/** Straight paths into a form, whose dots are snapped to the grid. */
export const to =
  (form: Form, gridSteps?: number): Move =>
  (from, counts) => {
    const dots = snapped(form(from.length), gridSteps);
    return (member, count) =>
      between(from[member], dots[member], count / counts);
  };

/** Curved paths into a form. They bulge to the marcher's right by `bend` of their length, or to the left if it is negative. */
export const sweep =
  (form: Form, bend: number): Move =>
  (from, counts) => {
    const paths = snapped(form(from.length)).map((dot, member) => {
      const middle = between(from[member], dot, 0.5);
      const control = turned(between(middle, dot, 4 * bend), middle, 90);
      return [from[member], control, dot];
    });
    return (member, count) => onBezier(paths[member], count / counts);
  };

/** The whole form travels and keeps its shape. */
export const slide =
  (xSteps: number, ySteps: number): Move =>
  (from, counts) =>
  (member, count) => [
    from[member][0] + (xSteps * count) / counts,
    from[member][1] + (ySteps * count) / counts,
  ];

/** Clockwise as the director sees it. */
export const rotate =
  (center: Spot, degrees: number): Move =>
  (from, counts) =>
  (member, count) =>
    turned(from[member], center, (degrees * count) / counts);

/** Follow the leader: the first member curves toward each spot in turn and ends on the last. */
export const follow =
  (...controls: Spot[]): Move =>
  (from, counts) => {
    const route = traced(share => onBezier([from[0], ...controls], share));
    const trail = trailThrough([...from.slice(1).reverse(), ...route]);
    const strideSteps = trailThrough(route).lengthSteps / counts;
    const headStartsSteps = from.map(
      (_, member) => trailThrough(from.slice(member)).lengthSteps,
    );
    return (member, count) =>
      trail.at(headStartsSteps[member] + strideSteps * count);
  };
