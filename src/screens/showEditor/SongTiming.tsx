import { useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { Group } from '@/components/Group';
import { Menu, MenuRow } from '@/components/Menu';
import { PromptTray } from '@/components/PromptTray';
import { showFailure } from '@/utils/banner';
import { joined } from '@/utils/joined';
import { typedNumber } from '@/utils/typedNumber';
import {
  audioStartSchema,
  tempoSchema,
  type SongChange,
  type SongSummary,
} from '@core/contract/showEditing';
import { quantity } from '@core/words';

type Props = {
  song: SongSummary;
  onChange: (change: SongChange) => Promise<unknown>;
};

const typedStart = typedNumber
  .transform(seconds => Math.round(seconds * 1000))
  .pipe(audioStartSchema);
const typedTempo = typedNumber.pipe(tempoSchema);

/** Where the music starts and each set's tempo, which staff can set unless a sync file does. */
export function SongTiming({ song, onChange }: Props) {
  const [editing, setEditing] = useState<
    'start' | SongSummary['sets'][number] | null
  >(null);
  const close = () => setEditing(null);
  const editable = song.syncName === null;

  return (
    <Group label={editable ? 'Timing' : `Timing, from ${song.syncName}`}>
      <Menu>
        {editable && (
          <MenuRow
            glyph="play"
            title="Count 1 in the music"
            detail={`At ${quantity(song.audioStartMs / 1000, 'second')}`}
            onPress={() => setEditing('start')}
          />
        )}
        {song.sets
          .filter(set => set.counts > 0)
          .map(set => (
            <MenuRow
              key={set.id}
              glyph="tempo"
              title={`Set ${set.number}`}
              detail={joined(
                `${quantity(set.counts, 'count')} at ${set.tempoBpm} bpm`,
                set.staffTempoBpm !== null && 'set here',
              )}
              onPress={editable ? () => setEditing(set) : undefined}
            />
          ))}
      </Menu>

      {editing === 'start' && (
        <PromptTray
          title="Count 1 in the music"
          input={{
            label: 'Seconds from the start of the recording',
            hint: 'Use a minus if the drill starts before the music.',
            keyboardType: 'numbers-and-punctuation',
          }}
          initial={`${song.audioStartMs / 1000}`}
          schema={typedStart}
          onSave={audioStartMs => onChange({ audioStartMs })}
          onClose={close}
        />
      )}
      {editing && editing !== 'start' && (
        <PromptTray
          title={`Tempo from set ${editing.number} on`}
          input={{
            label: 'Beats per minute',
            hint: 'It holds until the next tempo that you set.',
            inputMode: 'decimal',
          }}
          initial={`${editing.tempoBpm}`}
          schema={typedTempo}
          onSave={bpm => onChange({ tempo: { setId: editing.id, bpm } })}
          onClose={close}
        >
          {editing.staffTempoBpm !== null && (
            <ActionButton
              label="Take this tempo back"
              look="plain"
              onPress={() => {
                close();
                onChange({ tempo: { setId: editing.id, bpm: null } }).catch(
                  showFailure,
                );
              }}
            />
          )}
        </PromptTray>
      )}
    </Group>
  );
}
