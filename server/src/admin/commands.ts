import type { Environment } from '../config.js';
import { backupCommand } from './backup.js';
import { checkProvidersCommand } from './check-providers.js';
import { USAGE_PREFIX, type AdminCommand } from './command.js';
import { reportsCommand } from './reports.js';
import { restoreCommand } from './restore.js';
import { setPlanCommand } from './set-plan.js';
import { statusCommand } from './status.js';

const COMMANDS: AdminCommand[] = [
  backupCommand,
  checkProvidersCommand,
  reportsCommand,
  restoreCommand,
  setPlanCommand,
  statusCommand,
];

function formatUsage(): string {
  const columnWidth = Math.max(...COMMANDS.map(({ usage }) => usage.length));
  const lines = COMMANDS.map(
    ({ usage, description }) => `  ${usage.padEnd(columnWidth)}  ${description}`,
  );
  return [`${USAGE_PREFIX} <command>`, ...lines].join('\n');
}

/** Runs the command that the first argument names and returns its output. */
export async function runAdminCommand(
  [commandName, ...commandArguments]: string[],
  environment: Environment,
): Promise<string> {
  const command = COMMANDS.find(({ usage }) => usage.split(' ')[0] === commandName);
  if (!command) throw new Error(formatUsage());
  return command.run(commandArguments, environment);
}
