import { ActionButton } from '@/components/ActionButton';
import { FormInput } from '@/components/LabeledInput';
import { Notice } from '@/components/Notice';
import { ScreenShell } from '@/components/ScreenShell';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useApp } from '@/store/AppContext';
import { codeLoginSchema } from '@core/contract/accounts';

import { CODE_INPUT, EMAIL_INPUT, NEW_PASSWORD_INPUT } from './inputs';

export function CodeSignInScreen() {
  const { account } = useApp();
  const form = useSubmitForm(
    codeLoginSchema,
    { email: '', code: '', password: '' },
    account.signInWithCode,
  );
  return (
    <ScreenShell title="Forgot your password?">
      <Stack>
        <Text tone="muted">
          Ask your director for a one-time sign-in code. If you are a director,
          ask whoever runs your Stepoff server.
        </Text>
        <FormInput
          {...EMAIL_INPUT}
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('code')}
        />
        <FormInput
          {...CODE_INPUT}
          label="Sign-in code"
          control={form.control}
          name="code"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormInput
          {...NEW_PASSWORD_INPUT}
          control={form.control}
          name="password"
          onSubmitEditing={form.submit}
        />
        <Notice text={form.problem} />
        <ActionButton
          label="Set password and sign in"
          busy={form.busy}
          onPress={form.submit}
        />
      </Stack>
    </ScreenShell>
  );
}
