import { randomBytes } from 'node:crypto';

import { createInvite, listFriends, redeemInvite, type Category } from '@/lib/api/generated';

import type { TestAccount } from './accounts';

export async function createInviteLink(inviter: TestAccount, categories: Category[] = []) {
  const token = randomBytes(32).toString('hex');
  const { data } = await createInvite({ client: inviter.client, body: { token, categories } });
  return { ...data, token };
}

function redeemInviteUrl({ client }: TestAccount, url: string) {
  return redeemInvite({ client, body: { token: new URL(url).searchParams.get('token') } });
}

/** `inviter` shares `categories`, and `invitee` shares nothing. */
export async function createFriendship(
  inviter: TestAccount,
  invitee: TestAccount,
  categories: Category[] = [],
) {
  await redeemInviteUrl(invitee, (await createInviteLink(inviter, categories)).url);
}

export async function fetchFriends({ client }: TestAccount) {
  return (await listFriends({ client })).data.friends;
}
