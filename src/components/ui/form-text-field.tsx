import type { ComponentProps, ReactElement } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';

import { getErrorMessage } from '@/lib/api/error-messages';

import { TextField } from './text-field';

interface FormTextFieldProps<Values extends FieldValues> extends ComponentProps<typeof TextField> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** The failure of the form's request. A validation error takes precedence. */
  submitError?: Error | null;
}

/** A TextField bound to the field `name` of a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  submitError,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const submitMessage = submitError ? getErrorMessage(submitError) : undefined;
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message ?? submitMessage}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          {...textFieldProps}
        />
      )}
    />
  );
}
