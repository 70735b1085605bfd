import { ActionButton, RoundButton } from '@/components/ActionButton';
import { Group } from '@/components/Group';
import { Menu, MenuRow } from '@/components/Menu';
import { Panel } from '@/components/Panel';
import { ScreenShell } from '@/components/ScreenShell';
import { Row } from '@/components/Stack';
import { Text, TextScale } from '@/components/Text';
import { useNotes } from '@/hooks/useNotes';
import { useStepping } from '@/hooks/usePlayback';
import { useSettings } from '@/hooks/useSettings';
import { useGo } from '@/navigation/useGo';
import { quantity } from '@core/words';

import { NoteCard } from './NoteCard';

export function NotesScreen() {
  const go = useGo();
  const { song, set, here, elsewhere, stranded } = useNotes();
  const { hasBefore, hasAfter, step } = useStepping('set');
  const { view } = useSettings();
  return (
    <ScreenShell
      title={`Notes on set ${set.number}`}
      subtitle={song.title}
      footer={
        <Row>
          <RoundButton
            label="Previous set"
            glyph="back"
            disabled={!hasBefore}
            onPress={() => step(-1)}
          />
          <ActionButton
            grow
            label="Add a note"
            glyph="add"
            onPress={() => go.navigate('NoteEditor', {})}
          />
          <RoundButton
            label="Next set"
            glyph="forward"
            disabled={!hasAfter}
            onPress={() => step(1)}
          />
        </Row>
      }
    >
      <TextScale value={view.fontScale}>
        <Group label="Production notes">
          {set.productionNotes.map(note => (
            <Panel key={note}>
              <Text selectable>{note}</Text>
            </Panel>
          ))}
          {set.productionNotes.length === 0 && (
            <Text tone="muted">The designer left none on this set.</Text>
          )}
        </Group>
        <Group label="My notes">
          {here.map(entry => (
            <NoteCard key={entry.note.id} entry={entry} />
          ))}
          {here.length === 0 && (
            <Text tone="muted">
              Add words, photos or a diagram. Only you see them.
            </Text>
          )}
        </Group>
        {stranded.length > 0 && (
          <Group
            label="On rewritten sets"
            hint="These move to their place in the new drill at the next sync."
          >
            {stranded.map(entry => (
              <NoteCard key={entry.note.id} entry={entry} />
            ))}
          </Group>
        )}
        {elsewhere.length > 0 && (
          <Group label="On other sets">
            <Menu>
              {elsewhere.map(other => (
                <MenuRow
                  key={other.set.id}
                  title={`Set ${other.set.number}`}
                  detail={`${quantity(other.noteCount, 'note')} · ${other.song.title}`}
                  onPress={other.open}
                />
              ))}
            </Menu>
          </Group>
        )}
      </TextScale>
    </ScreenShell>
  );
}
