import { z } from 'zod';

import { setPlanGrant } from '../commands/accounts/update-plan.js';
import type { Database } from '../database/database.js';
import { systemClock } from '../lib/clock.js';
import { PLANS, type Plan } from '../lib/user-enums.js';
import { emailSchema } from '../modules/accounts/auth/schemas.js';
import { getUser } from '../modules/accounts/users/queries.js';
import { defineCommand, runWithDatabase } from './command.js';

async function setPlan(database: Database, email: string, plan: Plan): Promise<string> {
  const user = await database.models.User.findOne({ where: { email } });
  if (!user) throw new Error(`No user has the email ${email}`);

  await setPlanGrant({ database, clock: systemClock }, user.id, plan === 'paid');
  return (await getUser(database, user.id)).plan === plan
    ? `${email} is on plan ${plan}`
    : `${email} has no grant, but stays on plan paid until their store subscription ends`;
}

export const setPlanCommand = defineCommand({
  usage: 'set-plan <email> <free|paid>',
  description: 'Grant or withdraw the paid plan',
  argumentsSchema: z.tuple([emailSchema, z.enum(PLANS)]),
  run: ([email, plan], environment) =>
    runWithDatabase(environment, (database) => setPlan(database, email, plan)),
});
