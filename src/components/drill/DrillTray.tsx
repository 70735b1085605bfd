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
  const [loopStart, setLoopStart] = useState<number | null>(null);
  const song = show.songs[songIndex];
  const close = () => onChange(null);

  function pickLoopEnd(setIndex: number) {
    if (loopStart === null) {
      setLoopStart(setIndex);
    } else {
      player.setLoop({ firstSet: loopStart, lastSet: setIndex });
      close();
    }
  }

  return (
    <Tray
      title={
        loopStart === null
          ? TITLES[name]
          : `From set ${song.sets[loopStart]?.number} through which?`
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
            setIndex >= (loopStart ?? 0) &&
            song.sets[setIndex].counts > 0
          }
          onPick={(_, setIndex) => pickLoopEnd(setIndex)}
        />
      )}
    </Tray>
  );
}
