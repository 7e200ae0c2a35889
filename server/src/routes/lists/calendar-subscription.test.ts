import ICAL from 'ical.js';
import supertest from 'supertest';
import { expect, it, vi } from 'vitest';

import { setReleaseDate } from '../../../test/alerts.js';
import { createFollowedItem, createUser } from '../../../test/factories.js';
import { getBody } from '../../../test/social.js';
import { startTestServer } from '../../../test/test-server.js';

async function createSubscriber() {
  const server = await startTestServer();
  const user = await createUser(server, { plan: 'paid' });
  const item = await createFollowedItem(user, { title: 'Salt, Smoke; Stone', date: '2027-02-12' });
  const { body } = await user.api.post('/calendar/subscriptions').expect(201);
  const { pathname } = new URL(body.url);
  const [token] = /[0-9a-f]{64}/.exec(pathname);
  const requestFeed = () => supertest(server.origin).get(pathname);
  const fetchEvents = async () => {
    const { text } = await requestFeed().expect(200);
    const components = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
    return components.map((component) => new ICAL.Event(component));
  };
  const setPlan = (plan) => {
    const { database } = server.context;
    return database.runWriteTransaction(() =>
      database.models.User.update({ plan }, { where: { id: user.id } }),
    );
  };
  return { server, user, item, id: body.id, token, requestFeed, fetchEvents, setPlan };
}

it('serves text/calendar without a session, a cookie or caching', async () => {
  const { requestFeed } = await createSubscriber();

  const { headers } = await requestFeed().expect(200);

  expect(headers['content-type']).toBe('text/calendar; charset=utf-8');
  expect(headers['cache-control']).toBe('no-store');
  expect(headers['set-cookie']).toBeUndefined();
});

it('includes a title that is followed later', async () => {
  const { user, fetchEvents } = await createSubscriber();
  await fetchEvents();

  await createFollowedItem(user, { title: 'Low Tide', date: '2027-03-01' });

  const titles = (await fetchEvents()).map(({ summary }) => summary);
  expect(titles).toEqual(['Salt, Smoke; Stone', 'Low Tide']);
});

it('keeps the UID and raises SEQUENCE only when the date changes', async () => {
  const { server, item, fetchEvents } = await createSubscriber();
  const events = await fetchEvents();

  for (const date of ['2027-03-19', '2027-03-19', '2027-02-12']) {
    await setReleaseDate(server, item, date);
    events.push(...(await fetchEvents()));
  }

  expect(new Set(events.map(({ uid }) => uid)).size).toBe(1);
  expect(events.map(({ sequence }) => sequence)).toEqual([0, 1, 1, 2]);
});

it('is empty after a downgrade, and has its events again after an upgrade', async () => {
  const { fetchEvents, setPlan } = await createSubscriber();

  await setPlan('free');
  expect(await fetchEvents()).toEqual([]);

  await setPlan('paid');
  expect(await fetchEvents()).toHaveLength(1);
});

it('rejects a new subscription on the free plan', async () => {
  const user = await createUser(await startTestServer());

  const { body } = await user.api.post('/calendar/subscriptions');

  expect(body.code).toBe('paid_plan_required');
});

it('keeps the URL when a stale screen asks for another', async () => {
  const { user, requestFeed } = await createSubscriber();

  await user.api.post('/calendar/subscriptions').expect(409);

  await requestFeed().expect(200);
});

it.each(['paid', 'free'])('revokes the URL on the %s plan', async (plan) => {
  const { user, id, requestFeed, setPlan } = await createSubscriber();
  await setPlan(plan);

  await user.api.delete(`/calendar/subscriptions/${id}`).expect(204);

  await requestFeed().expect(404);
  expect(await getBody(user, '/calendar/subscriptions/current')).toEqual({ id: null });
});

it('keeps a newer subscription when a revocation is repeated', async () => {
  const { user, id } = await createSubscriber();
  await user.api.delete(`/calendar/subscriptions/${id}`);
  const { body } = await user.api.post('/calendar/subscriptions').expect(201);

  await user.api.delete(`/calendar/subscriptions/${id}`).expect(404);

  expect(await getBody(user, '/calendar/subscriptions/current')).toEqual({ id: body.id });
});

it('ignores a revocation by another user', async () => {
  const { server, id, requestFeed } = await createSubscriber();
  const otherUser = await createUser(server);

  await otherUser.api.delete(`/calendar/subscriptions/${id}`);

  await requestFeed().expect(200);
});

it('ends with the account', async () => {
  const { user, requestFeed } = await createSubscriber();

  await user.api.delete('/me').expect(204);

  await requestFeed().expect(404);
});

it('neither logs nor stores the token', async () => {
  const { server, token, requestFeed } = await createSubscriber();
  const logSpy = vi.spyOn(server.context.logger, 'info');

  await requestFeed().expect(200);

  const rows = await server.context.database.models.CalendarSubscription.findAll();
  expect(JSON.stringify(logSpy.mock.calls)).toContain('/calendars/:token.ics');
  expect(JSON.stringify([logSpy.mock.calls, rows])).not.toContain(token);
});
