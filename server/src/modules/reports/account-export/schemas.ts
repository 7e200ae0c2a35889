import { z } from 'zod';

import { instantSchema } from '../../../http/schemas.js';

const recordSchema = z.record(z.string(), z.unknown());

export const accountExportSchema = z
  .object({
    exportedAt: instantSchema,
    account: recordSchema,
    records: z
      .record(z.string(), z.array(recordSchema))
      .meta({ description: 'By kind of record.' }),
  })
  .meta({ id: 'AccountExport' });
