import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

/** Answers a dev route's invalid body with status 400 and the fields at fault. */
export const handleValidationError: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError) response.status(400).type('text').send(z.prettifyError(error));
  else next(error);
};
