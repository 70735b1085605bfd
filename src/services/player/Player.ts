import { observable } from '@/utils/observable';
import { clamp } from '@core/drill/geometry';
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
import { isOutside, playable, startingPlace, type Loop } from './passage';

export const SPEEDS = [1, 0.75, 0.5];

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
    const leavesLoop =
      songIndex !== before.songIndex ||
      (before.motion && isOutside(before.loop, setIndex));
    this.halt();
    this.resumes = false;
    this.update({
      songIndex,
      setIndex,
      count,
      motion: null,
      loop: leavesLoop ? null : before.loop,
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
    const { motion } = this.state.get();
    this.playsAfterScrub = false;
    if (motion) {
      this.halt();
      this.land(motion);
      this.resumes = true;
      this.update({ motion: null });
      this.cueSoon();
    }
  }

  /** Follows a finger along the current song. Playing stops for it, and goes on once it is `released`. */
  scrub(songCount: number, released: boolean): void {
    const { motion, songIndex, loop } = this.state.get();
    const { setCounts, landingsMs } = this.timelines[songIndex];
    const lastCount = landingsMs.length - 1;
    const reached = clamp(Math.round(songCount), 0, lastCount);
    const place = locate(setCounts, reached);
    const wasPlaying = this.playsAfterScrub || motion !== null;
    this.halt();
    this.resumes = wasPlaying;
    this.playsAfterScrub = wasPlaying && !released;
    this.update({ ...place, motion: null, scrubbing: !released });
    if (released && wasPlaying && reached < lastCount) {
      this.update({ loop: isOutside(loop, place.setIndex) ? null : loop });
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

  setLoop(chosen: Loop | null): void {
    const { songs } = this.parts.show;
    const { songIndex, setIndex } = this.state.get();
    const loop = chosen && playable(songs[songIndex].sets, chosen);
    this.update({ loop });
    if (loop && isOutside(loop, setIndex)) {
      this.seek(dotOfSet(songs, songIndex, loop.firstSet));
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
    const now = this.state.get();
    const { sets } = this.parts.show.songs[now.songIndex];
    return startingPlace(sets, now, now.loop, this.resumes);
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

  /** The song count on which the loop or the song ends. */
  private lastCount(): number {
    const { songIndex, loop } = this.state.get();
    const { setCounts } = this.timelines[songIndex];
    return setCounts[loop?.lastSet ?? setCounts.length - 1];
  }

  /** Moves the place up to the song count that has landed by now, and gives that count. */
  private land(motion: Motion): number {
    const { setCounts, landingsMs } =
      this.timelines[this.state.get().songIndex];
    const timeMs = shownTime(motion, this.parts.clock.now());
    const landed = Math.min(
      this.lastCount(),
      Math.floor(songCountAt(landingsMs, timeMs)),
    );
    // A correction from the music never takes a count back.
    if (landed > this.songCountOf(this.state.get())) {
      this.update(locate(setCounts, landed));
    }
    return landed;
  }

  /** Does what is due by now, and sleeps until the next thing is. */
  private tick(): void {
    const { clock, show } = this.parts;
    const { motion, songIndex, loop } = this.state.get();
    this.callOff();
    if (!motion) {
      return;
    }
    const { landingsMs } = this.timelines[songIndex];
    const timeMs = runningTime(motion, clock.now());
    const landed = this.land(motion);
    const isLast = landed === this.lastCount();
    // The last count gets its whole beat of music.
    const beatEndMs = isLast
      ? 2 * landingsMs[landed] - landingsMs[landed - 1]
      : landingsMs[landed + 1];

    if (
      isLast &&
      !loop &&
      runsOn(show.songs[songIndex], show.songs[songIndex + 1])
    ) {
      // This dot is where the next part steps off, and that step is already under way.
      this.update({ songIndex: songIndex + 1, setIndex: 0, count: 0 });
      this.tick();
    } else if (isLast && timeMs >= beatEndMs) {
      this.finish();
    } else if (this.entryMs !== null && timeMs >= this.entryMs) {
      this.entryMs = null;
      this.accompanist?.start(motion.speed);
    } else if (timeMs < motion.mostMs) {
      const waitMs =
        (Math.min(beatEndMs, motion.mostMs) - timeMs) / motion.speed;
      this.callOff = clock.after(Math.max(1, Math.ceil(waitMs)), () =>
        this.tick(),
      );
    }
  }

  private finish(): void {
    const { songIndex, loop } = this.state.get();
    if (loop) {
      this.seek({ songIndex, setIndex: loop.firstSet, count: 0 });
    } else {
      this.pause();
    }
  }
}
