import { compile } from 'html-to-text';
import { z } from 'zod';

import { parsePartialDate } from '../lib/partial-date.js';

const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
  ],
});

/** Makes a field optional, and reads null or any other invalid value as absent. */
export function createLenientSchema<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

/**
 * An array that skips malformed rows. It is invalid when every row is malformed, so that a changed
 * response format is a failure and not an empty result.
 */
export function createRowsSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z
    .array(createLenientSchema(rowSchema))
    .refine(
      (rows) => rows.length === 0 || rows.some((row) => row !== undefined),
      'Every row is malformed',
    )
    .transform((rows) => rows.filter((row) => row !== undefined));
}

export const requiredText = z.string().trim().min(1);
export const optionalText = createLenientSchema(requiredText);
export const httpUrl = z.url({ protocol: /^https?$/ });
export const optionalUrl = createLenientSchema(httpUrl);
export const optionalPositiveInteger = createLenientSchema(z.int().positive());
export const optionalPositiveNumber = createLenientSchema(z.number().positive());

/** HTML, converted to plain text. */
export const optionalHtmlText = createLenientSchema(
  z
    .string()
    .transform((html) => convertHtmlToText(html))
    .pipe(requiredText),
);

/** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`; null for an absent or placeholder date. */
export const partialDate = optionalText.transform((text) => parsePartialDate(text));

/** `YYYY-MM-DD`; null for any less precise value. */
export const calendarDate = partialDate.transform((value) =>
  value?.precision === 'day' ? value.date : null,
);

/** An ISO 8601 instant, converted to epoch milliseconds. */
export const optionalInstant = createLenientSchema(
  z.iso.datetime({ offset: true }).transform((text) => Date.parse(text)),
);

export const optionalNamedObject = createLenientSchema(z.object({ name: requiredText }));
