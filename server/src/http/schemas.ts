import { z } from 'zod';

import { CATEGORIES, TARGET_TYPES } from '../lib/catalog-enums.js';
import { VISIBLE_CHARACTER_PATTERN } from '../lib/shared-limits.js';

const MAX_PAGE_SIZE = 200;
const DEFAULT_PAGE_SIZE = 50;

export const idSchema = z.uuid();
export const idParamsSchema = z.object({ id: idSchema });
export const dateSchema = z.iso.date();
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine((instant) => Date.parse(instant) >= 0, 'must not be before 1970');
export const categorySchema = z.enum(CATEGORIES).meta({ id: 'Category' });
export const targetTypeSchema = z.enum(TARGET_TYPES).meta({ id: 'TargetType' });

/** Typed text, trimmed. SQLite ends a statement at NUL, and UTF-8 cannot encode a lone surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'must not contain NUL or a lone surrogate');
}

/** A name that other people see. */
export function createNameSchema(maxLength: number): z.ZodString {
  const pattern = new RegExp(VISIBLE_CHARACTER_PATTERN, 'u');
  return createTextSchema(maxLength).refine(
    (name) => pattern.test(name),
    'must have a visible character',
  );
}

/** A comma-separated query parameter. A repeated value counts once. */
export function createListSchema<Value extends string>(
  valueSchema: z.ZodType<Value, string>,
  maxCount: number,
): z.ZodType<Value[], string> {
  return z
    .string()
    .transform((list) => [...new Set(list.split(','))])
    .pipe(z.array(valueSchema).max(maxCount));
}

export const pageQuerySchema = z.object({
  offset: z.coerce.number().int().min(0).max(1_000_000).default(0),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const nextOffsetSchema = z.int().nullable().meta({ description: 'Null on the last page.' });

export function getNextOffset({ offset, limit }: PageQuery, totalCount: number): number | null {
  return offset + limit < totalCount ? offset + limit : null;
}

/** The fields of every write that a device can queue and replay. */
export const mutationSchema = z.object({
  mutationId: createTextSchema(200)
    .min(1)
    .meta({ description: 'A replay with the same id changes nothing.' }),
  updatedAt: instantSchema.meta({
    description: 'When the user acted; clamped to the server time.',
  }),
});
export type Mutation = z.output<typeof mutationSchema>;
