import type { MusicPlayer, OpenMusic } from '../device/device';

import type { Clock } from './clock';
import { MusicClock } from './MusicClock';

export type AccompanistEvents = {
  /** The best estimate of where the music is at this moment. */
  onHeard: (positionMs: number) => void;
  /** There is no music to follow, or no more of it. */
  onSilent: () => void;
  onFailed: () => void;
  onInterrupted: () => void;
};

const START_WITHIN_MS = 5000;
/** A report further ahead than this, just after a start, is left over from before the seek. */
const STALE_BEYOND_MS = 150;

/** Plays one song's music on cue, and says where it is or that it has fallen silent. */
export class Accompanist {
  private readonly music: OpenMusic;
  private phase: 'idle' | 'starting' | 'heard' = 'idle';
  private broken = false;
  private durationMs: number | null = null;
  private cueMs = 0;
  private cued = false;
  private speed = 1;
  private startedAtMs = 0;
  private musicClock = new MusicClock(1);
  private stopWaiting = () => {};

  constructor(
    player: Pick<MusicPlayer, 'open'>,
    readonly uri: string,
    private readonly clock: Clock,
    private readonly events: AccompanistEvents,
  ) {
    this.music = player.open(uri, {
      onReady: durationMs => {
        this.durationMs = durationMs;
        this.cue(this.cueMs);
        if (this.phase === 'starting') {
          this.start(this.speed);
        }
      },
      onPosition: positionMs => this.hear(positionMs),
      onEnded: () => this.fallSilent(),
      onInterrupted: events.onInterrupted,
      onError: () => {
        this.broken = true;
        this.fail();
      },
    });
  }

  /** Seeks ahead of time, since a seek can take most of a second. */
  cue(positionMs: number): void {
    const moves = !this.cued || positionMs !== this.cueMs;
    this.cueMs = positionMs;
    this.cued = this.durationMs !== null && positionMs < this.durationMs;
    if (moves && this.cued) {
      this.music.seek(positionMs);
    }
  }

  start(speed: number): void {
    this.stopWaiting();
    this.phase = 'starting';
    this.speed = speed;
    this.musicClock = new MusicClock(speed);
    if (this.broken || (this.durationMs !== null && !this.cued)) {
      this.fallSilent();
      return;
    }
    this.stopWaiting = this.clock.after(START_WITHIN_MS, () => this.fail());
    if (this.cued) {
      this.startedAtMs = this.clock.now();
      this.music.setSpeed(speed);
      this.music.play();
    }
  }

  setSpeed(speed: number): void {
    this.speed = speed;
    this.musicClock.setSpeed(speed, this.clock.now());
    if (this.phase !== 'idle' && this.cued) {
      this.music.setSpeed(speed);
    }
  }

  stop(): void {
    this.stopWaiting();
    if (this.phase !== 'idle' && this.cued) {
      this.music.pause();
      this.cued = false;
    }
    this.phase = 'idle';
  }

  close(): void {
    this.stop();
    this.music.close();
  }

  private hear(positionMs: number): void {
    const nowMs = this.clock.now();
    if (this.phase === 'starting' && this.cued) {
      const advanceMs = positionMs - this.cueMs;
      if (
        advanceMs > 1 &&
        advanceMs <= nowMs - this.startedAtMs + STALE_BEYOND_MS
      ) {
        this.stopWaiting();
        this.phase = 'heard';
      }
    }
    if (this.phase === 'heard') {
      this.events.onHeard(this.musicClock.hear(positionMs, nowMs));
    }
  }

  private fallSilent(): void {
    if (this.phase !== 'idle') {
      this.stop();
      this.events.onSilent();
    }
  }

  private fail(): void {
    this.events.onFailed();
    this.fallSilent();
  }
}
