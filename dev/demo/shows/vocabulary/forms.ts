import {
  between,
  onBezier,
  shares,
  type Spot,
  traced,
  trailThrough,
  turned,
} from './geometry';

/** The dots of a picture, in order, for a group of any size. */
export type Form = (size: number) => Spot[];

/** Even intervals along straight lines: a front, a diagonal, a wedge or a zigzag. */
export const line =
  (...corners: Spot[]): Form =>
  size => {
    const trail = trailThrough(corners);
    return shares(size).map(share => trail.at(share * trail.lengthSteps));
  };

/** From the first spot to the last, pulled toward those between. */
export const curve = (...controls: Spot[]): Form =>
  line(...traced(share => onBezier(controls, share)));

/** Angles run clockwise from the back: 90 is side 2 and 180 is the front. */
export const arc =
  (
    center: Spot,
    radiusSteps: number,
    fromDegrees: number,
    toDegrees: number,
  ): Form =>
  size =>
    shares(size).map(share =>
      turned(
        [center[0], center[1] - radiusSteps],
        center,
        fromDegrees + (toDegrees - fromDegrees) * share,
      ),
    );

/** A clockwise circle whose two ends meet at `seamDegrees`. */
export const ring =
  (center: Spot, radiusSteps: number, seamDegrees: number): Form =>
  size => {
    const firstDegrees = seamDegrees + 180 / size;
    const lastDegrees = seamDegrees + 360 - 180 / size;
    return arc(center, radiusSteps, firstDegrees, lastDegrees)(size);
  };

/** A shallow arc from its side 1 end, across the center line at `middleY`, to side 2. */
export const bow = ([x, y]: Spot, middleY: number): Form =>
  curve([x, y], [0, 2 * middleY - y], [-x, y]);

/** With a positive swing, the first crest is toward the front. */
export const wave = (
  from: Spot,
  to: Spot,
  swingSteps: number,
  cycles: number,
): Form =>
  line(
    ...traced(share => {
      const [x, y] = between(from, to, share);
      return [x, y + swingSteps * Math.sin(2 * Math.PI * cycles * share)];
    }),
  );

/** Ranks of `files` performers, from the front rank back, each from side 1 to side 2. */
export const block =
  (frontCenter: Spot, files: number, intervalSteps: number): Form =>
  size =>
    Array.from({ length: size }, (_, member) => [
      frontCenter[0] + ((member % files) - (files - 1) / 2) * intervalSteps,
      frontCenter[1] - Math.floor(member / files) * intervalSteps,
    ]);

/** The same dots, filled from the other end. */
export const reversed =
  (form: Form): Form =>
  size =>
    [...form(size)].reverse();
