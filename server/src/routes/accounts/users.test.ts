import { describe, expect, it } from 'vitest';

import { createUser } from '../../../test/factories.js';
import { startTestServer } from '../../../test/test-server.js';
import { setPlanGrant } from '../../commands/accounts/update-plan.js';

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

  it('keeps the paid alert kinds of a free user for a later upgrade', async () => {
    const user = await createUser(await startTestServer(), { alertKinds: ['release', 'delay'] });
    await user.api.patch('/me').send({ alertKinds: [] }).expect(200);

    await setPlanGrant(user.server.context, user.id, true);

    expect((await user.api.get('/me')).body.alertKinds).toEqual(['delay']);
  });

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
