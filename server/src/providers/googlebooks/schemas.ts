import { z } from 'zod';

import {
  createRowsSchema,
  createLenientSchema,
  optionalHtmlText,
  optionalText,
  optionalUrl,
  partialDate,
  requiredText,
} from '../response-fields.js';

export const volumeSchema = z
  .object({
    id: requiredText,
    volumeInfo: z.object({
      title: requiredText,
      subtitle: optionalText,
      authors: createRowsSchema(requiredText).catch([]),
      publishedDate: partialDate,
      description: optionalHtmlText,
      language: optionalText,
      categories: createLenientSchema(z.array(requiredText)),
      industryIdentifiers: createRowsSchema(z.object({ identifier: requiredText })).catch([]),
      imageLinks: createLenientSchema(z.object({ thumbnail: optionalUrl })),
    }),
    saleInfo: createLenientSchema(z.object({ buyLink: optionalUrl })),
  })
  .transform(({ id, volumeInfo, saleInfo }) => ({ id, ...volumeInfo, buyLink: saleInfo?.buyLink }));

// An empty result has no `items`; `totalItems` is what distinguishes it from an error body.
// A malformed row stays in place as undefined, because paging advances by the rows received.
export const volumePageSchema = z.object({
  totalItems: z.int(),
  items: z.array(createLenientSchema(volumeSchema)).default([]),
});

export type Volume = z.output<typeof volumeSchema>;
