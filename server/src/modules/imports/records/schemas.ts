import { z } from 'zod';

import {
  categorySchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  nextOffsetSchema,
  pageQuerySchema,
  targetTypeSchema,
} from '../../../http/schemas.js';
import {
  ENTRY_REASONS,
  ENTRY_STATUSES,
  IMPORT_FOLLOW_KINDS,
  IMPORT_SOURCES,
  IMPORT_STATUSES,
  LIST_STATUSES,
  PROBLEM_REASONS,
} from '../../../lib/import-types.js';
import { searchResultSchema } from '../../lists/search/schemas.js';
import { itemLabelSchema } from '../../tracking/items/schemas.js';
import { LETTERBOXD_KINDS } from '../formats/format.js';

const MAX_PASTED_TEXT_LENGTH = 500_000;
const MAX_PASSWORD_LENGTH = 200;

export const importUploadSchema = z.object({
  files: z.array(z.file()).default([]).meta({ description: 'ZIP archives, CSV or JSON files.' }),
  text: createTextSchema(MAX_PASTED_TEXT_LENGTH)
    .optional()
    .meta({ description: 'Titles or links, one on each line.' }),
  password: createTextSchema(MAX_PASSWORD_LENGTH)
    .optional()
    .meta({ description: 'Of the archives.' }),
  letterboxdKind: z
    .enum(LETTERBOXD_KINDS)
    .meta({ id: 'LetterboxdKind' })
    .optional()
    .meta({ description: 'What a Letterboxd file holds when its name does not say.' }),
});
export type ImportUpload = z.output<typeof importUploadSchema>;

const omissionSchema = z
  .enum(['ratings', 'reviews', 'list_names', 'repeat_viewings'])
  .meta({ id: 'ImportOmission' });
export type ImportOmission = z.output<typeof omissionSchema>;

const entryStatusSchema = z.enum(ENTRY_STATUSES).meta({ id: 'ImportEntryStatus' });

const markCountsShape = {
  episodeCount: z.int(),
  finishedCount: z.int().meta({ description: 'Titles other than shows.' }),
  lovedCount: z.int(),
};

export const importSchema = z
  .object({
    id: idSchema,
    status: z.enum(IMPORT_STATUSES).meta({ id: 'ImportStatus' }),
    createdAt: instantSchema,
    sources: z.array(z.enum(IMPORT_SOURCES).meta({ id: 'ImportSource' })),
    entryCount: z.int().meta({ description: 'The titles in the files.' }),
    episodeCount: z.int().meta({ description: 'The distinct watched episodes in the files.' }),
    categoryCounts: z.array(z.object({ category: categorySchema, count: z.int() })),
    statusCounts: z.object({
      pending: z.int(),
      matched: z.int(),
      ambiguous: z.int(),
      unmatched: z.int(),
      skipped: z.int(),
    }),
    retryableCount: z.int().meta({ description: 'Entries that a provider failed to answer.' }),
    remainingSeconds: z.int().nullable().meta({ description: 'An estimate, while matching.' }),
    recentItems: z.array(itemLabelSchema).meta({ description: 'The latest matches first.' }),
    totals: z
      .object({ titleCount: z.int(), ...markCountsShape })
      .meta({ description: 'What the matched entries hold.' }),
    follows: z.object({
      titleCount: z.int(),
      authorCount: z.int(),
      selectedCount: z.int(),
      availableCount: z
        .int()
        .nullable()
        .meta({ description: 'How many follows the plan has room for; null if unlimited.' }),
    }),
    problemCount: z.int(),
    omissions: z
      .array(omissionSchema)
      .meta({ description: 'What these sources hold and Morrow does not keep.' }),
    result: z
      .object({ followCount: z.int(), ...markCountsShape })
      .nullable()
      .meta({ description: 'What has been added so far; null before confirmation.' }),
    undoableUntil: instantSchema.nullable().meta({ description: 'Null unless it can be undone.' }),
  })
  .meta({ id: 'Import' });
export type ImportSummary = z.output<typeof importSchema>;

export const entryQuerySchema = pageQuerySchema.extend({
  filter: z
    .enum(['all', 'unresolved', 'skipped'])
    .default('all')
    .meta({ description: '`unresolved` is `ambiguous` and `unmatched`.' }),
});
export type EntryQuery = z.output<typeof entryQuerySchema>;

const entrySchema = z
  .object({
    id: z.int(),
    title: z.string().meta({ description: 'As in the file; an id where the file has no title.' }),
    category: categorySchema.nullable(),
    year: z.int().nullable(),
    authors: z.array(z.string()),
    isFinished: z.boolean(),
    isLoved: z.boolean(),
    completedAt: instantSchema.nullable(),
    episodeCount: z.int().meta({ description: 'The distinct watched episodes in the file.' }),
    status: entryStatusSchema,
    reason: z.enum(ENTRY_REASONS).meta({ id: 'ImportEntryReason' }).nullable(),
    match: searchResultSchema.nullable(),
    candidates: z.array(searchResultSchema),
  })
  .meta({ id: 'ImportEntry' });
export type ImportEntry = z.output<typeof entrySchema>;

export const entryPageSchema = z
  .object({ entries: z.array(entrySchema), nextOffset: nextOffsetSchema })
  .meta({ id: 'ImportEntryPage' });
export type EntryPage = z.output<typeof entryPageSchema>;

export const entryParamsSchema = idParamsSchema.extend({ entryId: z.coerce.number().int() });
export type EntryParams = z.output<typeof entryParamsSchema>;

export const entryMatchSchema = z.object({ targetType: targetTypeSchema, targetId: idSchema });
export type EntryMatchInput = z.output<typeof entryMatchSchema>;

export const entryCategorySchema = z.object({ category: categorySchema });

export const followQuerySchema = pageQuerySchema.extend({
  kind: z.enum(IMPORT_FOLLOW_KINDS).default('titles'),
});
export type FollowQuery = z.output<typeof followQuerySchema>;

const followSchema = z
  .object({
    target: searchResultSchema,
    isSelected: z.boolean(),
    listStatus: z.enum(LIST_STATUSES).meta({ id: 'ImportListStatus' }).nullable(),
    isFinished: z.boolean(),
    progress: z
      .object({
        watchedCount: z.int(),
        airedCount: z.int(),
        lastEpisode: z.object({ season: z.int(), number: z.int() }).nullable(),
      })
      .nullable()
      .meta({ description: 'Of a show, by the imported episodes.' }),
  })
  .meta({ id: 'ImportFollow' });
export type ImportFollow = z.output<typeof followSchema>;

export const followPageSchema = z
  .object({ follows: z.array(followSchema), nextOffset: nextOffsetSchema })
  .meta({ id: 'ImportFollowPage' });
export type FollowPage = z.output<typeof followPageSchema>;

export const followSelectionSchema = z.object({
  targetId: idSchema
    .optional()
    .meta({ description: 'Without it, every title, as far as the limit allows.' }),
  isSelected: z.boolean(),
});
export type FollowSelection = z.output<typeof followSelectionSchema>;

const problemSchema = z
  .object({
    id: z.int(),
    reason: z.enum(PROBLEM_REASONS).meta({ id: 'ImportProblemReason' }),
    title: z.string().nullable(),
    fileName: z.string().nullable(),
    rowNumber: z.int().nullable().meta({ description: 'Of the first occurrence.' }),
    detail: z.string().nullable().meta({ description: 'The value, or the list of episodes.' }),
    count: z.int().meta({ description: 'How many rows or episodes have this problem.' }),
  })
  .meta({ id: 'ImportProblem' });
export type ImportProblem = z.output<typeof problemSchema>;

export const problemPageSchema = z
  .object({ problems: z.array(problemSchema), nextOffset: nextOffsetSchema })
  .meta({ id: 'ImportProblemPage' });
export type ProblemPage = z.output<typeof problemPageSchema>;
