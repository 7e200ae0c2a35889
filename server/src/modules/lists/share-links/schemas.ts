import { z } from 'zod';

import { categorySchema, instantSchema } from '../../../http/schemas.js';
import { categorySetSchema, clientTokenSchema } from '../../social/friends/schemas.js';

export const shareLinkUpdateSchema = z.object({ categories: categorySetSchema.min(1) });
export type ShareLinkUpdate = z.output<typeof shareLinkUpdateSchema>;

export const shareLinkRequestSchema = shareLinkUpdateSchema.extend({ token: clientTokenSchema });
export type ShareLinkRequest = z.output<typeof shareLinkRequestSchema>;

export const shareLinkSchema = z
  .object({ url: z.string(), categories: z.array(categorySchema), createdAt: instantSchema })
  .meta({ id: 'ShareLink' });
export type ActiveShareLink = z.output<typeof shareLinkSchema>;
