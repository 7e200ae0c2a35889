import { Eta } from 'eta';
import type { Response } from 'express';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { AppContext } from '../context.js';
import { sendJson } from '../http/json-response.js';
import { renderIcon, STYLESHEET_PATH } from './assets.js';
import { writeSessionCookie } from './cookies.js';
import { takeFlashToast, writeFlash } from './flash.js';
import type { PageResult } from './page.js';
import { getInitials } from './views/artwork.js';

const templates = new Eta({ views: path.join(import.meta.dirname, 'templates'), cache: true });

/** Templates also receive `response.locals`, which holds `user` and `csrfToken` once they are known. */
export async function sendPageResult(
  context: AppContext,
  response: Response,
  result: PageResult,
): Promise<void> {
  // Every page is personal or has a token in its URL.
  response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' });

  if ('redirectTo' in result) {
    if (result.sessionToken !== undefined) {
      writeSessionCookie(context.config, response, result.sessionToken);
    }
    if (result.flash) writeFlash(context.config, response, result.flash, result.redirectTo);
    response.redirect(303, result.redirectTo);
  } else if ('json' in result) {
    await sendJson(response, result.json);
  } else {
    const html = templates.render(result.template, {
      ...response.locals,
      toast: takeFlashToast(context.config, response),
      ...result.data,
      title: result.title,
      idempotencyKey: randomUUID(),
      credits: context.catalogProviders.flatMap((provider) => provider.credits),
      stylesheetPath: STYLESHEET_PATH,
      renderIcon,
      getInitials,
    });
    response.status(result.status ?? 200).send(html);
  }
}
