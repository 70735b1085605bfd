import { useState } from 'react';

import { ConfirmTray } from '@/components/ConfirmTray';
import { Group } from '@/components/Group';
import { Menu, MenuRow } from '@/components/Menu';
import type { ShowEditor } from '@/hooks/useShowEditor';
import type { SongSummary } from '@core/contract/showEditing';

/** A song's music, sync file and pictures. */
export function SongFiles({
  song,
  editor,
}: {
  song: SongSummary;
  editor: ShowEditor;
}) {
  const [detach, setDetach] = useState<'audio' | 'sync' | null>(null);
  const { busy } = editor.uploader;
  const attach = () => editor.addFiles({ songId: song.id });

  return (
    <Group label="Music and pictures">
      <Menu>
        <MenuRow
          glyph="music"
          title={song.audioName ? 'Replace music' : 'Attach music'}
          detail={song.audioName ?? 'WAV, MP3, M4A, AAC, FLAC or OGG'}
          disabled={busy}
          onPress={attach}
        />
        <MenuRow
          glyph="timer"
          title={song.syncName ? 'Replace sync file' : 'Attach sync file'}
          detail={song.syncName ?? "The designer's .snc times every count"}
          disabled={busy}
          onPress={attach}
        />
        {song.pictures.map(({ name, attached }) => (
          <MenuRow
            key={name}
            glyph="picture"
            title={attached ? 'Replace picture' : 'Attach picture'}
            detail={name}
            disabled={busy}
            onPress={() =>
              editor.addFiles({ songId: song.id, pictureName: name })
            }
          />
        ))}
        {song.audioName !== null && (
          <MenuRow
            glyph="close"
            title="Remove music"
            danger
            onPress={() => setDetach('audio')}
          />
        )}
        {song.syncName !== null && (
          <MenuRow
            glyph="close"
            title="Remove sync file"
            danger
            onPress={() => setDetach('sync')}
          />
        )}
      </Menu>
      {detach && (
        <ConfirmTray
          title={`Remove ${detach === 'audio' ? song.audioName : song.syncName}?`}
          message={
            detach === 'audio'
              ? 'The drill will play in silence.'
              : 'The counts will follow the tempos that you set.'
          }
          confirmLabel="Remove file"
          onConfirm={() => editor.changeSong(song.id, { detach })}
          onClose={() => setDetach(null)}
        />
      )}
    </Group>
  );
}
