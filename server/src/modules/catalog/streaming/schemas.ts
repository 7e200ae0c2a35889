import { z } from 'zod';

export const streamingServiceSchema = z
  .object({
    id: z.int().meta({ description: 'TMDB’s provider id.' }),
    name: z.string(),
    logoUrl: z.string().nullable(),
  })
  .meta({ id: 'StreamingService' });
export type StreamingService = z.output<typeof streamingServiceSchema>;

export const streamingServicesSchema = z
  .object({ services: z.array(streamingServiceSchema) })
  .meta({ id: 'StreamingServices' });
