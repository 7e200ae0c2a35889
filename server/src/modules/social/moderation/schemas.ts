import { z } from 'zod';

import { createTextSchema, idSchema } from '../../../http/schemas.js';
import { MAX_REPORT_DETAILS_LENGTH } from '../../../lib/shared-limits.js';
import { REPORT_REASONS } from '../../../lib/social-enums.js';

export const reportRequestSchema = z.object({
  userId: idSchema,
  reason: z.enum(REPORT_REASONS).meta({ id: 'ReportReason' }),
  details: createTextSchema(MAX_REPORT_DETAILS_LENGTH).default(''),
});
export type ReportRequest = z.output<typeof reportRequestSchema>;
