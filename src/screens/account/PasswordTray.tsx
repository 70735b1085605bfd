import { ActionButton } from '@/components/ActionButton';
import { FormInput } from '@/components/LabeledInput';
import { Notice } from '@/components/Notice';
import { Tray } from '@/components/Tray';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useWorkspace } from '@/store/WorkspaceContext';
import { showBanner } from '@/utils/banner';
import { passwordChangeSchema } from '@core/contract/accounts';

import { NEW_PASSWORD_INPUT, PASSWORD_INPUT } from '../entrance/inputs';

export function PasswordTray({ onClose }: { onClose: () => void }) {
  const { api } = useWorkspace();
  const form = useSubmitForm(
    passwordChangeSchema,
    { currentPassword: '', newPassword: '' },
    async change => {
      await api.changePassword(change);
      onClose();
      showBanner('Password changed');
    },
  );
  return (
    <Tray
      title="Change password"
      subtitle="Your other phones will be signed out"
      onClose={onClose}
    >
      <FormInput
        {...PASSWORD_INPUT}
        label="Current password"
        control={form.control}
        name="currentPassword"
      />
      <FormInput
        {...NEW_PASSWORD_INPUT}
        control={form.control}
        name="newPassword"
        onSubmitEditing={form.submit}
      />
      <Notice text={form.problem} />
      <ActionButton label="Save" busy={form.busy} onPress={form.submit} />
    </Tray>
  );
}
