import type { AppContext } from '../../context.js';
import {
  redeemSignInToken,
  type SignInResult,
} from '../../modules/accounts/auth/sign-in-service.js';
import type { Locale } from '../../modules/accounts/users/schemas.js';
import { updateUser } from './update-user.js';

/** The device decides the time zone and language. An existing account keeps its editable region. */
export function signInDevice(
  context: AppContext,
  token: string,
  locale: Locale,
): Promise<SignInResult> {
  return context.database.runWriteTransaction(async () => {
    const { sessionToken, user } = await redeemSignInToken(context, token, locale);
    const { timeZone, language } = locale;
    return { sessionToken, user: await updateUser(context, user.id, { timeZone, language }) };
  });
}
