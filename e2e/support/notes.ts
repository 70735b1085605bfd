import { randomUUID } from 'node:crypto';

import type { Person } from '@dev/demo/people';

import { centerOf, shifted } from './Fingers';
import type { Phone } from './Phone';

export const notesOnServer = async ({ api }: Person) =>
  (await api.sync()).notes;

/** Leaves a note on one of the opener's sets, as another phone would. */
export async function leaveNote(
  { api }: Person,
  show,
  setNumber: number,
  text: string,
) {
  const { songs } = JSON.parse(await api.drillText(show.id, 'parsed'));
  await api.putNote(randomUUID(), {
    drillFileId: show.id,
    setId: songs[0].sets[setNumber - 1].id,
    text,
    photos: [],
    diagram: null,
    updatedAt: new Date().toISOString(),
  });
}

/** From the Notes screen, and back to it. */
export async function writeNote(phone: Phone, text: string) {
  await phone.tap('Add a note');
  await phone.fill({ Note: text });
  await phone.tap('Save note');
  await phone.isOn(/^Notes on set/);
}

/** One stroke across the diagram editor. */
export async function drawStroke(phone: Phone) {
  const center = await centerOf(phone.part('drawing-pad'));
  await phone.fingers.drag(shifted(center, -60, -30), shifted(center, 60, 30));
}
