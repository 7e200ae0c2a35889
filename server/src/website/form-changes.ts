import { z } from 'zod';

export type FormValues = Record<string, string>;

const initialValuesFieldSchema = z.object({ initialValues: z.string().default('') });

/** Returns the hidden field `initialValues` of a form that shows `values`. */
export function encodeInitialValues(values: FormValues): string {
  return new URLSearchParams(values).toString();
}

/**
 * Keeps the `values` that differ from the `initialValues` field of `body`. A form posts all of its
 * fields, and those that the user did not edit may have been changed elsewhere since it was loaded.
 */
export function pickChangedValues(body: unknown, values: FormValues): FormValues {
  const initialValues = new URLSearchParams(initialValuesFieldSchema.parse(body).initialValues);
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => initialValues.get(name) !== value),
  );
}
