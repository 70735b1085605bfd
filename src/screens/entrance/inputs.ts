import type { InputProps } from '@/components/LabeledInput';

export const EMAIL_INPUT: InputProps = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'next',
};

export const PASSWORD_INPUT: InputProps = {
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
};

export const NEW_PASSWORD_INPUT: InputProps = {
  ...PASSWORD_INPUT,
  label: 'New password',
  hint: 'At least 8 characters.',
  autoComplete: 'new-password',
};

export const CODE_INPUT = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
} as const;
