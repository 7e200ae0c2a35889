import { z } from 'zod';

export const creditSchema = z
  .object({ name: z.string(), url: z.string(), notice: z.string(), logoUrl: z.string().optional() })
  .meta({ id: 'Credit' });
