import { ActionButton } from '@/components/ActionButton';
import { FormInput } from '@/components/LabeledInput';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Tray } from '@/components/Tray';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useWorkspace } from '@/store/WorkspaceContext';
import { accountDeletionSchema } from '@core/contract/accounts';

import { PASSWORD_INPUT } from '../entrance/inputs';

export function DeleteAccountTray({ onClose }: { onClose: () => void }) {
  const { api, signOut } = useWorkspace();
  const form = useSubmitForm(accountDeletionSchema, { password: '' }, given =>
    api.deleteAccount(given).then(signOut),
  );
  return (
    <Tray title="Delete your account?" onClose={onClose}>
      <Text>
        Your notes, photos and views are deleted for good. If you are alone in
        your ensemble, it and its drill are too.
      </Text>
      <FormInput {...PASSWORD_INPUT} control={form.control} name="password" />
      <Notice text={form.problem} />
      <ActionButton
        label="Delete my account"
        look="danger"
        busy={form.busy}
        onPress={form.submit}
      />
    </Tray>
  );
}
