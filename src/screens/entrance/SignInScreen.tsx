import { ActionButton } from '@/components/ActionButton';
import { FormInput } from '@/components/LabeledInput';
import { Logo } from '@/components/Logo';
import { Notice } from '@/components/Notice';
import { ScreenShell } from '@/components/ScreenShell';
import { Stack } from '@/components/Stack';
import { useObserved } from '@/hooks/useObserved';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useGo } from '@/navigation/useGo';
import { useApp } from '@/store/AppContext';
import { loginSchema } from '@core/contract/accounts';

import { FormationArt } from './FormationArt';
import { EMAIL_INPUT, PASSWORD_INPUT } from './inputs';

export function SignInScreen() {
  const go = useGo();
  const { account } = useApp();
  const state = useObserved(account.state);
  const form = useSubmitForm(
    loginSchema,
    { email: '', password: '' },
    account.signIn,
  );
  return (
    <ScreenShell
      root
      title="Stepoff"
      subtitle="Know your dot on every count"
      actions={<Logo size={48} />}
    >
      <FormationArt />
      <Stack>
        {state.status === 'signedOut' && (
          <Notice tone="warning" text={state.reason} />
        )}
        <FormInput
          {...EMAIL_INPUT}
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormInput
          {...PASSWORD_INPUT}
          control={form.control}
          name="password"
          onSubmitEditing={form.submit}
        />
        <Notice text={form.problem} />
        <ActionButton label="Sign in" busy={form.busy} onPress={form.submit} />
        <ActionButton
          label="Create an account"
          look="soft"
          onPress={() => go.navigate('SignUp')}
        />
        <ActionButton
          label="Forgot your password?"
          look="quiet"
          onPress={() => go.navigate('CodeSignIn')}
        />
      </Stack>
    </ScreenShell>
  );
}
