import path from 'node:path';
import { z } from 'zod';

import { backUpDatabase } from '../database/backup.js';
import { defineCommand, readExistingDatabasePath } from './command.js';

export const backupCommand = defineCommand({
  usage: 'backup <file>',
  description: 'Copy the live database to a new file',
  argumentsSchema: z.tuple([z.string().min(1)]),
  async run([fileName], environment) {
    const backupPath = path.resolve(fileName);
    await backUpDatabase(readExistingDatabasePath(environment), backupPath);
    return `Wrote ${backupPath}`;
  },
});
