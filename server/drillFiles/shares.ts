/** Each member's share of a show, as gzipped JSON. Members who get the same share get the same bytes. */
import type { Backdrop, ParsedDrill } from '@core/contract/drillFiles';
import { can } from '@core/contract/members';
import { backdropOf, studentShare } from '@core/show/share';

import type { Actor } from '../access';
import type { ShowCache } from '../shows/showCache';

export async function parsedFor(
  shows: ShowCache,
  actor: Actor,
  id: string,
): Promise<Buffer> {
  const open = await shows.open(actor, id);
  const { songs } = open.show;
  const whole = can(actor.role, 'seeEveryPerformer');
  const label = actor.performerLabel;
  return shows.gzipped(
    open,
    whole ? ['whole'] : ['own', label],
    (): ParsedDrill => ({
      revision: open.file.revision,
      songs: whole ? songs : studentShare(songs, label),
    }),
  );
}

export async function backdropFor(
  shows: ShowCache,
  actor: Actor,
  id: string,
): Promise<Buffer> {
  const open = await shows.open(actor, id);
  const { songs } = open.show;
  const sections = studentShare(songs, actor.performerLabel).map(
    song => song.performers.at(0)?.section ?? null,
  );
  return shows.gzipped(open, ['backdrop', sections], (): Backdrop => ({
    revision: open.file.revision,
    songs: backdropOf(songs, sections),
  }));
}
