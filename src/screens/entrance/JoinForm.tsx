import { ActionButton } from '@/components/ActionButton';
import { FormInput } from '@/components/LabeledInput';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useWorkspace } from '@/store/WorkspaceContext';
import { joinSchema } from '@core/contract/ensembles';

import { CODE_INPUT } from './inputs';

export function JoinForm() {
  const { api, andSync } = useWorkspace();
  const form = useSubmitForm(joinSchema, { inviteCode: '' }, join =>
    andSync(api.joinEnsemble(join)),
  );
  return (
    <Stack>
      <FormInput
        {...CODE_INPUT}
        control={form.control}
        name="inviteCode"
        label="Invite code"
        hint="Six letters and digits, from your director."
        onSubmitEditing={form.submit}
      />
      <Notice text={form.problem} />
      <ActionButton
        label="Join ensemble"
        busy={form.busy}
        onPress={form.submit}
      />
    </Stack>
  );
}
