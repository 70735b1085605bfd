import { major, minor } from '../music';
import { arc, bow, curve, line } from '../vocabulary/forms';
import { hold, rotate, slide, to } from '../vocabulary/moves';
import {
  alternate,
  legs,
  mirrored,
  ripple,
  split,
} from '../vocabulary/phrasing';

import type { BandSong } from './band';

const RANK_CENTERS_X = [-42, -14, 14, 42];

/** Each rank of seven turns about its middle performer. */
const pinwheels = (offsetSteps: number, y: number, degrees: number) =>
  split(...RANK_CENTERS_X.map(x => rotate([x + offsetSteps, y], degrees)));

const push = legs(8, slide(0, 4), slide(0, 8));

export const SOLAR_STORM: BandSong = {
  name: 'Solar Storm',
  tempoBpm: 152,
  chords: [minor('D'), major('Bb'), major('F'), major('C')],
  textBox: {
    letter: 'L',
    center: [0, -30],
    text: 'Company front: guide to the 50',
  },
  sets: [
    {
      counts: 12,
      notes: ['Battery sets the tempo. The circles burst open on count 1.'],
      moves: {
        guard: mirrored(to(arc([-46, 10], 8, 0, -180))),
        brass: mirrored(to(arc([-23, 23], 11.5, 272, 68))),
        woodwinds: mirrored(to(arc([-23, -3], 11.5, -92, 112))),
      },
    },
    {
      counts: 16,
      title: 'I',
      notes: ['Snap into the X on 16. The diagonals meet at the snares.'],
      moves: {
        guard: mirrored(to(line([-54, 1], [-42, 10], [-54, 19]))),
        brass: mirrored(to(line([-46, 35.5], [-10, 16]))),
        woodwinds: mirrored(to(line([-46, -15.5], [-10, 4]))),
      },
    },
    {
      counts: 8,
      notes: [
        'Drum break. Winds hold and lunge toward the 50.',
        'Guard: jazz run. This is your biggest step of the show.',
      ],
      moves: { guard: mirrored(to(line([-62, -2], [-62, 22]))) },
    },
    {
      counts: 20,
      title: 'J',
      notes: ['Open to a 4-step interval. Battery backs out through the gap.'],
      moves: {
        guard: mirrored(to(line([-62, -18], [-62, 6]))),
        brass: legs(4, hold, to(line([-55, 22], [53, 22]))),
        woodwinds: legs(4, hold, to(line([-53, 2], [55, 2]))),
        battery: legs(16, slide(0, -22), hold),
      },
    },
    {
      counts: 12,
      notes: [
        'Pinwheels in ranks of seven. The middle performer is the pivot.',
      ],
      moves: {
        guard: mirrored(to(line([-46, -22], [-62, -6]))),
        brass: pinwheels(-1, 22, -45),
        woodwinds: pinwheels(1, 2, -45),
        battery: legs(
          8,
          split(slide(-7.5, 0), slide(7.5, 0)),
          split(slide(0, -3), hold),
        ),
      },
    },
    {
      counts: 16,
      title: 'K',
      notes: ['Lightning. Keep the points sharp.'],
      moves: {
        guard: mirrored(to(line([-28, -22], [-52, -16]))),
        brass: mirrored(
          to(line([-52, 28], [-36.5, 16], [-17.5, 30], [-2, 18])),
        ),
        woodwinds: mirrored(
          to(line([-52, 12], [-36.5, 0], [-17.5, 14], [-2, 2])),
        ),
        battery: to(line([-13.5, -8], [13.5, -8])),
      },
    },
    {
      counts: 12,
      notes: ['Staggered block. Set up in the window of the rank ahead.'],
      moves: {
        guard: mirrored(to(line([-22, -10], [-52, -10]))),
        brass: alternate(
          to(line([-55, 22], [49, 22])),
          to(line([-51, 18], [53, 18])),
        ),
        woodwinds: alternate(
          to(line([-53, 14], [51, 14])),
          to(line([-49, 10], [55, 10])),
        ),
        battery: slide(0, 6),
      },
    },
    {
      counts: 8,
      notes: ['Fill the windows to make one line at a 2-step interval.'],
      moves: {
        guard: slide(0, 8),
        brass: to(line([-55, 18], [53, 18])),
        woodwinds: to(line([-53, 18], [55, 18])),
        battery: slide(0, 4),
      },
    },
    {
      counts: 16,
      title: 'L',
      notes: [
        'The push: 8 half steps, then 8 full steps.',
        'Bells to the box, fortissimo.',
      ],
      moves: {
        guard: slide(0, 16),
        brass: push,
        woodwinds: push,
        battery: push,
      },
    },
    {
      counts: 16,
      notes: ['Woodwinds back out of the line first.'],
      moves: {
        guard: mirrored(to(curve([-20, 8], [-38, 6], [-54, -4]))),
        brass: legs(4, hold, to(bow([-52, 20], 34))),
        woodwinds: legs(4, slide(0, -4), to(bow([-52, 11], 25))),
        battery: to(bow([-13.5, 9], 11)),
      },
    },
    {
      counts: 16,
      title: 'M',
      notes: ['Ripple into the last wedge, from the ends to the point.'],
      moves: {
        guard: mirrored(to(line([-18, 2], [-48, -16]))),
        brass: mirrored(ripple(12, to(line([-47.5, 12], [-2, 38])))),
        woodwinds: mirrored(ripple(12, to(line([-47.5, 2], [-2, 28])))),
        battery: mirrored(to(line([-12, 10], [-1.5, 16]))),
      },
    },
    { counts: 8, notes: ['Last chord. Freeze until the drum major salutes.'] },
  ],
};
