import type { ApiClient } from '@/lib/api/api-client';
import { hasErrorCode } from '@/lib/api/api-error';
import { getCurrentUser, getHousehold } from '@/lib/api/generated';

/** A user without a household can still mark for themselves. */
async function fetchMemberIds(client: ApiClient): Promise<string[]> {
  const { household } = (await getHousehold({ client })).data;
  const members = household?.members ?? [(await getCurrentUser({ client })).data];
  return members.map(({ id }) => id);
}

/**
 * The server refuses a whole mark if one of its `userIds` has left the household since it was
 * queued. It is then sent again for those who remain, and rejects only if nobody does.
 */
export async function sendMark(
  client: ApiClient,
  userIds: string[] | undefined,
  sendRequest: (recipientIds?: string[]) => Promise<unknown>,
): Promise<unknown> {
  try {
    return await sendRequest(userIds);
  } catch (error) {
    if (!userIds || !hasErrorCode(error, 'mark_not_allowed')) throw error;
    const memberIds = await fetchMemberIds(client);
    const remainingIds = userIds.filter((id) => memberIds.includes(id));
    if (remainingIds.length === 0) throw error;
    return sendRequest(remainingIds);
  }
}
