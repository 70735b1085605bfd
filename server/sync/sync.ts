import { can } from '@core/contract/members';
import type { SyncAnswer } from '@core/contract/sync';

import { drillFilesFor, type Caller } from '../access';
import { signInAgain } from '../accounts/sessions';
import { ensembleSeenBy } from '../ensembles/ensembles';
import type { Rows } from '../store/rows';
import type { Reader } from '../store/store';
import { now } from '../time';
import { viewsOf } from '../views/views';

/** Its cursor belongs to no ensemble, so everything is sent once the user is admitted. */
const WITHHELD = { cursor: 'start', notes: [], deletedNoteIds: [] };

/**
 * A cursor is a reading of one ensemble's note clock. The clock was read before
 * the notes are, so a write that lands between is sent twice and never missed.
 */
async function noteChanges(
  reader: Reader,
  userId: string,
  ensemble: Rows['ensembles'],
  since = '',
) {
  const [, ensembleId, tick] = /^(.+)_(\d{1,15})$/.exec(since) ?? [];
  const changed = {
    userId,
    ensembleId: ensemble.id,
    changedAtTick: { above: ensembleId === ensemble.id ? Number(tick) : 0 },
  };
  // In this order, no note can be in both lists.
  const deleted = await reader.find('deletedNotes', changed);
  const notes = await reader.find('notes', changed);
  return {
    cursor: `${ensemble.id}_${ensemble.noteClock}`,
    notes: notes.sort((a, b) => a.changedAtTick - b.changedAtTick),
    deletedNoteIds: deleted.map(note => note.id),
  };
}

export async function syncFor(
  reader: Reader,
  { userId }: Caller,
  since?: string,
): Promise<SyncAnswer> {
  const [[user], [member], [preferences], views] = await Promise.all([
    reader.find('users', { id: userId }),
    reader.find('members', { userId }),
    reader.find('preferences', { userId }),
    viewsOf(reader, userId),
  ]);
  if (!user) {
    throw signInAgain();
  }
  const own = { serverTime: now(), user, views, preferences };
  const [ensemble] = member
    ? await reader.find('ensembles', { id: member.ensembleId })
    : [];
  if (!ensemble) {
    return {
      ...own,
      ...WITHHELD,
      member: null,
      ensemble: null,
      drillFiles: [],
    };
  }
  return {
    ...own,
    ...(can(member.role, 'readDrill')
      ? await noteChanges(reader, userId, ensemble, since)
      : WITHHELD),
    member: { ...member, email: user.email, name: user.name },
    ensemble: ensembleSeenBy(member.role, ensemble),
    // After the notes, so that no note arrives ahead of its show.
    drillFiles: await drillFilesFor(reader, member),
  };
}
