import { Eta } from 'eta';
import { Router } from 'express';

import type { MailInbox } from './mail-inbox.js';

const templates = new Eta({ views: import.meta.dirname });

export function createMailRoutes({ messages }: MailInbox): Router {
  return Router()
    .get('/mail.json', (_request, response) => response.json(messages))
    .get('/mail', (_request, response) =>
      response.send(templates.render('mail-inbox', { messages })),
    );
}
