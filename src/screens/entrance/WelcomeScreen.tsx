import { useController } from 'react-hook-form';

import { ActionButton, RoundButton } from '@/components/ActionButton';
import { Group } from '@/components/Group';
import { FormInput } from '@/components/LabeledInput';
import { Notice } from '@/components/Notice';
import { ScreenShell } from '@/components/ScreenShell';
import { Segmented } from '@/components/Segmented';
import { Stack } from '@/components/Stack';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useGo } from '@/navigation/useGo';
import { useWorkspace } from '@/store/WorkspaceContext';
import { newEnsembleSchema } from '@core/contract/ensembles';

import { JoinForm } from './JoinForm';

const KINDS = { field: 'Marching band', indoor: 'Indoor' };

export function WelcomeScreen() {
  const go = useGo();
  const { api, andSync } = useWorkspace();
  const form = useSubmitForm(
    newEnsembleSchema,
    { name: '', kind: 'field' },
    ensemble => andSync(api.createEnsemble(ensemble)),
  );
  const { field: kind } = useController({
    control: form.control,
    name: 'kind',
  });
  return (
    <ScreenShell
      root
      title="Your ensemble"
      subtitle="Join one, or start your own"
      actions={
        <RoundButton
          label="Account"
          glyph="account"
          onPress={() => go.navigate('Account')}
        />
      }
    >
      <Group label="Students and staff">
        <JoinForm />
      </Group>
      <Group label="Directors">
        <Stack>
          <FormInput
            control={form.control}
            name="name"
            label="Ensemble name"
            autoCapitalize="words"
          />
          <Segmented
            label="Kind of ensemble"
            options={KINDS}
            value={kind.value}
            onChange={value => kind.onChange(value)}
          />
          <Notice text={form.problem} />
          <ActionButton
            label="Create ensemble"
            look="soft"
            busy={form.busy}
            onPress={form.submit}
          />
        </Stack>
      </Group>
    </ScreenShell>
  );
}
