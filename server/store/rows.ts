/** What the server stores, table by table. Every time is ISO 8601 text in UTC, which sorts as time does. */
import type { User } from '@core/contract/accounts';
import type { DrillFile } from '@core/contract/drillFiles';
import type { Ensemble } from '@core/contract/ensembles';
import type { Member } from '@core/contract/members';
import type { Note } from '@core/contract/notes';
import type { CustomView, Preferences } from '@core/contract/settings';
import type { DrillSet, Performer, Song } from '@core/drill/show';
import type { Surface } from '@core/drill/surface';
import type { Rewrite } from '@core/show/rewrite';
import type { Show } from '@core/show/show';

type OfUser = { userId: string };
type OfShow = { drillFileId: string };
type OfSong = OfShow & { songId: string };
type Ordered = { index: number };
type Expiring = { expiresAt: string };
/** When, on its ensemble's `noteClock`, a note last changed. */
type Synced = { ensembleId: string; changedAtTick: number };

export type RetiredSet = Rewrite['retiredSets'][number];

export type Rows = {
  users: User & { passwordHash: string };
  sessions: OfUser & Expiring & { id: string; refreshTokenHash: string };
  accessTokens: OfUser & Expiring & { tokenHash: string; sessionId: string };
  signInCodes: OfUser & Expiring & { codeHash: string };
  ensembles: Ensemble & { inviteCode: string; noteClock: number };
  members: Omit<Member, 'email' | 'name'>;
  drillFiles: DrillFile & { filePaths: string[] };
  showSources: OfShow & Omit<Show, 'title' | 'songs'>;
  songs: OfShow & Omit<Song, 'surface' | 'sets' | 'performers'>;
  surfaces: OfSong & Surface;
  sets: OfSong & Ordered & DrillSet;
  performers: OfSong & Ordered & Omit<Performer, 'positions'>;
  positions: OfShow & { performerId: string; packed: string };
  retiredSets: OfShow & RetiredSet;
  rewrites: OfShow &
    Expiring & {
      id: string;
      baseRevision: number;
      folder: string;
      /** Null once it is applied. */
      outcome: Omit<Rewrite, 'preview'> | null;
    };
  notes: Synced & Note;
  deletedNotes: Synced & OfUser & { id: string };
  customViews: OfUser & Ordered & CustomView;
  preferences: OfUser & Preferences;
  looseFiles: Expiring & { path: string };
};

export type Table = keyof Rows;

export const PRIMARY_KEYS: { [T in Table]: (keyof Rows[T] & string)[] } = {
  users: ['id'],
  sessions: ['id'],
  accessTokens: ['tokenHash'],
  signInCodes: ['userId'],
  ensembles: ['id'],
  members: ['id'],
  drillFiles: ['id'],
  showSources: ['drillFileId'],
  songs: ['id'],
  surfaces: ['songId'],
  sets: ['id'],
  performers: ['id'],
  positions: ['performerId'],
  retiredSets: ['setId'],
  rewrites: ['id'],
  notes: ['userId', 'id'],
  deletedNotes: ['userId', 'id'],
  customViews: ['userId', 'id'],
  preferences: ['userId'],
  looseFiles: ['path'],
};

export const keyOf = <T extends Table>(table: T, row: Rows[T]): string =>
  PRIMARY_KEYS[table].map(column => row[column]).join(' ');

export const inOrder = <Row extends Ordered>(rows: Row[]): Row[] =>
  [...rows].sort((a, b) => a.index - b.index);
