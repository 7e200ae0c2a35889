import { expect, it } from 'vitest';

import { createUser } from '../../../test/factories.js';
import { LONDON, MANCHESTER } from '../../../test/stub-catalog.js';
import { startTestServer } from '../../../test/test-server.js';

async function createUserWithLocations(plan, locations) {
  const user = await createUser(await startTestServer(), { plan });
  for (const location of locations) {
    await user.api.post('/event-locations').send(location).expect(201);
  }
  return user;
}

async function listLocations(user) {
  return (await user.api.get('/event-locations').expect(200)).body.locations;
}

it.each([
  ['free', 1],
  ['paid', 5],
])('limits the %s plan to %i', async (plan, limit) => {
  const locations = Array.from({ length: limit }, (_, index) => ({
    ...MANCHESTER,
    name: `City ${index}`,
  }));
  const user = await createUserWithLocations(plan, locations);

  const response = await user.api.post('/event-locations').send(LONDON);

  expect(response.body.code).toBe('event_location_limit_reached');
});

it('requires the paid plan for another radius', async () => {
  const user = await createUserWithLocations('free', []);

  const response = await user.api.post('/event-locations').send({ ...LONDON, radiusKm: 100 });

  expect(response.body.code).toBe('paid_plan_required');
});

it('keeps only the first location active, at 50 km, after a downgrade', async () => {
  const user = await createUserWithLocations(
    'paid',
    [MANCHESTER, LONDON].map((city) => ({ ...city, radiusKm: 100 })),
  );
  const { database } = user.server.context;

  await database.runWriteTransaction(() =>
    database.models.User.update({ plan: 'free' }, { where: { id: user.id } }),
  );

  expect(await listLocations(user)).toMatchObject([
    { name: 'Manchester', isActive: true, radiusKm: 50 },
    { name: 'London', isActive: false, radiusKm: 100 },
  ]);
});

it('moves a location', async () => {
  const user = await createUserWithLocations('free', [MANCHESTER]);
  const [{ id }] = await listLocations(user);

  await user.api.patch(`/event-locations/${id}`).send(LONDON).expect(200);

  expect(await listLocations(user)).toEqual([{ id, ...LONDON, radiusKm: 50, isActive: true }]);
});

it('deletes a location', async () => {
  const user = await createUserWithLocations('paid', [MANCHESTER, LONDON]);
  const [{ id }] = await listLocations(user);

  await user.api.delete(`/event-locations/${id}`).expect(204);

  expect(await listLocations(user)).toMatchObject([LONDON]);
});

it('leaves another user’s location unchanged', async () => {
  const owner = await createUserWithLocations('free', [MANCHESTER]);
  const [{ id }] = await listLocations(owner);
  const otherUser = await createUser(owner.server);

  await otherUser.api.patch(`/event-locations/${id}`).send(LONDON).expect(404);
  await otherUser.api.delete(`/event-locations/${id}`).expect(404);

  expect(await listLocations(owner)).toMatchObject([MANCHESTER]);
});
