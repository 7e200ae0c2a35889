import { z } from 'zod';

import { categorySchema, idSchema, targetTypeSchema } from '../../../http/schemas.js';
import { ALERT_MODES } from '../../../lib/user-enums.js';
import { optionalPositiveInteger, optionalText } from '../../../providers/response-fields.js';
import { customItemFieldsSchema } from '../../tracking/custom-items/schemas.js';
import type { ItemFact } from './format.js';

/** An adapter puts an id into a request path. Ids in other forms are derived from the title. */
const PROVIDER_ID_PATTERN = /^[\w-]{1,100}$/;

const catalogRecordSchema = z.object({
  targetType: targetTypeSchema,
  targetId: idSchema,
  title: z.string(),
  category: categorySchema,
  year: optionalPositiveInteger,
  externalIds: z.array(z.object({ source: z.string(), type: z.string(), id: z.string() })),
});

function parseCatalogRecord(value: unknown): ItemFact[] {
  const { targetId, externalIds, ...fields } = catalogRecordSchema.parse(value);
  const providerIds = externalIds.filter(({ id }) => PROVIDER_ID_PATTERN.test(id));
  return [{ ...fields, key: targetId, morrowId: targetId, externalIds: providerIds }];
}

const followSchema = z.object({
  targetType: targetTypeSchema,
  targetId: idSchema,
  name: optionalText,
  isFollowed: z.boolean(),
  isMuted: z.boolean(),
  isPrivate: z.boolean(),
  alertMode: z.enum(ALERT_MODES).default('episodes'),
});

/** The options of a title that is not followed still count: a private one hides its marks. */
function parseFollow(value: unknown): ItemFact[] {
  const { targetType, targetId, name, isFollowed, ...options } = followSchema.parse(value);
  const hasOptions = options.isMuted || options.isPrivate || options.alertMode !== 'episodes';
  if (!isFollowed && !hasOptions) return [];
  return [
    {
      key: targetId,
      morrowId: targetId,
      targetType,
      title: name,
      listStatus: isFollowed ? 'followed' : undefined,
      followOptions: hasOptions ? options : undefined,
    },
  ];
}

const itemSchema = z.object({ itemId: idSchema, title: z.string() });

function describeItem({ itemId, title }: z.output<typeof itemSchema>): ItemFact {
  return { key: itemId, morrowId: itemId, targetType: 'item', title };
}

const markSchema = itemSchema.extend({
  isDone: z.boolean(),
  completedAt: z.string().nullish(),
  updatedAt: z.string(),
});

/** An export from before marks had dates has only the time at which each was made. */
function getDateText({ completedAt, updatedAt }: z.output<typeof markSchema>): string | undefined {
  return completedAt === null ? undefined : (completedAt ?? updatedAt);
}

function parseItemMark(value: unknown): ItemFact[] {
  const mark = markSchema.parse(value);
  return mark.isDone
    ? [{ ...describeItem(mark), isFinished: true, dateText: getDateText(mark) }]
    : [];
}

const episodeMarkSchema = markSchema.extend({
  episode: z.object({
    season: z.int(),
    number: z.int().nullable(),
    title: z.string(),
    airDate: z.iso.date().nullish(),
    isRemoved: z.boolean().optional(),
  }),
});

function parseEpisodeMark(value: unknown): ItemFact[] {
  const mark = episodeMarkSchema.parse(value);
  const { season, number, title, airDate, isRemoved } = mark.episode;
  // The mark of a removed episode counts nowhere, and another episode can have taken its number.
  if (!mark.isDone || isRemoved) return [];
  const episode = { season, number: number ?? undefined, title, airDate: airDate ?? undefined };
  return [{ ...describeItem(mark), listStatus: 'stopped', episode, dateText: getDateText(mark) }];
}

const loveSchema = itemSchema.extend({ isLoved: z.boolean() });

function parseLove(value: unknown): ItemFact[] {
  const love = loveSchema.parse(value);
  return love.isLoved ? [{ ...describeItem(love), isLoved: true }] : [];
}

const customItemSchema = customItemFieldsSchema.extend({ id: idSchema });

function parseCustomItem(value: unknown): ItemFact[] {
  const { id, ...customItem } = customItemSchema.parse(value);
  return [{ ...describeItem({ itemId: id, title: customItem.title }), customItem }];
}

const PARSERS_BY_SECTION = new Map([
  ['follows', parseFollow],
  ['episodeMarks', parseEpisodeMark],
  ['itemMarks', parseItemMark],
  ['loves', parseLove],
  ['customItems', parseCustomItem],
  ['catalog', parseCatalogRecord],
]);

/** Parses one element of `records[section]` in an account export. Other sections are not imported. */
export function parseMorrowRecord(section: string, value: unknown): ItemFact[] {
  return PARSERS_BY_SECTION.get(section)?.(value) ?? [];
}
