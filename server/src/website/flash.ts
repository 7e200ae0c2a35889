import type { Response } from 'express';
import { z } from 'zod';

import type { Config } from '../config.js';
import { MINUTE_MS } from '../lib/time.js';
import { getCookieName, getCookieOptions } from './cookies.js';
import type { Flash } from './page.js';
import { readReturnPath } from './paths.js';
import type { Toast } from './views/actions.js';

const flashSchema = z.object({ text: z.string(), mutationId: z.uuid().optional() });

/** A cookie carries `flash` across the redirect to `returnTo`, so that no link can forge a message. */
export function writeFlash(
  config: Config,
  response: Response,
  flash: Flash,
  returnTo: string,
): void {
  const options = { ...getCookieOptions(config), maxAge: MINUTE_MS };
  response.cookie(getCookieName(config, 'flash'), { ...flash, returnTo }, options);
}

/** Returns the toast of the request's flash, and clears it so that a reload does not repeat it. */
export function takeFlashToast(config: Config, response: Response): Toast | undefined {
  const cookieName = getCookieName(config, 'flash');
  const cookie = (response.req.cookies as Record<string, unknown> | undefined)?.[cookieName];
  const { data: flash } = flashSchema.safeParse(cookie);
  if (!flash) return undefined;

  response.clearCookie(cookieName, getCookieOptions(config));
  const returnTo = readReturnPath(cookie);
  const toast = { text: flash.text, closePath: returnTo };
  if (!flash.mutationId) return toast;
  const path = `/mutations/${flash.mutationId}/undo`;
  return { ...toast, undoAction: { path, fields: { returnTo }, label: 'Undo' } };
}
