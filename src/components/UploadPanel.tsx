import type { Uploader } from '@/hooks/useUploader';

import { ActionButton } from './ActionButton';
import { Notice } from './Notice';
import { Panel } from './Panel';
import { ProgressBar } from './ProgressBar';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** An upload's progress while it runs, or why it failed. */
export function UploadPanel({
  uploader: { sending, problem, cancel },
}: {
  uploader: Uploader;
}) {
  if (!sending) {
    return <Notice text={problem} />;
  }
  const sent = sending.share >= 1;
  return (
    <Panel gap="sm">
      <Row>
        <Stack gap="none" fill>
          <Text kind="strong" numberOfLines={1}>
            {sending.name}
          </Text>
          <Text kind="small" tone="muted">
            {sent
              ? 'Reading the files…'
              : `Uploading, ${Math.floor(sending.share * 100)}%`}
          </Text>
        </Stack>
        {!sent && (
          <ActionButton
            label="Cancel"
            aria-label="Cancel upload"
            look="plain"
            onPress={cancel}
          />
        )}
      </Row>
      <ProgressBar label="Upload" share={sending.share} />
    </Panel>
  );
}
