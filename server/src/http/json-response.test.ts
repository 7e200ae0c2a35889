import express from 'express';
import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';

import { createErrorHandler } from './error-handler.js';
import { JsonStream, sendJson } from './json-response.js';

describe('a JsonStream that fails after its first part', () => {
  const error = new Error('SQLITE_IOERR');

  async function* generateParts() {
    yield '{"follows":[';
    throw error;
  }

  function createFailingApp(logger) {
    return express().use(
      (_request, response) => sendJson(response, new JsonStream(generateParts())),
      createErrorHandler(logger, ({ status }, response) => response.sendStatus(status)),
    );
  }

  it('aborts the response', async () => {
    const response = supertest(createFailingApp({ error: vi.fn() })).get('/');

    await expect(response).rejects.toMatchObject({ code: 'ECONNRESET' });
  });

  it('logs the error', async () => {
    const logger = { error: vi.fn() };
    const logCall = new Promise((resolve) => logger.error.mockImplementation(resolve));

    await Promise.allSettled([supertest(createFailingApp(logger)).get('/'), logCall]);

    expect(logger.error).toHaveBeenCalledWith({ err: error }, 'Request failed');
  });
});
