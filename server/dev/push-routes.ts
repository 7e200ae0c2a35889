import { Router } from 'express';
import { z } from 'zod';

import type { RecordingPushGateway } from './recording-push-gateway.js';

const pushFailureSchema = z.object({ isFailing: z.boolean() });

export function createPushRoutes(pushGateway: RecordingPushGateway): Router {
  return Router()
    .get('/pushes.json', (_request, response) => response.json(pushGateway.pushes.toReversed()))
    .put('/push-failure', (request, response) => {
      pushGateway.isFailing = pushFailureSchema.parse(request.body).isFailing;
      response.status(204).end();
    });
}
