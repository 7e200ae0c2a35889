import { z } from 'zod';

import { BILLING_PERIODS } from '../../../billing/purchase-verifier.js';
import { createTextSchema, instantSchema } from '../../../http/schemas.js';

const MAX_RECEIPT_LENGTH = 20_000;

export const receiptBodySchema = z.object({ receipt: createTextSchema(MAX_RECEIPT_LENGTH).min(1) });

export const subscriptionSchema = z
  .object({
    isGranted: z.boolean().meta({ description: 'Whether the operator has granted the paid plan.' }),
    purchase: z
      .object({
        period: z.enum(BILLING_PERIODS).meta({ id: 'BillingPeriod' }),
        expiresAt: instantSchema,
        isRenewing: z.boolean(),
      })
      .nullable()
      .meta({ description: 'The active purchase that expires last.' }),
  })
  .meta({ id: 'Subscription' });
export type Subscription = z.output<typeof subscriptionSchema>;
