/** Two seconds' worth, among which one has nearly always come on time. */
const REPORTS_KEPT = 8;
/** Reports that come closer together than this were held up together. */
const BURST_WITHIN_MS = 100;

/** Says where playing music is, from reports that come seldom and sometimes late. */
export class MusicClock {
  /** For each recent report, where the music would have been when the clock read 0. */
  private origins: number[] = [];
  private lastHeardMs = -Infinity;

  constructor(private speed: number) {}

  setSpeed(speed: number, nowMs: number): void {
    this.origins = this.origins.map(
      origin => origin + nowMs * (this.speed - speed),
    );
    this.speed = speed;
  }

  /** Takes a report, and gives the best estimate of where the music is now. */
  hear(positionMs: number, nowMs: number): number {
    // A burst counts as its last report, or it would crowd out those that came on time.
    if (Math.abs(nowMs - this.lastHeardMs) < BURST_WITHIN_MS) {
      this.origins.pop();
    } else {
      this.lastHeardMs = nowMs;
    }
    this.origins.push(positionMs - nowMs * this.speed);
    this.origins = this.origins.slice(-REPORTS_KEPT);
    // A report can come late but never early, so the one furthest ahead is the truest.
    return Math.max(...this.origins) + nowMs * this.speed;
  }
}
