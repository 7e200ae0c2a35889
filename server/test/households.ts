import { buildWeeklyEpisodes, createShow } from './factories.js';
import { createFriendship, getBody, getNames, startWithUsers } from './social.js';

export function joinHousehold(user, joinCode: string) {
  return user.api.post('/household/membership').send({ joinCode });
}

export async function createHousehold(owner, ...members) {
  const { body } = await owner.api.post('/household').send({ name: 'Elm Street' }).expect(201);
  for (const member of members) await joinHousehold(member, body.joinCode).expect(201);
  return body;
}

export async function getHousehold(user) {
  return (await getBody(user, '/household')).household;
}

/** Returns Maya's household with Sam and Noor, an unrelated Jonas, and a show of 3 aired episodes. */
export async function startWithHousehold() {
  const [maya, sam, noor, jonas] = await startWithUsers('Maya', 'Sam', 'Noor', 'Jonas');
  const { server } = maya;
  const { joinCode } = await createHousehold(maya, sam, noor);
  const show = await createShow(server, buildWeeklyEpisodes('2027-01-01', 3), { title: 'Show' });
  return { server, maya, sam, noor, jonas, joinCode, show };
}

export function setTogetherConsent(user, friend, isTogetherEnabled: boolean) {
  return user.api.patch(`/friends/${friend.id}`).send({ isTogetherEnabled }).expect(200);
}

export async function createConsentingFriendship(user, friend) {
  await createFriendship(user, friend);
  await setTogetherConsent(user, friend, true);
  await setTogetherConsent(friend, user, true);
}

export function getIds(people) {
  return people.map((person) => person.id);
}

export function setWatchGroup(user, item, members, fields = {}) {
  return user.api
    .put(`/items/${item.id}/viewing-group`)
    .send({ memberIds: getIds(members), ...fields });
}

export async function getCoViewerNames(user, item) {
  return getNames((await getBody(user, `/items/${item.id}`)).coViewers);
}

export async function getProgress(user, item) {
  return (await getBody(user, `/items/${item.id}`)).progress;
}

export function getWatchedCounts(show, users) {
  return Promise.all(users.map(async (user) => (await getProgress(user, show)).watchedCount));
}

export function postManagedUser(user, displayName: string) {
  return user.api.post('/household/managed-users').send({ displayName });
}

export async function createManagedUser(user, displayName: string) {
  return (await postManagedUser(user, displayName).expect(201)).body.members.at(-1);
}

/** Adds the managed users Leo and Ida to `startWithHousehold`. */
export async function startWithFamily() {
  const household = await startWithHousehold();
  const leo = await createManagedUser(household.maya, 'Leo');
  const ida = await createManagedUser(household.maya, 'Ida');
  return { ...household, leo, ida };
}

/** Reads the stored marks, because a managed user has no API client. */
export function countEpisodeMarks(server, show, people) {
  const { EpisodeMark } = server.context.database.models;
  return Promise.all(
    people.map(({ id }) =>
      EpisodeMark.count({ where: { userId: id, itemId: show.id, isDone: true } }),
    ),
  );
}
