import { observable } from '@/utils/observable';
import { runsOn } from '@core/drill/page';
import { dotOfSet } from '@core/drill/places';
import type { Place } from '@core/drill/show';
import {
  locate,
  songCountAt,
  stepOffCount,
  timelineOf,
  type Timeline,
} from '@core/drill/timing';

import type { MusicPlayer } from '../device/device';
import type { OpenShow } from '../drill/copy';

import { Accompanist } from './Accompanist';
import { runningTime, shownTime, type Clock, type Motion } from './clock';

export const SPEEDS = [1, 0.75, 0.5];

/** A range of the current song's sets, by index. */
export type Loop = { firstSet: number; lastSet: number };

export type Playback = Place & {
  /** Null while paused. */
  motion: Motion | null;
  speed: number;
  loop: Loop | null;
  scrubbing: boolean;
  musicFailed: boolean;
};

export type PlayerParts = {
  show: Pick<OpenShow, 'songs' | 'mediaUris'>;
  music: Pick<MusicPlayer, 'open'>;
  clock: Clock;
  audioOffsetMs: () => number;
};

/** Long enough that scrubbing or leafing through does not seek the music at every step. */
const CUE_AFTER_MS = 150;

/**
 * The place in a show, and its movement through time. The music is the clock
 * whenever it is heard. `place` changes once a count; in between, the field is
 * drawn from `motion`.
 */
export class Player {
  readonly state;
  readonly timelines: Timeline[];
  private accompanist: Accompanist | null = null;
  /** The drill time at which the music is due to come in. */
  private entryMs: number | null = null;
  /** Whether the place was reached by playing, so that Play goes on from it. */
  private resumes = false;
  private playsAfterScrub = false;
  private callOff = () => {};

  constructor(
    private readonly parts: PlayerParts,
    place: Place,
  ) {
    this.timelines = parts.show.songs.map(song => timelineOf(song.sets));
    this.state = observable<Playback>({
      ...place,
      motion: null,
      speed: 1,
      loop: null,
      scrubbing: false,
      musicFailed: false,
    });
  }

  songCountOf({ songIndex, setIndex, count }: Place): number {
    return stepOffCount(this.timelines[songIndex].setCounts, setIndex) + count;
  }

  /** Goes to a place, and plays on from there if it was playing. */
  seek({ songIndex, setIndex, count }: Place): void {
    const before = this.state.get();
    const loop = songIndex === before.songIndex ? before.loop : null;
    const leavesLoop =
      before.motion &&
      loop &&
      (setIndex < loop.firstSet || setIndex > loop.lastSet);
    this.halt();
    this.resumes = false;
    this.update({
      songIndex,
      setIndex,
      count,
      motion: null,
      loop: leavesLoop ? null : loop,
    });
    if (before.motion) {
      this.play();
    } else {
      this.cueSoon();
    }
  }

  /** On a set's dot, plays the move into that set. Anywhere else, goes on from that count. */
  play(): void {
    this.halt();
    const place = this.startingPlace();
    const { landingsMs } = this.timelines[place.songIndex];
    const cueMs = this.cue();
    if (cueMs === null) {
      return;
    }
    const leastMs = landingsMs[this.songCountOf(place)];
    this.entryMs = this.accompanist && cueMs - this.parts.audioOffsetMs();
    this.update({
      ...place,
      motion: {
        timeMs: Math.min(leastMs, this.entryMs ?? leastMs),
        atMs: this.parts.clock.now(),
        speed: this.state.get().speed,
        leastMs,
        mostMs: this.entryMs ?? Infinity,
      },
    });
    this.tick();
  }

  pause(): void {
    if (this.state.get().motion) {
      this.halt();
      this.resumes = true;
      this.update({ motion: null });
      this.cueSoon();
    }
  }

  /** Follows a finger along the current song. Playing stops for it, and goes on once it is `released`. */
  scrub(songCount: number, released: boolean): void {
    const { motion, songIndex } = this.state.get();
    this.playsAfterScrub ||= motion !== null;
    this.halt();
    this.resumes = this.playsAfterScrub;
    const place = locate(
      this.timelines[songIndex].setCounts,
      Math.round(songCount),
    );
    this.update({ ...place, motion: null, scrubbing: !released });
    if (released && this.playsAfterScrub) {
      this.playsAfterScrub = false;
      this.play();
    } else if (released) {
      this.cueSoon();
    }
  }

  setSpeed(speed: number): void {
    this.accompanist?.setSpeed(speed);
    this.update({ speed });
    this.rebase({ speed });
  }

  setLoop(loop: Loop | null): void {
    const { songIndex, setIndex } = this.state.get();
    this.update({ loop });
    if (loop && (setIndex < loop.firstSet || setIndex > loop.lastSet)) {
      this.seek(dotOfSet(this.parts.show.songs, songIndex, loop.firstSet));
    }
  }

  /** Loads the music and seeks it to where Play would start. */
  cueSoon(): void {
    this.callOff();
    this.callOff = this.parts.clock.after(CUE_AFTER_MS, () => this.cue());
  }

  /** Stops, and lets go of the music until it is next needed. */
  release(): void {
    this.pause();
    this.halt();
    this.accompanist?.close();
    this.accompanist = null;
  }

  private update(change: Partial<Playback>): void {
    this.state.set({ ...this.state.get(), ...change });
  }

  private halt(): void {
    this.callOff();
    this.accompanist?.stop();
  }

  private startingPlace(): Place {
    const { songIndex, setIndex, count, loop } = this.state.get();
    const { sets } = this.parts.show.songs[songIndex];
    const onDot = count === sets[setIndex].counts;
    const movesOn =
      onDot && (this.resumes || count === 0) && setIndex + 1 < sets.length;
    const start = movesOn ? setIndex + 1 : setIndex;
    return loop && (start < loop.firstSet || start > loop.lastSet)
      ? { songIndex, setIndex: loop.firstSet, count: 0 }
      : { songIndex, setIndex: start, count: onDot ? 0 : count };
  }

  /** Readies the music for Play, and gives where it will come in. Null if there is no count to play. */
  private cue(): number | null {
    const place = this.startingPlace();
    const { show, music, clock } = this.parts;
    const uri = show.mediaUris[show.songs[place.songIndex].audioPath ?? ''];
    if (uri !== this.accompanist?.uri) {
      this.accompanist?.close();
      this.update({ musicFailed: false });
      this.accompanist = uri
        ? new Accompanist(music, uri, clock, {
            onHeard: positionMs =>
              this.rebase(
                {
                  timeMs: positionMs - this.parts.audioOffsetMs(),
                  mostMs: Infinity,
                },
                { musicFailed: false },
              ),
            onSilent: () => this.rebase({ mostMs: Infinity }),
            onFailed: () => this.update({ musicFailed: true }),
            onInterrupted: () => this.pause(),
          })
        : null;
    }
    const firstLandingMs = this.timelines[place.songIndex].landingsMs.at(
      this.songCountOf(place) + 1,
    );
    if (firstLandingMs === undefined) {
      return null;
    }
    const cueMs = Math.max(0, firstLandingMs);
    this.accompanist?.cue(cueMs);
    return cueMs;
  }

  /** Changes how time runs from this moment on. */
  private rebase(change: Partial<Motion>, also?: Partial<Playback>): void {
    const { motion } = this.state.get();
    if (motion) {
      const atMs = this.parts.clock.now();
      this.update({
        ...also,
        motion: {
          ...motion,
          atMs,
          timeMs: runningTime(motion, atMs),
          ...change,
        },
      });
      this.tick();
    }
  }

  /** Does what is due by now, and sleeps until the next thing is. */
  private tick(): void {
    const { clock } = this.parts;
    const { motion, songIndex, loop } = this.state.get();
    this.callOff();
    if (!motion) {
      return;
    }
    const { setCounts, landingsMs } = this.timelines[songIndex];
    const lastCount = setCounts[loop?.lastSet ?? setCounts.length - 1];
    const timeMs = runningTime(motion, clock.now());
    const landed = Math.min(
      lastCount,
      Math.floor(songCountAt(landingsMs, shownTime(motion, clock.now()))),
    );
    const runsOnAtMs = loop ? null : this.nextPartStartMs(songIndex);
    // The last count gets its whole beat of music.
    const endMs =
      runsOnAtMs ?? 2 * landingsMs[lastCount] - landingsMs[lastCount - 1];

    const entryDue = this.entryMs !== null && timeMs >= this.entryMs;
    const nextMs = Math.min(
      landed < lastCount ? landingsMs[landed + 1] : endMs,
      motion.mostMs,
    );
    if (nextMs > timeMs) {
      this.callOff = clock.after(
        Math.ceil((nextMs - timeMs) / motion.speed),
        () => this.tick(),
      );
    }
    // A correction from the music never takes a count back.
    if (landed > this.songCountOf(this.state.get())) {
      this.update(locate(setCounts, landed));
    }
    if (timeMs >= endMs) {
      this.finish(runsOnAtMs !== null);
    } else if (entryDue) {
      this.entryMs = null;
      this.accompanist?.start(motion.speed);
    }
  }

  /** When the next song starts, if it is the next part of the same file and music. */
  private nextPartStartMs(songIndex: number): number | null {
    const [song, next] = this.parts.show.songs.slice(songIndex, songIndex + 2);
    return runsOn(song, next) ? next.sets[0].startMs : null;
  }

  private finish(intoNextPart: boolean): void {
    const { songIndex, loop } = this.state.get();
    if (loop) {
      this.seek({ songIndex, setIndex: loop.firstSet, count: 0 });
    } else if (intoNextPart) {
      this.update({ songIndex: songIndex + 1, setIndex: 0, count: 0 });
      this.tick();
    } else {
      this.pause();
    }
  }
}
