import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { ActionButton, RoundButton } from '@/components/ActionButton';
import { ConfirmTray } from '@/components/ConfirmTray';
import { ScreenShell } from '@/components/ScreenShell';
import { Row, Stack } from '@/components/Stack';
import { StatusMessage } from '@/components/StatusMessage';
import { SyncNotice } from '@/components/SyncNotice';
import { UploadPanel } from '@/components/UploadPanel';
import { useLibrary } from '@/hooks/useLibrary';
import { useGo } from '@/navigation/useGo';
import { useCan, useStanding } from '@/store/WorkspaceContext';
import type { DrillFile } from '@core/contract/drillFiles';

import { ShowCard } from './ShowCard';

const WHAT_TO_ADD =
  "Add the designer's .3da export with its music, sync files and pictures, loose or in a zip.";

export function LibraryScreen() {
  const go = useGo();
  const { ensemble } = useStanding();
  const manages = useCan('manageDrill');
  const directs = useCan('manageMembers');
  const library = useLibrary();
  const [doomed, setDoomed] = useState<DrillFile | null>(null);

  return (
    <ScreenShell
      root
      title="Drill Library"
      subtitle={ensemble?.name}
      pinned={<SyncNotice />}
      refreshControl={
        <RefreshControl
          refreshing={library.refreshing}
          onRefresh={library.refresh}
        />
      }
      actions={
        <>
          <RoundButton
            label="Refresh"
            glyph="renew"
            disabled={library.refreshing}
            onPress={library.refresh}
          />
          <RoundButton
            label="Settings"
            glyph="settings"
            onPress={() => go.navigate('Settings')}
          />
        </>
      }
      footer={
        manages && (
          <Stack>
            <UploadPanel uploader={library.uploader} />
            <Row wrap>
              {directs && (
                <ActionButton
                  grow
                  label="Members"
                  glyph="members"
                  look="plain"
                  onPress={() => go.navigate('Members')}
                />
              )}
              <ActionButton
                grow
                label="Add file"
                glyph="add"
                disabled={library.uploader.busy}
                onPress={() => library.addFile()}
              />
            </Row>
          </Stack>
        )
      }
    >
      {library.shows.length === 0 ? (
        <StatusMessage
          glyph="field"
          message="No drill yet. Ask your director to add the show."
          detail={manages ? WHAT_TO_ADD : undefined}
        />
      ) : (
        <Stack>
          {library.shows.map(({ file, holding }) => (
            <ShowCard
              key={file.id}
              file={file}
              holding={holding}
              onOpen={() => go.navigate('Show', { showId: file.id })}
              onRetry={() => library.addFile(file.id)}
              onDelete={manages ? () => setDoomed(file) : undefined}
            />
          ))}
        </Stack>
      )}
      {doomed && (
        <ConfirmTray
          title={`Delete ${doomed.title}?`}
          message="Its drill, its music and everybody's notes on it are deleted for good. For a rewrite, replace the song instead: that keeps the notes."
          confirmLabel="Delete show"
          onConfirm={() => library.deleteShow(doomed.id)}
          onClose={() => setDoomed(null)}
        />
      )}
    </ScreenShell>
  );
}
