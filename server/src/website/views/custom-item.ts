import { z } from 'zod';

import type { CustomItem } from '../../database/models/custom-items.js';
import { categorySchema } from '../../http/schemas.js';
import { CATEGORIES } from '../../lib/catalog-enums.js';
import { parsePartialDate } from '../../lib/partial-date.js';
import { MAX_CUSTOM_TEXT_LENGTH } from '../../lib/shared-limits.js';
import { CATEGORY_LABELS, type LabelViewer } from '../../modules/catalog/releases/labels.js';
import {
  customItemFieldsSchema,
  type CustomItemFields,
} from '../../modules/tracking/custom-items/schemas.js';
import type { CustomItemMatch } from '../../modules/tracking/items/schemas.js';
import type { PageView } from '../page.js';
import { createItemArtwork } from './artwork.js';
import { describeSchedule, joinFacts } from './dates.js';
import type { QuestionCard } from './watch-prompt.js';

export const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));

const monthFormat = new Intl.DateTimeFormat('en-GB', { month: 'long', timeZone: 'UTC' });

const YEAR_PART_OPTIONS = [
  { value: '', label: 'Not known' },
  ...Array.from({ length: 12 }, (_, index) => ({
    value: String(index + 1).padStart(2, '0'),
    label: monthFormat.format(Date.UTC(2000, index)),
  })),
  ...['Q1', 'Q2', 'Q3', 'Q4'].map((value) => ({ value, label: value })),
];

const typedTextSchema = z.string().trim().default('');

/** The form as it was typed. `yearPart` is a month (`04`) or a quarter (`Q2`). */
export const customItemFormSchema = z.object({
  title: typedTextSchema,
  category: categorySchema.default('tv'),
  creatorName: typedTextSchema,
  year: typedTextSchema,
  yearPart: typedTextSchema,
  day: typedTextSchema,
});
type FormValues = z.output<typeof customItemFormSchema>;
type FormErrors = Partial<Record<'title' | 'creatorName' | 'date', string>>;

export function createFormValues({
  title,
  category,
  creatorName,
  date,
  datePrecision,
}: CustomItem): FormValues {
  const [year = '', month = '', day = ''] = date?.split('-') ?? [];
  const yearParts = { day: month, month, quarter: `Q${Number(month) / 3}`, year: '' };
  return {
    title,
    category,
    creatorName: creatorName ?? '',
    year,
    yearPart: yearParts[datePrecision ?? 'year'],
    day: datePrecision === 'day' ? String(Number(day)) : '',
  };
}

export function parseFormValues(
  values: FormValues,
): { fields: CustomItemFields } | { errors: FormErrors } {
  const { year, yearPart, day } = values;
  const dateText = [year, yearPart, day && day.padStart(2, '0')].join('-').replace(/--?$/, '');
  const period = parsePartialDate(dateText);
  const { data: fields, error } = customItemFieldsSchema.safeParse({
    ...values,
    date: period?.date ?? null,
    datePrecision: period?.precision ?? null,
  });
  const isDateValid = dateText === '' || period !== null;
  if (fields && isDateValid) return { fields };

  const invalidNames = error?.issues.map(({ path }) => path[0]) ?? [];
  const limitText = `of up to ${MAX_CUSTOM_TEXT_LENGTH} characters.`;
  return {
    errors: {
      ...(invalidNames.includes('title') && { title: `Enter a title ${limitText}` }),
      ...(invalidNames.includes('creatorName') && { creatorName: `Enter a name ${limitText}` }),
      ...(!isDateValid && {
        date: 'Enter a four-digit year. A day must exist in the chosen month.',
      }),
    },
  };
}

interface FormTarget {
  id: string;
  /** Set when an item is edited: the values that the form first showed, as a query string. */
  initialValues?: string;
}

export function createFormView(
  target: FormTarget,
  values: FormValues,
  errors?: FormErrors,
): PageView {
  return {
    template: 'custom-item',
    title: target.initialValues ? 'Edit your title' : 'Wait for it anyway',
    status: errors && 400,
    data: {
      ...target,
      values,
      errors: errors ?? {},
      categoryOptions: CATEGORY_OPTIONS,
      yearPartOptions: YEAR_PART_OPTIONS,
    },
  };
}

export function createMatchCard(
  { customItem, item }: CustomItemMatch,
  returnTo: string,
  viewer: LabelViewer,
): QuestionCard {
  const path = `/custom-items/${customItem.id}/match-answer`;
  const itemId = item.id;
  return {
    artwork: createItemArtwork(item),
    heading: 'Is this it?',
    href: `/titles/${itemId}`,
    detail: joinFacts([item.title, item.subtitle, describeSchedule(item, viewer)]),
    actions: [
      {
        path,
        fields: { itemId, isAccepted: true, returnTo: `/titles/${itemId}` },
        label: 'That’s it',
        tone: 'primary',
      },
      { path, fields: { itemId, isAccepted: false, returnTo }, label: 'No' },
    ],
  };
}
