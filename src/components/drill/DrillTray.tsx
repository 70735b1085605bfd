import { useState } from 'react';

import { usePlayback } from '@/hooks/usePlayback';
import { useShow } from '@/store/ShowContext';
import { dotOfSet } from '@core/drill/places';

import { CastList } from '../CastList';
import { Tray } from '../Tray';

import { MoreMenu, type FieldActions } from './MoreMenu';
import { SetList } from './SetList';

export type TrayName = 'more' | 'performers' | 'sets' | 'loop';

type Props = {
  name: TrayName;
  onChange: (name: TrayName | null) => void;
  fieldActions?: FieldActions;
};

const TITLES: Record<TrayName, string> = {
  more: 'More',
  performers: 'Pick a performer',
  sets: 'Go to a set',
  loop: 'Loop from which set?',
};

/** The trays of a show. They share one sheet, since a phone cannot open one while another closes. */
export function DrillTray({ name, onChange, fieldActions }: Props) {
  const { show, player, performers, pick } = useShow();
  const songIndex = usePlayback(playback => playback.songIndex);
  const [firstId, setFirstId] = useState<string>();
  const song = show.songs[songIndex];
  const firstSet = song.sets.findIndex(set => set.id === firstId);
  const close = () => onChange(null);

  function pickLoopEnd(setIndex: number) {
    if (firstSet < 0) {
      setFirstId(song.sets[setIndex].id);
    } else {
      player.setLoop({ firstSet, lastSet: setIndex });
      close();
    }
  }

  return (
    <Tray
      title={
        firstSet < 0
          ? TITLES[name]
          : `From set ${song.sets[firstSet].number} through which?`
      }
      scrolls={name === 'more'}
      onClose={close}
    >
      {name === 'more' && (
        <MoreMenu openTray={onChange} fieldActions={fieldActions} />
      )}
      {name === 'performers' && (
        <CastList
          cast={song.performers}
          chosenLabel={performers[songIndex]?.label}
          onPick={performer => {
            pick?.(performer);
            close();
          }}
        />
      )}
      {name === 'sets' && (
        <SetList
          offers={() => true}
          onPick={(toSong, toSet) => {
            player.seek(dotOfSet(show.songs, toSong, toSet));
            close();
          }}
        />
      )}
      {name === 'loop' && (
        <SetList
          offers={(inSong, setIndex) =>
            inSong === songIndex &&
            setIndex >= firstSet &&
            song.sets[setIndex].counts > 0
          }
          onPick={(_, setIndex) => pickLoopEnd(setIndex)}
        />
      )}
    </Tray>
  );
}
