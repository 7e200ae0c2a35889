import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { setPlanGrant } from '../commands/accounts/update-plan.js';
import { parseSettings, SettingsError, type Environment } from '../config.js';
import { backUpDatabase } from '../database/backup.js';
import { openLiveDatabase, type Database } from '../database/database.js';
import { systemClock } from '../lib/clock.js';
import { PLANS, type Plan } from '../lib/user-enums.js';
import { emailSchema } from '../modules/accounts/auth/schemas.js';
import { listReports } from '../modules/social/moderation/queries.js';
import { getUser } from '../modules/accounts/users/queries.js';

const DEFAULT_REPORT_COUNT = 50;

const USAGE = `Usage: npm run admin -- <command>
  backup <file>                 Copy the live database to a new file
  reports [count]               Print the newest reports as JSON (default ${DEFAULT_REPORT_COUNT})
  set-plan <email> <free|paid>  Grant or withdraw the paid plan`;

const argumentsSchema = z.union([
  z.tuple([z.literal('backup'), z.string().min(1)]),
  z.tuple([z.literal('reports'), z.coerce.number().int().positive().optional()]),
  z.tuple([z.literal('set-plan'), emailSchema, z.enum(PLANS)]),
]);

function readDatabasePath(environment: Environment): string {
  const { DATABASE_PATH } = parseSettings(z.object({ DATABASE_PATH: z.string() }), environment);
  if (!existsSync(DATABASE_PATH)) {
    throw new SettingsError(`DATABASE_PATH ${path.resolve(DATABASE_PATH)} does not exist`);
  }
  return DATABASE_PATH;
}

async function setPlan(database: Database, email: string, plan: Plan): Promise<string> {
  const user = await database.models.User.findOne({ where: { email } });
  if (!user) throw new Error(`No user has the email ${email}`);

  await setPlanGrant({ database, clock: systemClock }, user.id, plan === 'paid');
  return (await getUser(database, user.id)).plan === plan
    ? `${email} is on plan ${plan}`
    : `${email} has no grant, but stays on plan paid until their store subscription ends`;
}

/** Runs the command in `commandArguments` and returns its output. */
export async function runAdminCommand(
  commandArguments: string[],
  environment: Environment,
): Promise<string> {
  const { data: command } = argumentsSchema.safeParse(commandArguments);
  if (!command) throw new Error(USAGE);
  const databasePath = readDatabasePath(environment);

  if (command[0] === 'backup') {
    const backupPath = path.resolve(command[1]);
    await backUpDatabase(databasePath, backupPath);
    return `Wrote ${backupPath}`;
  }

  const database = await openLiveDatabase(databasePath);
  try {
    if (command[0] === 'set-plan') return await setPlan(database, command[1], command[2]);
    const reports = await listReports(database, command[1] ?? DEFAULT_REPORT_COUNT);
    return JSON.stringify(reports, null, 2);
  } finally {
    await database.close();
  }
}
