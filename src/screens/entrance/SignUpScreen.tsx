import { ActionButton } from '@/components/ActionButton';
import { FormInput } from '@/components/LabeledInput';
import { Notice } from '@/components/Notice';
import { ScreenShell } from '@/components/ScreenShell';
import { Stack } from '@/components/Stack';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useApp } from '@/store/AppContext';
import { signUpSchema } from '@core/contract/accounts';

import { EMAIL_INPUT, NEW_PASSWORD_INPUT } from './inputs';

export function SignUpScreen() {
  const { account } = useApp();
  const form = useSubmitForm(
    signUpSchema,
    { name: '', email: '', password: '' },
    account.signUp,
  );
  return (
    <ScreenShell
      title="Create an account"
      subtitle="Next you will join or start an ensemble"
    >
      <Stack>
        <FormInput
          control={form.control}
          name="name"
          label="Name"
          hint="Optional. It tells your director who you are."
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <FormInput
          {...EMAIL_INPUT}
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormInput
          {...NEW_PASSWORD_INPUT}
          label="Password"
          control={form.control}
          name="password"
          onSubmitEditing={form.submit}
        />
        <Notice text={form.problem} />
        <ActionButton label="Sign up" busy={form.busy} onPress={form.submit} />
      </Stack>
    </ScreenShell>
  );
}
