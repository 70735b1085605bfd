import { ActionButton } from '@/components/ActionButton';
import { ScreenShell } from '@/components/ScreenShell';
import { StatusMessage } from '@/components/StatusMessage';
import type { useOpenShow } from '@/hooks/useOpenShow';
import { useOnline } from '@/store/AppContext';
import { useWorkspace } from '@/store/WorkspaceContext';

type Props = Omit<ReturnType<typeof useOpenShow>, 'opened'>;

function Status({ file, revision, progress, problem }: Props) {
  const online = useOnline();
  const { syncSoon } = useWorkspace();
  if (!file) {
    return (
      <StatusMessage glyph="delete" message="This show has been deleted." />
    );
  }
  if (progress !== undefined) {
    return <StatusMessage message="Downloading the drill…" />;
  }
  if (revision !== undefined && !problem) {
    return <StatusMessage message="Opening…" />;
  }
  return (
    <StatusMessage
      glyph="download"
      message="This show isn't on your phone yet."
      detail={
        online
          ? problem
          : "You're offline. It downloads as soon as you connect."
      }
    >
      <ActionButton label="Try again" look="soft" onPress={syncSoon} />
    </StatusMessage>
  );
}

/** Stands in for Show Home until the show is on the phone and open. */
export const UnopenedShow = (props: Props) => (
  <ScreenShell title={props.file?.title ?? 'Show'}>
    <Status {...props} />
  </ScreenShell>
);
