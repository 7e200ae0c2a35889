import isbn from 'isbn3';
import { z } from 'zod';

import type { ExternalId } from '../../../providers/entries.js';
import { createExternalIds, ISBN_EDITION } from '../../../providers/mapping.js';

const ISBN_10_LENGTH = 10;
const DIGIT_GROUPS_PATTERN = /^\d{1,3}(?:[\s,.'’]\d{3})+$/;

/** Equal for "Title Type", "TITLE TYPE" and "title_type". */
export function getColumnKey(header: string): string {
  return (header.toLowerCase().match(/[a-z\d]+/g) ?? []).join('_');
}

/** A spreadsheet can write 12345 as "12,345" or "12345.00". */
function removeNumberFormatting(text: string): string {
  const integerText = text.replace(/[.,]00?$/, '');
  return DIGIT_GROUPS_PATTERN.test(integerText) ? integerText.replace(/\D/g, '') : integerText;
}

export const integerCell = z
  .string()
  .overwrite(removeNumberFormatting)
  .regex(/^\d{1,15}$/)
  .transform(Number);

export const booleanCell = z.string().overwrite(removeNumberFormatting).pipe(z.stringbool());

/** Equal for "to-read" and "To Read". */
export const keywordCell = z.string().transform(getColumnKey);

export const imdbIdCell = z
  .string()
  .toLowerCase()
  .regex(/^tt\d{1,12}$/);

export function createRatingCell(maxRating: number): z.ZodOptional<z.ZodType<number, string>> {
  return z
    .string()
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number().min(0).max(maxRating))
    .optional();
}

/** Reads formulas such as `="0123456789"`, and restores the zeros that a spreadsheet drops. */
export function createIsbnIds(...cells: (string | undefined)[]): ExternalId[] {
  const isbns = cells.map((cell = '') => {
    const text = cell.replace(/[="'\s-]|\.0$/g, '').toUpperCase();
    if (!/^\d{7,12}[\dX]$/.test(text)) return undefined;
    return isbn.asIsbn13(text.padStart(ISBN_10_LENGTH, '0')) ?? undefined;
  });
  return createExternalIds(ISBN_EDITION, ...isbns);
}
