import { ActionButton, RoundButton } from '@/components/ActionButton';
import { ConfirmTray } from '@/components/ConfirmTray';
import { Group } from '@/components/Group';
import { LabeledInput } from '@/components/LabeledInput';
import { Notice } from '@/components/Notice';
import { ScreenShell } from '@/components/ScreenShell';
import { Row, Stack } from '@/components/Stack';
import { useNoteEditor } from '@/hooks/useNoteEditor';
import type { ShowScreenProps } from '@/types/navigation';
import { LIMITS } from '@core/contract/limits';

import { Diagram } from './Diagram';
import { DiagramEditor } from './DiagramEditor';
import { PhotoStrip } from './PhotoStrip';

export function NoteEditorScreen({ route }: ShowScreenProps<'NoteEditor'>) {
  const { noteId } = route.params;
  const editor = useNoteEditor(noteId);
  const { photos, strokes, step, goTo } = editor;
  const backToWriting = () => goTo('writing');
  if (step === 'drawing') {
    return (
      <DiagramEditor
        strokes={strokes}
        onChange={editor.setStrokes}
        onDone={backToWriting}
      />
    );
  }

  return (
    <ScreenShell
      title={noteId ? 'Edit note' : 'New note'}
      subtitle={`Set ${editor.set.number}`}
      actions={
        noteId !== undefined && (
          <RoundButton
            label="Delete note"
            glyph="delete"
            onPress={() => goTo('deleting')}
          />
        )
      }
      footer={
        <Stack gap="sm">
          <Notice text={editor.problem} />
          <ActionButton
            label="Save note"
            disabled={editor.empty}
            busy={editor.saving.busy}
            onPress={() => editor.saving.run()}
          />
        </Stack>
      }
    >
      <LabeledInput
        label="Note"
        placeholder="Guide to the left, horn up on 7"
        multiline
        maxLength={LIMITS.noteCharacters}
        hint={
          editor.text.length >= LIMITS.noteCharacters
            ? `A note holds up to ${LIMITS.noteCharacters} characters.`
            : undefined
        }
        value={editor.text}
        onChangeText={editor.setText}
      />
      <Group label={`Photos, ${photos.length} of ${LIMITS.photosPerNote}`}>
        <PhotoStrip photos={photos} onRemove={editor.removePhoto} />
        <Row wrap>
          <ActionButton
            grow
            label="Camera"
            glyph="camera"
            look="soft"
            disabled={!editor.canAddPhotos}
            onPress={() => editor.addPhotos('camera')}
          />
          <ActionButton
            grow
            label="Library"
            glyph="picture"
            look="soft"
            disabled={!editor.canAddPhotos}
            onPress={() => editor.addPhotos('library')}
          />
        </Row>
        {editor.refused && (
          <>
            <Notice
              tone="warning"
              text={`Stepoff isn't allowed to use your ${editor.refused === 'camera' ? 'camera' : 'photos'}. Your text and diagram are kept.`}
            />
            <ActionButton
              label="Open settings"
              role="link"
              look="plain"
              onPress={editor.openSettings}
            />
          </>
        )}
      </Group>
      <Group label="Diagram">
        {strokes.length > 0 && <Diagram strokes={strokes} />}
        <Row wrap>
          <ActionButton
            grow
            label={strokes.length > 0 ? 'Edit diagram' : 'Draw on the field'}
            glyph="draw"
            look="soft"
            onPress={() => goTo('drawing')}
          />
          {strokes.length > 0 && (
            <RoundButton
              label="Remove diagram"
              glyph="delete"
              onPress={() => editor.setStrokes([])}
            />
          )}
        </Row>
      </Group>

      {step === 'discarding' && (
        <ConfirmTray
          title="Leave without saving?"
          message="Your changes to this note will be lost."
          confirmLabel="Discard changes"
          onConfirm={() => goTo('done')}
          onClose={backToWriting}
        />
      )}
      {step === 'deleting' && (
        <ConfirmTray
          title="Delete this note?"
          message="Its photos and diagram go with it."
          confirmLabel="Delete for good"
          onConfirm={editor.remove}
          onClose={backToWriting}
        />
      )}
    </ScreenShell>
  );
}
