import type { ReactNode } from 'react';
import { z } from 'zod';

import { useSubmitForm } from '@/hooks/useSubmitForm';

import { ActionButton } from './ActionButton';
import { FormInput, type InputProps } from './LabeledInput';
import { Notice } from './Notice';
import { Tray } from './Tray';

type Props<Value> = {
  title: string;
  input: InputProps;
  initial: string;
  schema: z.ZodType<Value, string>;
  onSave: (value: Value) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
};

/** Asks for one value. */
export function PromptTray<Value>({
  title,
  input,
  initial,
  schema,
  onSave,
  onClose,
  children,
}: Props<Value>) {
  const form = useSubmitForm<{ value: string }, { value: Value }>(
    z.object({ value: schema }),
    { value: initial },
    async ({ value }) => {
      await onSave(value);
      onClose();
    },
  );
  return (
    <Tray title={title} onClose={onClose}>
      <FormInput
        {...input}
        control={form.control}
        name="value"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      <Notice text={form.problem} />
      <ActionButton label="Save" busy={form.busy} onPress={form.submit} />
      {children}
    </Tray>
  );
}
