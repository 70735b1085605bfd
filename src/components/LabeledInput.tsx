import type { Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { useAnnounced } from '@/hooks/useAnnounced';
import { corner, size, space, textStyles } from '@/theme/theme';
import { makeStyles, useColors } from '@/theme/useColors';

import { Stack } from './Stack';
import { Text } from './Text';

export type InputProps = TextInputProps & {
  label: string;
  hint?: string;
  problem?: string;
  ref?: Ref<TextInput>;
};

const useStyles = makeStyles(colors => ({
  input: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: corner.md,
    borderColor: colors.controlOutline,
    backgroundColor: colors.ground,
    color: colors.ink,
    fontSize: textStyles.body.fontSize,
  },
  tall: {
    minHeight: size.control * 2.5,
    paddingTop: space.md,
    textAlignVertical: 'top',
  },
  wrong: { borderColor: colors.danger, borderWidth: 2 },
}));

export function LabeledInput({ label, hint, problem, ...rest }: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  const footnote = problem ?? hint;
  useAnnounced(problem);
  return (
    <Stack gap="xs">
      <Text kind="smallStrong" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        {...rest}
        style={[
          styles.input,
          rest.multiline && styles.tall,
          problem !== undefined && styles.wrong,
        ]}
      />
      {footnote ? (
        <Text
          kind="small"
          tone={problem ? 'danger' : 'muted'}
          role={problem ? 'alert' : undefined}
        >
          {footnote}
        </Text>
      ) : null}
    </Stack>
  );
}

type FormInputProps<Values extends FieldValues, Output> = InputProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** An input that belongs to a form, which gives it its value and its problem. */
export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormInputProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <LabeledInput
      {...rest}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      problem={fieldState.error?.message}
    />
  );
}
