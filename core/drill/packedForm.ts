/**
 * Positions as they are stored and sent: whole ten-thousandths of a step, each
 * point as its difference from the one before, written as base64 VLQ.
 *
 * The text opens with the starting spot. Each set then gives a head (path type
 * + 3 × form), its control point or its waypoints, and its dot. A waypoint is
 * led by the counts since the last one. Where two one-count strides follow each
 * other, as on an arc, the second is given as its difference from the first.
 */
export const UNITS_PER_STEP = 10_000;

export const LINE_FORM = 0;
/** A form above this one has `form - BEZIER_FORM` waypoints. */
export const BEZIER_FORM = 1;

export const DIGITS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
