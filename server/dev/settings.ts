import { networkInterfaces } from 'node:os';
import path from 'node:path';

import type { Environment } from '../src/config.js';
import { formatInstant } from '../src/lib/time.js';

export const DATA_DIRECTORY = path.join(import.meta.dirname, '..', 'data');

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    'localhost'
  );
}

/** Returns `process.env` over defaults that need no key, network or `.env` file. */
export function getDevEnvironment(port: number, smtpUrl: string): Environment {
  // Sample dates are relative to the day of seeding, so each day has its own database.
  const catalogName = process.env.CATALOG_PROVIDERS ? 'providers' : 'samples';
  const startDate = (process.env.START_TIME ?? formatInstant(Date.now())).slice(0, 10);
  const fileName = `dev-${catalogName}-${startDate}.sqlite`;
  return {
    DATABASE_PATH: path.join(DATA_DIRECTORY, fileName),
    PUBLIC_URL: `http://${getLanAddress()}:${port}`,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'morrow@example.com',
    REQUESTS_PER_MINUTE: '1000000',
    SIGN_IN_LINKS_PER_HOUR: '10000',
    LOG_LEVEL: 'warn',
    ...process.env,
  };
}
