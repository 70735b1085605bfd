import { useTask } from '@/hooks/useTask';

import { ActionButton } from './ActionButton';
import { Notice } from './Notice';
import { Text } from './Text';
import { Tray } from './Tray';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  /** The tray closes when it succeeds, and shows why when it fails. */
  onConfirm: () => unknown;
  onClose: () => void;
};

/** Asks before something that cannot be undone. */
export function ConfirmTray({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: Props) {
  const task = useTask(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Tray title={title} onClose={onClose}>
      <Text>{message}</Text>
      <Notice text={task.problem} />
      <ActionButton
        label={confirmLabel}
        look="danger"
        busy={task.busy}
        onPress={() => task.run()}
      />
      <ActionButton label="Cancel" look="plain" onPress={onClose} />
    </Tray>
  );
}
