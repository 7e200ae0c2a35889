import { Router } from 'express';

import type { AppContext } from '../src/context.js';
import { HOUR_MS } from '../src/lib/time.js';
import { createToken, hashToken } from '../src/lib/tokens.js';
import { signInLinkRequestSchema } from '../src/modules/accounts/auth/schemas.js';
import { getSampleEmail, SAMPLE_ACCOUNT_NAMES, SAMPLE_ACCOUNTS } from './seed/sample-accounts.js';

/** Lists the sample accounts and creates sign-in links without mail or a rate limit. */
export function createAccountRoutes({ config, database, clock }: AppContext): Router {
  const accounts = SAMPLE_ACCOUNT_NAMES.map((name) => {
    const { displayName, description } = SAMPLE_ACCOUNTS[name];
    return { email: getSampleEmail(name), displayName, description };
  });
  return Router()
    .get('/accounts', (_request, response) => response.json(accounts))
    .post('/sign-in-links', async (request, response) => {
      const { email } = signInLinkRequestSchema.parse(request.body);
      const token = createToken();
      const expiresAt = clock.getNow() + HOUR_MS;
      await database.runWriteTransaction(() =>
        database.models.SignInToken.create({ tokenHash: hashToken(token), email, expiresAt }),
      );
      response.json({ url: `${config.publicUrl}/sign-in?token=${token}`, token });
    });
}
