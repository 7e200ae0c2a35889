import { z } from 'zod';

import { leaveHousehold } from '../../commands/social/leave-household.js';
import { HttpError, type ErrorCode } from '../../http/errors.js';
import { MAX_HOUSEHOLD_MEMBER_COUNT } from '../../lib/shared-limits.js';
import { findHousehold } from '../../modules/social/households/item-queries.js';
import { joinHousehold } from '../../modules/social/households/service.js';
import type { PageInput, PageResult, PageView } from '../page.js';
import { getAvatarColorIndex } from '../views/avatar.js';
import { formatNames } from '../views/people.js';

const JOIN_ERROR_TEXTS: Partial<Record<ErrorCode, string>> = {
  join_code_invalid: 'No household has that code. Check it with the person who sent it.',
  household_full: `This household is full. It can have ${MAX_HOUSEHOLD_MEMBER_COUNT} members.`,
};

// Chat apps copy a whole message, so the app's invitation text may be pasted with the code.
const MESSAGE_PREFIX_PATTERN = /^.*enter the code /;

const joinFormSchema = z.object({ joinCode: z.string() });

function createJoinView(joinCode = '', errorText?: string): PageView {
  return { template: 'join-household', title: 'Join a household', data: { joinCode, errorText } };
}

export async function showHousehold({ context, user }: PageInput): Promise<PageView> {
  const household = await findHousehold(context.database, user.id);
  if (!household) return createJoinView();

  const memberIds = household.members.map(({ id }) => id);
  const members = household.members.map((member) => ({
    ...member,
    colorIndex: getAvatarColorIndex(member.id, memberIds),
  }));
  return { template: 'household', title: household.name, data: { household, members } };
}

export async function submitJoinForm({ context, request, user }: PageInput): Promise<PageResult> {
  const { joinCode } = joinFormSchema.parse(request.body);
  try {
    await joinHousehold(context, user.id, joinCode.replace(MESSAGE_PREFIX_PATTERN, ''));
    return { redirectTo: '/household', flash: { text: 'You joined the household' } };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    if (error.code === 'already_in_household') {
      return { redirectTo: '/household', flash: { text: 'You are already in a household' } };
    }
    const errorText = JOIN_ERROR_TEXTS[error.code];
    if (!errorText) throw error;
    return { ...createJoinView(joinCode, errorText), status: error.status };
  }
}

export async function showLeaveForm({ context, user }: PageInput): Promise<PageResult> {
  const household = await findHousehold(context.database, user.id);
  if (!household) return { redirectTo: '/household' };

  const { name, members, blockedMembers } = household;
  const managedUsers = members.filter(({ isManaged }) => isManaged);
  return {
    template: 'leave-household',
    title: `Leave ${name}?`,
    data: {
      isLastAccount: members.length - managedUsers.length + blockedMembers.length === 1,
      isOwner: members.some(({ id, isOwner }) => id === user.id && isOwner),
      managedUserNames: formatNames(managedUsers),
    },
  };
}

export async function submitLeaveForm({ context, user }: PageInput): Promise<PageResult> {
  await leaveHousehold(context, user.id);
  return { redirectTo: '/household', flash: { text: 'You left the household' } };
}
