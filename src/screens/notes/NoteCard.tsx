import { format } from 'date-fns/format';

import { RoundButton } from '@/components/ActionButton';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useGo } from '@/navigation/useGo';
import type { NoteEntry } from '@/services/notes/notebook';

import { Diagram } from './Diagram';
import { PhotoStrip } from './PhotoStrip';

export function NoteCard({
  entry: { note, unsent, problem },
}: {
  entry: NoteEntry;
}) {
  const go = useGo();
  return (
    <Panel gap="sm" testID="note">
      {note.movedFromSet !== null && (
        <Notice
          tone="warning"
          glyph="info"
          text={`Moved here from the old set ${note.movedFromSet}, which a rewrite removed.`}
        />
      )}
      {note.text ? <Text selectable>{note.text}</Text> : null}
      <PhotoStrip photos={note.photos.map(path => ({ path }))} />
      {note.diagram && <Diagram strokes={note.diagram.strokes} />}
      <Notice
        text={
          problem &&
          `This note is safe on your phone, but could not be sent. ${problem}`
        }
      />
      <Row>
        <Row wrap fill>
          <Text kind="small" tone="muted">
            {format(note.updatedAt, 'MMM d, p')}
          </Text>
          {unsent ? (
            <Tag tone="ink" glyph="upload" label="Waiting to sync" />
          ) : (
            <Tag glyph="check" label="Synced" />
          )}
        </Row>
        <RoundButton
          label="Edit note"
          glyph="edit"
          onPress={() => go.navigate('NoteEditor', { noteId: note.id })}
        />
      </Row>
    </Panel>
  );
}
