import { ActionButton } from '@/components/ActionButton';
import { CastList } from '@/components/CastList';
import { Awaiting } from '@/components/StatusMessage';
import { Tray } from '@/components/Tray';
import { useFetched } from '@/hooks/useFetched';
import { useWorkspace } from '@/store/WorkspaceContext';
import { findByLabel } from '@core/drill/labels';

type Props = {
  label: string | null;
  onLink: (label: string | null) => void;
  onClose: () => void;
};

/** Picks a label from the drill's cast, or takes one that no drill has yet. */
export function LinkTray({ label, onLink, onClose }: Props) {
  const { data: cast, problem, reload } = useFetched(useWorkspace().api.cast);

  function renderExtra(typed: string) {
    const text = typed.trim();
    if (!text) {
      return (
        label !== null && (
          <ActionButton
            label={`Unlink ${label}`}
            look="plain"
            onPress={() => onLink(null)}
          />
        )
      );
    }
    return (
      !findByLabel(cast ?? [], text) && (
        <ActionButton
          label={`Link to "${text}"`}
          look="soft"
          onPress={() => onLink(text)}
        />
      )
    );
  }

  return (
    <Tray title="Link a spot" scrolls={false} onClose={onClose}>
      {cast ? (
        <CastList
          cast={cast}
          chosenLabel={label}
          onPick={entry => onLink(entry.label)}
          renderExtra={renderExtra}
        />
      ) : (
        <Awaiting problem={problem} retry={reload} />
      )}
    </Tray>
  );
}
