import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
} from 'react-hook-form';
import type { z } from 'zod';
import type { ApiError } from '@/services/api-error';
import { useAction } from './use-action';

/** A form that is sent to the server, whose refusals land beside their field. */
export function useServerForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  send: (values: Values) => Promise<unknown>,
) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  const { run: submit, busy } = useAction(
    form.handleSubmit(async (values) => {
      try {
        await send(values);
      } catch (error) {
        const { message, fields = {} } = error as ApiError;
        const name = Object.keys(fields).find((field) => field in values);
        if (name)
          form.setError(name as Path<Values>, { message: fields[name] });
        else form.setError('root', { message });
      }
    }),
  );

  const { control, setFocus, getValues, formState } = form;
  return {
    control,
    setFocus,
    getValues,
    submit,
    busy,
    problem: formState.errors.root?.message,
  };
}
