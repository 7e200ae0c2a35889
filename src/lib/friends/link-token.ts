import { getRandomBytesAsync } from 'expo-crypto';

import { isOutcomeUnknown } from '@/lib/api/api-error';

const TOKEN_BYTE_COUNT = 32;

/** Returns the token of an invite or share link, in lowercase hexadecimal. */
async function createLinkToken(): Promise<string> {
  // The synchronous variant can fall back to Math.random in a development build.
  const bytes = await getRandomBytesAsync(TOKEN_BYTE_COUNT);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/**
 * Returns a function that calls `sendRequest` with its options and a new token. After a lost response
 * the same options get the same token, so that the request is a retry and creates no second link.
 */
export function createLinkSender<Options extends object, Result>(
  sendRequest: (body: Options & { token: string }) => Promise<Result>,
): (options: Options) => Promise<Result> {
  const unansweredTokens = new Map<string, string>();
  return async (options) => {
    const optionsKey = JSON.stringify(options);
    const token = unansweredTokens.get(optionsKey) ?? (await createLinkToken());
    unansweredTokens.delete(optionsKey);
    try {
      return await sendRequest({ ...options, token });
    } catch (error) {
      if (isOutcomeUnknown(error)) unansweredTokens.set(optionsKey, token);
      throw error;
    }
  };
}
