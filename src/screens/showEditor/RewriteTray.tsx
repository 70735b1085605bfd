import { ActionButton } from '@/components/ActionButton';
import { Menu, MenuRow } from '@/components/Menu';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Tray } from '@/components/Tray';
import { useTask } from '@/hooks/useTask';
import type { RewritePreview } from '@core/contract/showEditing';
import { listOf } from '@core/words';

type Props = {
  preview: RewritePreview;
  onApply: (preview: RewritePreview) => Promise<void>;
  onDiscard: (preview: RewritePreview) => void;
};

export function RewriteTray({ preview, onApply, onDiscard }: Props) {
  const applying = useTask(onApply);
  const discard = () => onDiscard(preview);
  return (
    <Tray
      title="What this rewrite changes"
      subtitle="Nothing has changed yet"
      onClose={discard}
    >
      {preview.labelsAdded.length * 2 > preview.performerCount && (
        <Notice
          tone="warning"
          text="Most of the cast is different. Check that this is the right file for this song."
        />
      )}
      <Menu>
        <MenuRow
          glyph="counts"
          title="Performers who move differently"
          detail={`${preview.performersChanged} of ${preview.performerCount}`}
        />
        <MenuRow
          glyph="add"
          title="Sets added"
          detail={listOf(preview.setsAdded) || 'None'}
        />
        <MenuRow
          glyph="minus"
          title="Sets gone"
          detail={listOf(preview.setsRemoved) || 'None'}
        />
        {preview.labelsAdded.length > 0 && (
          <MenuRow
            glyph="add"
            title="Labels added"
            detail={listOf(preview.labelsAdded)}
          />
        )}
        {preview.labelsRemoved.length > 0 && (
          <MenuRow
            glyph="minus"
            title="Labels gone"
            detail={listOf(preview.labelsRemoved)}
          />
        )}
      </Menu>
      {preview.brokenLinks.map(({ label, member }, index) => (
        <Notice
          key={index}
          tone="warning"
          text={`${member} is linked to ${label}, which this drill no longer has. A director must link them again.`}
        />
      ))}
      {preview.notices.map(notice => (
        <Notice key={notice} tone="accent" text={notice} />
      ))}
      <Text kind="small" tone="muted">
        Notes follow their sets. A note whose set is gone moves to the nearest
        one.
      </Text>
      <Notice text={applying.problem} />
      <ActionButton
        label="Replace the drill"
        busy={applying.busy}
        onPress={() => applying.run(preview)}
      />
      <ActionButton
        label="Keep the old drill"
        look="plain"
        disabled={applying.busy}
        onPress={discard}
      />
    </Tray>
  );
}
