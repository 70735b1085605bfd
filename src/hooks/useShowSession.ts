import { useEffect, useMemo, useState } from 'react';

import { bookmarkOf, type Bookmark } from '@/services/drill/bookmarks';
import type { OpenShow } from '@/services/drill/copy';
import type { Player } from '@/services/player/Player';
import { useApp } from '@/store/AppContext';
import type { ShowSession } from '@/store/ShowContext';
import { useCan, useStanding, useWorkspace } from '@/store/WorkspaceContext';
import { coalesced } from '@/utils/turns';
import { compareNaturally, performersByLabel } from '@core/drill/labels';
import type { Song } from '@core/drill/show';

import { usePlayer } from './usePlayer';
import { useDefaultPerspective, useSettings } from './useSettings';
import { useSongCount } from './useSongCount';

export type OpenedShow = {
  show: OpenShow;
  bookmark: Bookmark | null;
  title: string;
  outOfDate: boolean;
};

/** The first of these that the show has: the performer picked, the member's own, or anybody. */
function inspected(
  songs: Song[],
  picked: Bookmark['picked'],
  ownLabel: string | null,
) {
  const [anybody] = songs[0].performers
    .map(each => each.label)
    .sort(compareNaturally);
  const candidates = [picked?.label, ownLabel, anybody].flatMap(label =>
    label
      ? {
          label,
          performers: performersByLabel(
            songs,
            label,
            label === picked?.label ? picked.exportId : undefined,
          ),
        }
      : [],
  );
  return (
    candidates.find(each => each.performers.some(Boolean)) ?? {
      label: ownLabel,
      performers: [],
    }
  );
}

function useKeepAwake(): void {
  const { device } = useApp();
  const { keepAwake } = useSettings().preferences;
  useEffect(() => {
    device.setKeepAwake(keepAwake);
    return () => device.setKeepAwake(false);
  }, [device, keepAwake]);
}

function useBookmarking(
  show: OpenShow,
  player: Player,
  picked: Bookmark['picked'],
): void {
  const { bookmarks } = useWorkspace();
  useEffect(() => {
    let saved = '';
    const save = coalesced(async () => {
      const { motion, scrubbing, ...place } = player.state.get();
      const bookmark = bookmarkOf(
        show.songs,
        motion ? { ...place, count: Infinity } : place,
        picked,
      );
      if (!scrubbing && JSON.stringify(bookmark) !== saved) {
        saved = JSON.stringify(bookmark);
        await bookmarks.write({ [show.id]: bookmark });
      }
    });
    // A lost bookmark costs a few taps, which is not worth interrupting a rehearsal for.
    const saveQuietly = () => void save().catch(() => {});
    saveQuietly();
    return player.state.subscribe(saveQuietly);
  }, [bookmarks, show, player, picked]);
}

/** One player, one place and one selected performer for every screen of a show. */
export function useShowSession({
  show,
  bookmark,
  title,
  outOfDate,
}: OpenedShow): ShowSession {
  const ownLabel = useStanding().member?.performerLabel ?? null;
  const seesEverybody = useCan('seeEveryPerformer');
  const defaultPerspective = useDefaultPerspective();
  const [picked, setPicked] = useState(bookmark?.picked ?? null);
  const [flippedFrom, setFlippedFrom] = useState<
    typeof defaultPerspective | null
  >(null);
  const flipped = flippedFrom === defaultPerspective;

  const player = usePlayer(show, bookmark);
  const songCount = useSongCount(player);
  useBookmarking(show, player, picked);
  useKeepAwake();

  const selected = useMemo(
    () =>
      seesEverybody
        ? inspected(show.songs, picked, ownLabel)
        : {
            label: ownLabel,
            performers: show.songs.map(song => song.performers.at(0)),
          },
    [seesEverybody, show, picked, ownLabel],
  );

  return useMemo(
    () => ({
      show,
      title,
      outOfDate,
      player,
      songCount,
      ...selected,
      pick: seesEverybody
        ? ({ label }) =>
            setPicked({
              label,
              exportId: show.songs[player.state.get().songIndex].exportId,
            })
        : undefined,
      perspective:
        (defaultPerspective === 'director') !== flipped
          ? 'director'
          : 'performer',
      flip: () => setFlippedFrom(flipped ? null : defaultPerspective),
    }),
    [
      show,
      title,
      outOfDate,
      player,
      songCount,
      seesEverybody,
      selected,
      defaultPerspective,
      flipped,
    ],
  );
}
