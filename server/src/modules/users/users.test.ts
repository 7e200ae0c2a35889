import { describe, expect, it } from 'vitest';

import { createUser } from '../../../test/factories.js';
import { startTestServer } from '../../../test/test-server.js';

describe('PATCH /me', () => {
  it('stores a display name as typed, without its padding', async () => {
    const user = await createUser(await startTestServer());

    await user.api.patch('/me').send({ displayName: ' <b>"$Maya"</b>\nO\'Neil ' });

    expect((await user.api.get('/me')).body.displayName).toBe('<b>"$Maya"</b>\nO\'Neil');
  });

  it('ignores a plan in the request', async () => {
    const user = await createUser(await startTestServer());

    const response = await user.api.patch('/me').send({ plan: 'paid' });

    expect(response.body.plan).toBe('free');
  });

  it.each([{ alertKinds: ['delay'] }, { alertHoursByKind: { release: 9 } }])(
    'refuses %j on the free plan',
    async (update) => {
      const user = await createUser(await startTestServer());

      const response = await user.api.patch('/me').send(update);

      expect(response.body.code).toBe('paid_plan_required');
    },
  );

  it.each([
    { timeZone: 'Mars/Olympus' },
    { alertHour: 24 },
    { displayName: '  ' },
    { displayName: 'a\0b' },
  ])('refuses %j', async (update) => {
    const user = await createUser(await startTestServer());

    const response = await user.api.patch('/me').send(update);

    expect(response.body.code).toBe('invalid_request');
  });
});
