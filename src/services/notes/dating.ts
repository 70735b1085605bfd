/** Dates an edit by the server's clock, since the last write wins and a phone's own clock may be wrong. */
import { z } from 'zod';

/** What the two clocks read at one sync. */
export const clocksSchema = z.object({
  serverMs: z.number(),
  phoneMs: z.number(),
});
export type Clocks = z.infer<typeof clocksSchema>;

/** What is known of when an edit was made. */
export const datingSchema = z.object({
  phoneMs: z.number(),
  lastSync: clocksSchema,
  /** An edit is later than the last sync, and than what it edits. */
  notBeforeMs: z.number(),
});
export type Dating = z.infer<typeof datingSchema>;

/** How far a slow answer can put the two readings of a sync apart. */
const SLACK_MS = 15_000;

const onServer = (phoneMs: number, clocks: Clocks) =>
  phoneMs + clocks.serverMs - clocks.phoneMs;

export const likelyDate = ({
  phoneMs,
  lastSync,
  notBeforeMs,
}: Dating): string =>
  new Date(Math.max(onServer(phoneMs, lastSync), notBeforeMs)).toISOString();

/**
 * The phone's clock may have been set before the edit or after it, so this goes
 * by whichever sync puts the edit between the two. Failing both, it counts as new.
 */
export function confirmedDate(
  { phoneMs, lastSync, notBeforeMs }: Dating,
  nextSync: Clocks,
): string {
  const nowMs = nextSync.serverMs;
  const editedMs = [lastSync, nextSync]
    .map(clocks => onServer(phoneMs, clocks))
    .find(ms => ms > notBeforeMs - SLACK_MS && ms < nowMs + SLACK_MS);
  const dateMs = Math.min(nowMs, Math.max(editedMs ?? nowMs, notBeforeMs));
  return new Date(dateMs).toISOString();
}
