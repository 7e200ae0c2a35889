import { runEntryPoint } from '../entry-point.js';
import { runAdminCommand } from './commands.js';

await runEntryPoint(async () => {
  console.log(await runAdminCommand(process.argv.slice(2), process.env));
});
