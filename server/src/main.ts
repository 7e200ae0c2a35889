import { createApp } from './app.js';
import { runEntryPoint } from './entry-point.js';
import { jobs } from './jobs/index.js';
import { createJobRunner } from './jobs/job-runner.js';
import { createProductionContext } from './production-context.js';
import { startServer } from './serve.js';

// A new database and its journal files are readable only by the server's account.
process.umask(0o077);

await runEntryPoint(async () => {
  const context = await createProductionContext(process.env);
  // Node's own report prints every property of the error, including SQL parameters.
  process.on('uncaughtException', (error) => {
    context.logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });

  const jobRunner = createJobRunner(context, jobs);
  const port = await startServer(createApp(context, jobRunner), jobRunner, context);
  context.logger.info({ port }, 'Server listening');
});
