import { writeWav } from '@dev/writer/writeWav';

import { COUNTS_PER_MEASURE } from './vocabulary/chart';

/** Root, third and fifth as MIDI note numbers. */
export type Chord = readonly [number, number, number];

const ROOTS = { G: 55, A: 57, Bb: 58, C: 60, D: 62, E: 64, F: 53 };

const triad =
  (thirdSemitones: number) =>
  (root: keyof typeof ROOTS): Chord => [
    ROOTS[root],
    ROOTS[root] + thirdSemitones,
    ROOTS[root] + 7,
  ];
export const major = triad(4);
export const minor = triad(3);

type Voice = {
  level: number;
  attackSeconds: number;
  lengthSeconds: number;
  /** The strength of each harmonic, from the fundamental up. */
  harmonics: number[];
};

const SAMPLE_RATE_HZ = 8000;
const CHORD_COUNTS = 5;
const OCTAVE = 12;
const DOWNBEAT_NOTE = 91;
const BEAT_NOTE = 86;
const BELL_PATTERN = [0, 2, 1, 2, 0, 1, 2, 1];

const PAD: Omit<Voice, 'lengthSeconds'> = {
  level: 0.09,
  attackSeconds: 0.06,
  harmonics: [1, 0.35, 0.12],
};
const BASS: Voice = {
  level: 0.17,
  attackSeconds: 0.008,
  lengthSeconds: 1,
  harmonics: [1, 0.6, 0.3, 0.15],
};
const BELL: Voice = {
  level: 0.11,
  attackSeconds: 0.004,
  lengthSeconds: 0.8,
  harmonics: [1, 0.1, 0.15],
};
const WOODBLOCK: Voice = {
  level: 0.22,
  attackSeconds: 0.001,
  lengthSeconds: 0.04,
  harmonics: [1, 0.3],
};

/**
 * A WAV file with a chord in each measure, a bass note on its first and third
 * counts, and a bell and a beat on every count. `landingsSeconds` starts with count 1.
 */
export function accompaniment(
  chords: Chord[],
  landingsSeconds: number[],
): Buffer {
  const chordSeconds = landingsSeconds[CHORD_COUNTS] - landingsSeconds[0];
  const voices = [
    { ...PAD, lengthSeconds: chordSeconds },
    BASS,
    BELL,
    WOODBLOCK,
  ];
  const ringSeconds = Math.max(...voices.map(voice => voice.lengthSeconds));
  const endSeconds = Math.max(...landingsSeconds) + ringSeconds;
  const mix = new Float32Array(samplesIn(endSeconds));
  const [pad, bass, bell, woodblock] = voices.map(voice => player(voice, mix));

  landingsSeconds.forEach((seconds, index) => {
    const beat = index % COUNTS_PER_MEASURE;
    const measure = Math.floor(index / COUNTS_PER_MEASURE);
    const isLastMeasure = index >= landingsSeconds.length - COUNTS_PER_MEASURE;
    const chord = chords[isLastMeasure ? 0 : measure % chords.length];
    if (beat === 0) {
      chord.forEach(note => pad(note, seconds));
    }
    if (beat % 2 === 0) {
      bass(chord[0] - OCTAVE, seconds);
    }
    bell(chord[BELL_PATTERN[index % BELL_PATTERN.length]] + OCTAVE, seconds);
    woodblock(beat === 0 ? DOWNBEAT_NOTE : BEAT_NOTE, seconds);
  });
  return writeWav(mix, SAMPLE_RATE_HZ);
}

/** When each count lands at one tempo, with count 1 at the start of the audio. */
export const steadyLandingsSeconds = (
  counts: number,
  tempoBpm: number,
): number[] =>
  Array.from({ length: counts }, (_, index) => (index * 60) / tempoBpm);

function player(voice: Voice, mix: Float32Array) {
  const tones = new Map<number, Float32Array>();
  return (note: number, atSeconds: number) => {
    const samples = tones.get(note) ?? tone(voice, note);
    tones.set(note, samples);
    const start = samplesIn(atSeconds);
    for (let index = 0; index < samples.length; index++) {
      mix[start + index] += samples[index];
    }
  };
}

function tone(voice: Voice, note: number): Float32Array {
  const pitchHz = 440 * 2 ** ((note - 69) / OCTAVE);
  return new Float32Array(samplesIn(voice.lengthSeconds)).map((_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    const phase = 2 * Math.PI * pitchHz * seconds;
    const swell = Math.min(1, seconds / voice.attackSeconds);
    const fade = (1 - seconds / voice.lengthSeconds) ** 2;
    const wave = voice.harmonics.reduce(
      (sum, strength, harmonic) =>
        sum + strength * Math.sin(phase * (harmonic + 1)),
      0,
    );
    return voice.level * swell * fade * wave;
  });
}

function samplesIn(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}
