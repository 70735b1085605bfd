import { major, minor } from '../music';
import {
  arc,
  block,
  bow,
  curve,
  type Form,
  line,
  ring,
} from '../vocabulary/forms';
import { type Spot, turned } from '../vocabulary/geometry';
import { follow, hold, rotate, slide, sweep, to } from '../vocabulary/moves';
import { legs, mirrored, ripple, split } from '../vocabulary/phrasing';

import type { BandGroup, BandSong } from './band';

const SUN: Spot = [0, 30];

const ray = (degrees: number) =>
  to(line(turned([0, -12], SUN, degrees), turned([0, 12], SUN, degrees)));

export const SUNRISE: Record<BandGroup, Form> = {
  guard: arc(SUN, 16, -90, 90),
  brass: arc(SUN, 26, -90, 90),
  woodwinds: arc(SUN, 32, -90, 90),
  battery: arc(SUN, 40, -22, 22),
};

export const FIRST_LIGHT: BandSong = {
  name: 'First Light',
  tempoBpm: 132,
  chords: [major('Bb'), major('F'), minor('G'), major('F')],
  textBox: {
    letter: 'D',
    center: [0, -30],
    text: 'Sunburst: guard opens the gold silks',
  },
  sets: [
    {
      counts: 16,
      notes: [
        'The arcs open into wings. Curve your path; do not cut the corner.',
        'Horns up on count 13.',
      ],
      moves: {
        guard: to(bow([-26, 32], 26)),
        brass: mirrored(
          sweep(curve([-42, 20], [-32, 4], [-12, 4], [-2, 16]), 0.15),
        ),
        woodwinds: mirrored(
          sweep(curve([-48, 15], [-36, -4], [-12, -4], [-2, 8]), 0.15),
        ),
        battery: to(bow([-14, -10], -6)),
      },
    },
    {
      counts: 16,
      title: 'A',
      notes: [
        'Follow the leader behind T1, B10, F1 and C10. Keep your interval.',
      ],
      moves: {
        guard: to(arc([0, 26], 13, -110, 110)),
        brass: mirrored(follow([-45, 25], [-44, 31], [-40, 35])),
        woodwinds: mirrored(follow([-52, 21], [-52, 28], [-49, 34])),
        battery: to(line([-13.5, -8], [13.5, -8])),
      },
    },
    {
      counts: 16,
      notes: ['Crescendo into the wedge. Dress the diagonal from count 13.'],
      moves: {
        guard: to(ring([0, 28], 8, -180)),
        brass: mirrored(sweep(line([-34.5, 34], [-2, 8]), 0.1)),
        woodwinds: mirrored(sweep(line([-41, 31.25], [-2, 0]), 0.1)),
        battery: to(bow([-14, -6], -10)),
      },
    },
    {
      counts: 8,
      notes: ['First impact. Winds hold, bells to the box.'],
      moves: { guard: to(arc([0, 33], 12, -110, 110)) },
    },
    {
      counts: 24,
      title: 'B',
      notes: [
        'Ripple from the ends toward the 50, every 2 counts.',
        'Mark time until your step-off.',
      ],
      moves: {
        guard: to(line([-26, 32], [26, 32])),
        brass: mirrored(ripple(16, to(line([-40.5, 22], [-1.5, 22])))),
        woodwinds: mirrored(ripple(16, to(line([-40.5, 14], [-1.5, 14])))),
        battery: legs(8, hold, to(line([-13.5, 4], [13.5, 4]))),
      },
    },
    {
      counts: 12,
      notes: [
        'Backward march: 8 half steps, then 4 full steps. Keep your heels up.',
      ],
      moves: {
        guard: to(bow([-39, 28], 34)),
        brass: legs(8, slide(0, -4), slide(0, -4)),
        woodwinds: legs(8, slide(0, -4), slide(0, -4)),
        battery: legs(8, slide(0, -4), slide(0, -4)),
      },
    },
    {
      counts: 24,
      title: 'C',
      notes: [
        'Outside ranks: forward 4, then flank toward the 50. Shoulders stay front.',
      ],
      moves: {
        guard: mirrored(to(line([-32, 24], [-8, 36]))),
        brass: mirrored(split(legs(4, slide(0, 4), slide(21, 0)), hold)),
        woodwinds: mirrored(split(legs(4, slide(0, 4), slide(21, 0)), hold)),
        battery: legs(8, split(hold, slide(0, -4)), to(block([0, -2], 5, 3))),
      },
    },
    {
      counts: 8,
      subSet: true,
      notes: ['The block splits at the 50. Cover down.'],
      moves: {
        guard: to(line([-32.5, 34], [32.5, 34])),
        brass: mirrored(slide(-8, 0)),
        woodwinds: mirrored(slide(-8, 0)),
        battery: slide(0, -6),
      },
    },
    {
      counts: 12,
      notes: ['Each block rotates about its own center. Guide to the corners.'],
      moves: {
        guard: to(bow([-20, 34], 26)),
        brass: mirrored(rotate([-18.5, 12], 45)),
        woodwinds: mirrored(rotate([-18.5, 12], 45)),
        battery: legs(
          8,
          split(slide(-7.5, 0), slide(7.5, 0)),
          split(slide(0, -3), hold),
        ),
      },
    },
    {
      counts: 16,
      title: 'D',
      notes: ['Ranks fan out into rays. Look down the line to the guard.'],
      moves: {
        guard: to(arc(SUN, 11, -105, 105)),
        brass: mirrored(split(ray(-84), ray(-60))),
        woodwinds: mirrored(split(ray(-36), ray(-12))),
        battery: to(arc(SUN, 48, -17, 17)),
      },
    },
    { counts: 8, notes: ['Hold the chord. Release on 5, horns down on 8.'] },
  ],
};
