import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Glyph } from '@/components/Glyph';
import { usePanelStyles } from '@/components/Panel';
import { Row, Stack } from '@/components/Stack';
import { StatusMessage } from '@/components/StatusMessage';
import { Tappable } from '@/components/Tappable';
import { Tray } from '@/components/Tray';
import { useObserved } from '@/hooks/useObserved';
import type { DraftPhoto } from '@/services/notes/notebook';
import { useWorkspace } from '@/store/WorkspaceContext';
import { space } from '@/theme/theme';

const styles = StyleSheet.create({
  thumbnail: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
  },
  viewer: { padding: space.lg, paddingTop: space.sm },
  whole: { flex: 1 },
});

/** A note's photos. Each opens large, where it can be removed if the note is being edited. */
export function PhotoStrip({
  photos,
  onRemove,
}: {
  photos: DraftPhoto[];
  onRemove?: (index: number) => void;
}) {
  const { panel } = usePanelStyles();
  const held = useObserved(useWorkspace().notes.photoUris);
  const [open, setOpen] = useState<number | null>(null);
  const uris = photos.map(photo =>
    'uri' in photo ? photo.uri : held[photo.path],
  );
  if (photos.length === 0) {
    return null;
  }
  return (
    <Row wrap>
      {uris.map((uri, index) => (
        <Tappable
          key={index}
          aria-label={`Photo ${index + 1}`}
          onPress={() => setOpen(index)}
          style={[panel, styles.thumbnail]}
        >
          {uri ? (
            <Image
              source={uri}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Glyph name="download" tone="muted" />
          )}
        </Tappable>
      ))}
      {open !== null && (
        <Tray
          title={`Photo ${open + 1}`}
          scrolls={false}
          onClose={() => setOpen(null)}
        >
          <Stack fill style={styles.viewer}>
            {uris[open] ? (
              <Image
                source={uris[open]}
                contentFit="contain"
                accessibilityLabel={`Photo ${open + 1}`}
                style={styles.whole}
              />
            ) : (
              <StatusMessage
                glyph="download"
                message="This photo downloads at the next sync."
              />
            )}
            {onRemove && (
              <ActionButton
                label="Remove photo"
                look="danger"
                onPress={() => {
                  setOpen(null);
                  onRemove(open);
                }}
              />
            )}
          </Stack>
        </Tray>
      )}
    </Row>
  );
}
