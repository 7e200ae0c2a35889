import { z } from 'zod';

import { parsePartialDate, type PartialDate } from '../../lib/partial-date.js';
import {
  createRowsSchema,
  createLenientSchema,
  optionalHtmlText,
  optionalPositiveNumber,
  optionalText,
  optionalUrl,
  requiredText,
} from '../response-fields.js';

/**
 * Either date can have a time and zone, which do not shift its day. The store's `onSaleDate` counts
 * where it makes `publishedDate` precise.
 */
function parsePublishedDate(publishedDate = '', onSaleDate = ''): PartialDate | null {
  const [publishedText = '', onSaleText = ''] = [publishedDate, onSaleDate].map(
    (text) => /^[\d-]*/.exec(text)?.[0],
  );
  return parsePartialDate(onSaleText.startsWith(publishedText) ? onSaleText : publishedText);
}

export const volumeSchema = z
  .object({
    id: requiredText,
    volumeInfo: z.object({
      title: requiredText,
      subtitle: optionalText,
      authors: createRowsSchema(requiredText).catch([]),
      publishedDate: optionalText,
      averageRating: optionalPositiveNumber,
      description: optionalHtmlText,
      language: optionalText,
      categories: createLenientSchema(z.array(requiredText)),
      industryIdentifiers: createRowsSchema(z.object({ identifier: requiredText })).catch([]),
      imageLinks: createLenientSchema(z.object({ thumbnail: optionalUrl })),
    }),
    saleInfo: createLenientSchema(z.object({ buyLink: optionalUrl, onSaleDate: optionalText })),
  })
  .transform(({ id, volumeInfo, saleInfo }) => ({
    id,
    ...volumeInfo,
    publishedDate: parsePublishedDate(volumeInfo.publishedDate, saleInfo?.onSaleDate),
    buyLink: saleInfo?.buyLink,
  }));

// An empty result has no `items`; `totalItems` is what distinguishes it from an error body.
// A malformed row stays in place as undefined, because paging advances by the rows received.
export const volumePageSchema = z.object({
  totalItems: z.int(),
  items: z.array(createLenientSchema(volumeSchema)).default([]),
});

export type Volume = z.output<typeof volumeSchema>;
