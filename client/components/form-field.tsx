import {
  type Control,
  Controller,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

export interface FormFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a form, with the form's error beside it. */
export const FormField = <Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Output>) => (
  <Controller
    control={control}
    name={name}
    render={({ field, fieldState }) => (
      <TextField
        error={fieldState.error?.message}
        {...rest}
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={(event) => {
          field.onBlur();
          rest.onBlur?.(event);
        }}
      />
    )}
  />
);
