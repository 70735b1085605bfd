import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton, RoundButton } from '@/components/ActionButton';
import { Group } from '@/components/Group';
import { Menu, MenuRow } from '@/components/Menu';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { PromptTray } from '@/components/PromptTray';
import { ScreenShell } from '@/components/ScreenShell';
import { Row, Stack } from '@/components/Stack';
import { Awaiting } from '@/components/StatusMessage';
import { Text } from '@/components/Text';
import { UploadPanel } from '@/components/UploadPanel';
import { useShowEditor } from '@/hooks/useShowEditor';
import type { AppScreenProps } from '@/types/navigation';
import { joined } from '@/utils/joined';
import { setSpanText } from '@/utils/setSpan';
import { titleSchema } from '@core/contract/showEditing';
import { sum } from '@core/lists';

const styles = StyleSheet.create({ total: { flexGrow: 1 } });

const Total = ({ label, amount }: { label: string; amount: number }) => (
  <Panel gap="none" accessible style={styles.total}>
    <Text kind="caps" tone="muted">
      {label}
    </Text>
    <Text kind="figure">{amount}</Text>
  </Panel>
);

export function ShowSummaryScreen({
  route,
  navigation,
}: AppScreenProps<'ShowSummary'>) {
  const { showId } = route.params;
  const editor = useShowEditor(showId);
  const [renaming, setRenaming] = useState(false);
  const { summary, uploader } = editor;
  if (!summary) {
    return (
      <ScreenShell title="Show summary">
        <Awaiting problem={editor.problem} retry={editor.reload} />
      </ScreenShell>
    );
  }

  return (
    <ScreenShell
      title={summary.title}
      subtitle="Show summary"
      actions={
        <RoundButton
          label="Rename show"
          glyph="edit"
          onPress={() => setRenaming(true)}
        />
      }
      footer={
        <Stack>
          <UploadPanel uploader={uploader} />
          <ActionButton
            label="Open show"
            onPress={() => navigation.popTo('Show', { showId })}
          />
        </Stack>
      }
    >
      <Row wrap>
        <Total label="Songs" amount={summary.songs.length} />
        <Total
          label="Sets"
          amount={sum(summary.songs.map(song => song.sets.length))}
        />
        <Total label="Performers" amount={summary.performerCount} />
      </Row>
      <Group
        label="Songs, in order"
        hint="Open a song to attach its music, set its tempo or replace it with a rewrite."
      >
        {summary.songs.map((song, index) => (
          <Row key={song.id}>
            <Stack fill>
              <Menu>
                <MenuRow
                  title={song.title}
                  detail={joined(
                    setSpanText(song.sets),
                    song.measures,
                    song.audioName ? 'with music' : 'no music',
                  )}
                  onPress={() =>
                    navigation.navigate('SongEditor', {
                      showId,
                      songId: song.id,
                    })
                  }
                />
              </Menu>
            </Stack>
            {summary.songs.length > 1 && (
              <RoundButton
                label={`Move ${song.title} up`}
                glyph="up"
                disabled={index === 0}
                onPress={() => editor.moveSongUp(index)}
              />
            )}
          </Row>
        ))}
        <ActionButton
          label="Add a song or other files"
          glyph="addFile"
          look="soft"
          disabled={uploader.busy}
          onPress={() => editor.addFiles({})}
        />
      </Group>
      {summary.notices.length > 0 && (
        <Group label="Worth a look">
          {summary.notices.map((notice, index) => (
            <Notice key={index} tone="warning" glyph="info" text={notice} />
          ))}
        </Group>
      )}

      {renaming && (
        <PromptTray
          title="Rename show"
          input={{ label: 'Title' }}
          initial={summary.title}
          schema={titleSchema}
          onSave={editor.rename}
          onClose={() => setRenaming(false)}
        />
      )}
    </ScreenShell>
  );
}
