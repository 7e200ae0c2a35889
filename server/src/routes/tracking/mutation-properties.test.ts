import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createCustomItem } from '../../../test/custom-items.js';
import {
  buildMutation,
  buildWeeklyEpisodes,
  createItem,
  createUser,
  insertRows,
  undoMutation,
} from '../../../test/factories.js';
import { createHousehold, createManagedUser, setWatchGroup } from '../../../test/households.js';
import { MUTATION_KINDS } from '../../../test/mutation-kinds.js';
import { startTestServer } from '../../../test/test-server.js';
import { UNLOGGED_MODEL_NAMES } from '../../database/change-log-sql.js';
import { DAY_MS, formatInstant } from '../../lib/time.js';
import { routes } from '../index.js';

const PARAMETERS = { seed: 20270109, numRuns: Number(process.env.RUN_COUNT ?? 10) };
/** Undo may leave a row of these behind, which shows only while its cause holds. */
const SIDE_EFFECT_PATTERN = /^(AlertJob|FamilyAddition|FeedEvent) /;
const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/g;

function generateWrite(kind, userIndex, category) {
  const { fields } = MUTATION_KINDS[kind];
  return fc.record({ kind: fc.constant(kind), userIndex, category: fc.constant(category), fields });
}

/** Generates an `action` of user 0, and any user's writes to the same item before and after it. */
function generateScenario(kind) {
  return fc.constantFrom(...MUTATION_KINDS[kind].categories).chain((category) => {
    const anyWrite = fc.oneof(
      ...Object.keys(MUTATION_KINDS)
        .filter((name) => MUTATION_KINDS[name].categories.includes(category))
        .map((name) => generateWrite(name, fc.constantFrom(0, 0, 1, 2), category)),
    );
    return fc.record({
      hasGroup: fc.constantFrom(true, true, false),
      earlierWrites: fc.array(anyWrite, { maxLength: 3 }),
      action: generateWrite(kind, fc.constant(0), category),
      laterWrites: fc.array(anyWrite.filter(MUTATION_KINDS[kind].isIndependent), {
        minLength: 1,
        maxLength: 3,
      }),
    });
  });
}

/** A household of three accounts and a managed user. The server's clock advances before each write. */
class Simulation {
  async start() {
    this.server = await startTestServer();
    this.users = await Promise.all([0, 1, 2].map(() => createUser(this.server, { plan: 'paid' })));
    await createHousehold(...this.users);
    this.members = [...this.users, await createManagedUser(this.users[0], 'Leo')];
    return this;
  }

  /** Returns `itemCount` items with the same history. */
  async createItems(itemCount, { action: { category }, hasGroup, earlierWrites }) {
    const episodes = category === 'tv' ? buildWeeklyEpisodes('2027-01-15', 3) : [];
    const items = [];
    while (items.length < itemCount) {
      if (category === 'custom') {
        items.push(await this.createMatchedCustomItem());
        continue;
      }
      const item = await createItem(this.server, { category, episodes, lifecycle: 'ended' });
      if (hasGroup) await this.createGroup(item).expect(204);
      items.push(item);
    }
    for (const write of earlierWrites) await this.sendWrite(write, items);
    return items;
  }

  async createMatchedCustomItem() {
    const { id } = await createCustomItem(this.users[0]);
    const { id: matchId } = await createItem(this.server);
    await insertRows(this.server, 'CustomItemMatch', [
      { customId: id, itemId: matchId, createdAt: 0 },
    ]);
    return { id, matchId, episodes: [] };
  }

  createGroup(item) {
    const [user, invitee] = this.users;
    if (item.category !== 'book') return setWatchGroup(user, item, this.users);
    return user.api
      .post('/reading-invitations')
      .send({ itemId: item.id, inviteeIds: [invitee.id] });
  }

  /** Sends `write` for each of `items` at one instant, and returns the means to undo or repeat the last. */
  async sendWrite({ kind, userIndex, fields }, items) {
    const user = this.users[userIndex];
    this.server.setNow(formatInstant(this.server.context.clock.getNow() + 1000));
    let result;
    for (const item of items) {
      const [method, path, body] = MUTATION_KINDS[kind].createRequest(item, fields, this.members);
      const mutation = buildMutation(user, body);
      const sendRequest = () => user.api[method](path).send(mutation);
      const { ok: isApplied, status } = await sendRequest();
      expect([204, 200, 403, 404, 409]).toContain(status);
      result = {
        repeat: () => isApplied && sendRequest().expect(status),
        undo: () => undoMutation(user, mutation.mutationId).expect(isApplied ? 204 : 404),
      };
    }
    return result;
  }

  /** Returns, as sorted lines, the rows of every table that mention `item`. */
  async listRows(item) {
    const { database } = this.server.context;
    const selections = Object.entries(database.models)
      .filter(([name]) => !UNLOGGED_MODEL_NAMES.includes(name))
      .map(([name, model]) => {
        const members = Object.values(model.getAttributes())
          .filter(({ autoIncrement }) => !autoIncrement)
          .map(({ field }) => `'${field}', "${field}"`);
        return `SELECT '${name} ' || json_object(${members}) AS line FROM ${model.tableName}`;
      });
    const rows = await database.selectRows(
      `SELECT line FROM (${selections.join(' UNION ALL ')}) WHERE instr(line, $id) ORDER BY line`,
      { id: item.id },
    );
    return rows.map(({ line }) => line);
  }

  /**
   * Like `listRows`, without the ids that differ between two items. A mark that is set again keeps
   * its first author and time, so only the day of `completed_at`, which History shows, is compared.
   */
  async listComparableRows(item) {
    const members = await this.server.context.database.models.ViewingGroupMember.findAll({
      where: { itemId: item.id },
      order: ['userId'],
    });
    const namesById = new Map([
      ...this.members.map(({ id }, index) => [id, `user ${index}`]),
      ...item.episodes.map(({ id }, index) => [id, `episode ${index}`]),
      ...members.map(({ groupId }, index) => [groupId, `group ${index}`]),
    ]);
    return (await this.listRows(item))
      .filter((line) => !SIDE_EFFECT_PATTERN.test(line))
      .map((line) => line.replace(/"marked_by_user_id":"[^"]+"/, ''))
      .map((line) =>
        line.replace(/(?<="completed_at":)[\d.]+/, (time) => Math.floor(time / DAY_MS)),
      )
      .map((line) => line.replace(UUID_PATTERN, (id) => namesById.get(id) ?? 'id'))
      .sort();
  }
}

it('has a kind for every route that takes a mutationId', () => {
  const mutationRoutes = routes.filter(({ body }) => body?.shape?.mutationId);

  expect(Object.keys(MUTATION_KINDS)).toHaveLength(mutationRoutes.length);
});

describe.each(Object.keys(MUTATION_KINDS))('a %s mutation', { timeout: 600_000 }, (kind) => {
  async function assertProperty(checkScenario) {
    const simulation = await new Simulation().start();
    const property = fc.asyncProperty(generateScenario(kind), (scenario) =>
      checkScenario(simulation, scenario),
    );
    await fc.assert(property, PARAMETERS);
  }

  it('and its Undo leave every row as it was', () =>
    assertProperty(async (simulation, scenario) => {
      const [item] = await simulation.createItems(1, scenario);
      const expectedRows = await simulation.listRows(item);
      const action = await simulation.sendWrite(scenario.action, [item]);

      await action.undo();

      expect(await simulation.listRows(item)).toEqual(expectedRows);
    }));

  it('and its Undo equal no action, with other devices’ writes in between', () =>
    assertProperty(async (simulation, scenario) => {
      const [item, controlItem] = await simulation.createItems(2, scenario);
      const action = await simulation.sendWrite(scenario.action, [item]);
      for (const write of scenario.laterWrites) {
        await simulation.sendWrite(write, [item, controlItem]);
      }

      await action.undo();

      expect(await simulation.listComparableRows(item)).toEqual(
        await simulation.listComparableRows(controlItem),
      );
    }));

  it('changes nothing when its request is repeated after later writes', () =>
    assertProperty(async (simulation, scenario) => {
      const [item] = await simulation.createItems(1, { ...scenario, earlierWrites: [] });
      const action = await simulation.sendWrite(scenario.action, [item]);
      for (const write of scenario.earlierWrites) await simulation.sendWrite(write, [item]);
      const expectedRows = await simulation.listRows(item);

      await action.repeat();

      expect(await simulation.listRows(item)).toEqual(expectedRows);
    }));
});
