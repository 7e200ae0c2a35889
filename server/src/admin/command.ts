import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { parseSettings, SettingsError, type Environment } from '../config.js';
import { openLiveDatabase, type Database } from '../database/database.js';

export const USAGE_PREFIX = 'Usage: npm run admin --';

export interface AdminCommand<Arguments = string[]> {
  /** The command's name and parameters, such as `backup <file>`. */
  usage: string;
  description: string;
  /** Returns the text to print. A rejection prints its message and exits with code 1. */
  run: (commandArguments: Arguments, environment: Environment) => Promise<string>;
}

/** Returns a command that validates the arguments after its name with `argumentsSchema`. */
export function defineCommand<Arguments>({
  usage,
  description,
  argumentsSchema,
  run,
}: AdminCommand<Arguments> & { argumentsSchema: z.ZodType<Arguments> }): AdminCommand {
  return {
    usage,
    description,
    async run(commandArguments, environment) {
      const result = argumentsSchema.safeParse(commandArguments);
      if (!result.success) throw new Error(`${USAGE_PREFIX} ${usage}`);
      return run(result.data, environment);
    },
  };
}

export function readDatabasePath(environment: Environment): string {
  const settings = parseSettings(z.object({ DATABASE_PATH: z.string() }), environment);
  return path.resolve(settings.DATABASE_PATH);
}

export function readExistingDatabasePath(environment: Environment): string {
  const databasePath = readDatabasePath(environment);
  if (!existsSync(databasePath)) {
    throw new SettingsError(`DATABASE_PATH ${databasePath} does not exist`);
  }
  return databasePath;
}

/** Runs `callback` on the database at `DATABASE_PATH`, which a server may be using. */
export async function runWithDatabase<Result>(
  environment: Environment,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openLiveDatabase(readExistingDatabasePath(environment));
  try {
    return await callback(database);
  } finally {
    await database.close();
  }
}
