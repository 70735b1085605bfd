import { major, minor } from '../music';
import {
  arc,
  block,
  bow,
  curve,
  line,
  reversed,
  ring,
  wave,
} from '../vocabulary/forms';
import type { Spot } from '../vocabulary/geometry';
import { hold, rotate, slide, sweep, to } from '../vocabulary/moves';
import {
  alternate,
  legs,
  mirrored,
  ripple,
  split,
} from '../vocabulary/phrasing';

import type { BandSong } from './band';

const POLE: Spot = [0, 10];
const FRONT_STAR: Spot = [-24, 26];
const BACK_STAR: Spot = [-24, -6];

/** A wave across the field, centered on this spot. */
const curtain = ([x, y]: Spot, swingSteps: number) =>
  wave([x - 42, y], [x + 42, y], swingSteps, 1.5);

export const AURORA: BandSong = {
  name: 'Aurora',
  tempoBpm: 88,
  tempoBpmFromLetter: { F: 112, H: 92 },
  chords: [major('F'), minor('A'), minor('D'), major('Bb')],
  sets: [
    {
      counts: 20,
      notes: ['Flute solo. Brass move at the carry; roll every step.'],
      moves: {
        guard: to(bow([-26, 32.5], 36)),
        brass: to(bow([-46, 18], 28)),
        woodwinds: to(bow([-46, 2], 12)),
        battery: to(bow([-14, -10], -8)),
      },
    },
    {
      counts: 16,
      title: 'E',
      notes: ['The curtains drift toward side 2. Arrive on 16, not before.'],
      moves: {
        guard: sweep(curtain([4, 32], 5), 0.1),
        brass: sweep(curtain([8, 20], 5), 0.1),
        woodwinds: sweep(curtain([12, 8], 5), 0.1),
        battery: to(wave([2, -4], [30, -4], -5, 0.5)),
      },
    },
    {
      counts: 20,
      notes: ['Ripple from side 1, every 2 counts. Move for 12, then hold.'],
      moves: {
        guard: ripple(12, to(curtain([0, 32], -5))),
        brass: ripple(12, to(curtain([0, 20], -5))),
        woodwinds: ripple(12, to(curtain([0, 8], -5))),
        battery: to(wave([-14, -8], [14, -8], 5, 0.5)),
      },
    },
    {
      counts: 4,
      subSet: true,
      notes: ['Breathe together. Eyes on the drum major for the new tempo.'],
    },
    {
      counts: 16,
      title: 'F',
      notes: ['Più mosso: 112 bpm.'],
      moves: {
        guard: mirrored(to(curve([-48, 22], [-38, 34], [-20, 38]))),
        brass: to(bow([-38, 12], 30)),
        woodwinds: to(bow([-38, 8], -6)),
        battery: to(bow([-14, -13], -16)),
      },
    },
    {
      counts: 16,
      notes: ['Close the circle. Check the curve on both sides of you.'],
      moves: {
        guard: mirrored(to(arc(POLE, 36, -81, -123))),
        brass: to(arc(POLE, 26, 266.75, 93.25)),
        woodwinds: to(arc(POLE, 26, -86.75, 86.75)),
        battery: to(arc(POLE, 34, -24, 24)),
      },
    },
    {
      counts: 8,
      title: 'G',
      notes: [
        'Ones hold, twos step in. Full sound.',
        'Guard: toss on 5, catch on 8.',
      ],
      moves: {
        guard: mirrored(rotate(POLE, 12)),
        brass: alternate(hold, to(arc(POLE, 20, 260.25, 93.25))),
        woodwinds: alternate(to(arc(POLE, 20, -86.75, 80.25)), hold),
        battery: to(line([-13.5, -21], [13.5, -21])),
      },
    },
    {
      counts: 16,
      notes: [
        'The circle breaks into four. Leave the lane open for the battery.',
      ],
      moves: {
        guard: mirrored(to(arc(POLE, 48, -72, -108))),
        brass: mirrored(to(arc([-20, 22], 14, 305, 145))),
        woodwinds: mirrored(to(arc([-20, -2], 14, -125, 35))),
        battery: legs(
          8,
          split(slide(7.5, 0), legs(2, slide(0, -3), slide(-7.5, 0))),
          to(block([0, -13], 5, 3)),
        ),
      },
    },
    {
      counts: 12,
      moves: {
        guard: mirrored(to(arc([-44, 10], 8, 0, -180))),
        brass: mirrored(to(reversed(ring(FRONT_STAR, 6, 45)))),
        woodwinds: mirrored(to(ring(BACK_STAR, 6, 135))),
        battery: slide(0, 9),
      },
    },
    {
      counts: 32,
      title: 'H',
      notes: [
        'Meno mosso: 92 bpm.',
        'One full turn of your circle. You end on the dot that you left.',
      ],
      moves: {
        guard: legs(24, hold, mirrored(to(reversed(ring([-48, 10], 5, 90))))),
        brass: mirrored(rotate(FRONT_STAR, 360)),
        woodwinds: mirrored(rotate(BACK_STAR, -360)),
        battery: legs(16, slide(0, 16), hold),
      },
    },
  ],
};
