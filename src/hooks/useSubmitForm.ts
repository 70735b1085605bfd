import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { useTask } from './useTask';

/** A form that is checked by the schema which the server checks it by. */
export function useSubmitForm<
  Typed extends FieldValues,
  Clean extends FieldValues,
>(
  schema: z.ZodType<Clean, Typed>,
  defaultValues: DefaultValues<Typed>,
  send: (values: Clean) => Promise<unknown>,
) {
  const { control, handleSubmit, setFocus } = useForm<Typed, unknown, Clean>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { run, busy, problem } = useTask(send);
  return {
    control,
    setFocus,
    busy,
    problem,
    submit: () => void handleSubmit(values => run(values))(),
  };
}
