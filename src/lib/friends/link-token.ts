import { getRandomBytesAsync } from 'expo-crypto';

const TOKEN_BYTE_COUNT = 32;

/** Returns the token of an invite or share link, in lowercase hexadecimal. */
export async function createLinkToken(): Promise<string> {
  // The synchronous variant can fall back to Math.random in a development build.
  const bytes = await getRandomBytesAsync(TOKEN_BYTE_COUNT);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
