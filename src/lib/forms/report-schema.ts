import { z } from 'zod';

import { MAX_REPORT_DETAILS_LENGTH } from '@/lib/api/generated/constants.gen';

import { formatLengthLimit } from './text-rules';

export const reportFormSchema = z.object({
  details: z
    .string()
    .trim()
    .max(MAX_REPORT_DETAILS_LENGTH, formatLengthLimit(MAX_REPORT_DETAILS_LENGTH)),
});
