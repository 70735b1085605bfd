export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const fromNow = (ms: number): string =>
  new Date(Date.now() + ms).toISOString();

export const now = (): string => fromNow(0);

/** Conditions on rows that expire. */
export const unexpired = () => ({ expiresAt: { above: now() } });
export const expired = () => ({ expiresAt: { below: now() } });
