import { z } from 'zod';

import { listReports } from '../modules/social/moderation/queries.js';
import { defineCommand, runWithDatabase } from './command.js';

const DEFAULT_REPORT_COUNT = 50;

export const reportsCommand = defineCommand({
  usage: 'reports [count]',
  description: `Print the newest reports as JSON (default ${DEFAULT_REPORT_COUNT})`,
  argumentsSchema: z.tuple([z.coerce.number().int().positive().optional()]),
  run: ([reportCount = DEFAULT_REPORT_COUNT], environment) =>
    runWithDatabase(environment, async (database) =>
      JSON.stringify(await listReports(database, reportCount), null, 2),
    ),
});
