import { useState } from 'react';

import { RoundButton } from '@/components/ActionButton';
import { ConfirmTray } from '@/components/ConfirmTray';
import { Group } from '@/components/Group';
import { Menu, MenuRow } from '@/components/Menu';
import { PromptTray } from '@/components/PromptTray';
import { ScreenShell } from '@/components/ScreenShell';
import { Awaiting, StatusMessage } from '@/components/StatusMessage';
import { UploadPanel } from '@/components/UploadPanel';
import { useRewrite } from '@/hooks/useRewrite';
import { useShowEditor } from '@/hooks/useShowEditor';
import type { AppScreenProps } from '@/types/navigation';
import { joined } from '@/utils/joined';
import { setSpanText } from '@/utils/setSpan';
import { titleSchema } from '@core/contract/showEditing';
import { listOf, quantity } from '@core/words';

import { RewriteTray } from './RewriteTray';
import { SongFiles } from './SongFiles';
import { SongTiming } from './SongTiming';

export function SongEditorScreen({
  route,
  navigation,
}: AppScreenProps<'SongEditor'>) {
  const { showId, songId } = route.params;
  const editor = useShowEditor(showId);
  const rewrite = useRewrite(showId, songId, editor);
  const [tray, setTray] = useState<'rename' | 'remove' | null>(null);
  const close = () => setTray(null);
  const { summary, uploader } = editor;
  const song = summary?.songs.find(each => each.id === songId);
  if (!summary || !song) {
    return (
      <ScreenShell title="Song">
        {summary ? (
          <StatusMessage
            glyph="music"
            message="This song is no longer in the show."
          />
        ) : (
          <Awaiting problem={editor.problem} retry={editor.reload} />
        )}
      </ScreenShell>
    );
  }
  const otherParts = summary.songs.flatMap(each =>
    each !== song && each.exportId === song.exportId ? `"${each.title}"` : [],
  );

  return (
    <ScreenShell
      title={song.title}
      subtitle={joined(
        setSpanText(song.sets),
        quantity(song.performerCount, 'performer'),
      )}
      actions={
        <RoundButton
          label="Rename song"
          glyph="edit"
          onPress={() => setTray('rename')}
        />
      }
      footer={
        (uploader.sending ?? uploader.problem) && (
          <UploadPanel uploader={uploader} />
        )
      }
    >
      <Group
        label="Drill"
        hint={
          otherParts.length > 0
            ? `${listOf(otherParts)} shares this file, its music and its timing.`
            : undefined
        }
      >
        <Menu>
          <MenuRow
            glyph="renew"
            title="Replace with a rewrite"
            detail={song.drillName}
            disabled={uploader.busy}
            onPress={rewrite.pick}
          />
        </Menu>
      </Group>
      <SongFiles song={song} editor={editor} />
      <SongTiming
        song={song}
        onChange={change => editor.changeSong(songId, change)}
      />
      {summary.songs.length > 1 && (
        <Menu>
          <MenuRow
            glyph="delete"
            title="Remove from show"
            danger
            onPress={() => setTray('remove')}
          />
        </Menu>
      )}

      {rewrite.preview && (
        <RewriteTray
          preview={rewrite.preview}
          onApply={rewrite.apply}
          onDiscard={rewrite.discard}
        />
      )}
      {tray === 'rename' && (
        <PromptTray
          title="Rename song"
          input={{ label: 'Title' }}
          initial={song.title}
          schema={titleSchema}
          onSave={title => editor.changeSong(songId, { title })}
          onClose={close}
        />
      )}
      {tray === 'remove' && (
        <ConfirmTray
          title={`Remove ${song.title}?`}
          message="Its drill and everybody's notes on it are deleted for good. A rewrite would keep the notes."
          confirmLabel="Remove song"
          onConfirm={() =>
            editor.removeSong(songId).then(() => navigation.goBack())
          }
          onClose={close}
        />
      )}
    </ScreenShell>
  );
}
