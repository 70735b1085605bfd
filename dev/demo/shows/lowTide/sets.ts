import type { ChartSet } from '../vocabulary/chart';
import { arc, bow, line, ring, wave } from '../vocabulary/forms';
import type { Spot } from '../vocabulary/geometry';
import { follow, hold, rotate, sweep, to } from '../vocabulary/moves';
import {
  alternate,
  legs,
  mirrored,
  ripple,
  split,
} from '../vocabulary/phrasing';

const POOL: Spot = [0, 2];

export const SHORELINE = wave([-12, -4], [18, -8], 2, 1);

/** In steps, the floor runs to x = ±20 and y = ±14, with a line every 4. */
export const SETS: ChartSet<'guard'>[] = [
  {
    counts: 16,
    notes: ['Follow G1 along the shoreline, silks low.'],
    moves: { guard: follow([-18, -6], [-17, 2], [-18, 6]) },
  },
  {
    counts: 16,
    title: 'A',
    notes: ['The first wave rolls in. Spread evenly and arrive on 16.'],
    moves: { guard: to(wave([-17, 7], [16, 4], -3, 1.5)) },
  },
  {
    counts: 12,
    notes: ['Travel in chassé. Drop spins start on count 5.'],
    moves: { guard: sweep(arc([0, 7], 13, -75, 75), 0.12) },
  },
  {
    counts: 12,
    title: 'B',
    notes: ['Close the tide pool and face its center.'],
    moves: { guard: to(ring(POOL, 7, -180)) },
  },
  {
    counts: 16,
    notes: ['Whirlpool: 8 counts clockwise, then 8 counts back.'],
    moves: { guard: legs(8, rotate(POOL, 67.5), rotate(POOL, -67.5)) },
  },
  {
    counts: 8,
    title: 'C',
    notes: ['Unison toss on 3, catch on 6. Stay on your dot.'],
  },
  {
    counts: 12,
    notes: ['Open the pool toward the audience.'],
    moves: { guard: to(bow([-13.5, 8], -3)) },
  },
  {
    counts: 8,
    notes: ['Odd numbers downstage, even numbers upstage.'],
    moves: {
      guard: alternate(
        to(line([-15, 6], [13, 6])),
        to(line([-13, 2], [15, 2])),
      ),
    },
  },
  {
    counts: 12,
    title: 'D',
    notes: ['Ripple into one line from side 1, every 2 counts.'],
    moves: { guard: ripple(4, to(line([-15, 4], [15, 4]))) },
  },
  {
    counts: 8,
    notes: ['Each half turns about its own center, like a pair of oars.'],
    moves: { guard: split(rotate([-8, 4], 50), rotate([8, 4], 50)) },
  },
  {
    counts: 16,
    title: 'E',
    notes: ['The tide goes out. Move for 12, then kneel and lower the silk.'],
    moves: {
      guard: legs(12, mirrored(to(line([-17, 0], [-1.25, 10.5]))), hold),
    },
  },
];
