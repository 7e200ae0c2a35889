import { z } from 'zod';

import { redeemInvite, updateFriendSettings } from '../../commands/social/edit-friendships.js';
import { CATEGORIES } from '../../lib/catalog-enums.js';
import { CATEGORY_PLURAL_LABELS } from '../../modules/catalog/releases/labels.js';
import { getFriend } from '../../modules/social/friends/queries.js';
import { categorySetSchema } from '../../modules/social/friends/schemas.js';
import { getInvitePreview } from '../../modules/social/invites/queries.js';
import { encodeInitialValues, pickChangedValues, type FormValues } from '../form-changes.js';
import type { PageInput, PageResult, PageView, PublicPageInput } from '../page.js';
import { createAppUrl, createPath, createSignInPath, readPathId, readToken } from '../paths.js';
import { CATEGORY_ICONS } from '../views/artwork.js';
import { formatCategories } from '../views/lists.js';

const sharingFormSchema = z.object({
  // A form posts one checked box as a string and several as an array.
  categories: z.preprocess((value) => [value].flat(), categorySetSchema).default([]),
  isFinishedIncluded: z.stringbool().default(false),
});

const sharingChangesSchema = z.partialRecord(
  z.enum([...CATEGORIES, 'isFinishedIncluded']),
  z.stringbool(),
);

/** Returns the state of each checkbox. */
function getSharingValues({
  categories,
  isFinishedIncluded,
}: z.output<typeof sharingFormSchema>): FormValues {
  const states = CATEGORIES.map(
    (category) => [category, String(categories.includes(category))] as const,
  );
  return { ...Object.fromEntries(states), isFinishedIncluded: String(isFinishedIncluded) };
}

export async function showInvite({
  context,
  request,
  session,
}: PublicPageInput): Promise<PageView> {
  const token = readToken(request.query);
  const invite = await getInvitePreview(context, session?.user.id ?? null, token);
  const invitePath = createPath('/invite', { token });
  return {
    template: 'invite',
    title: 'Invite',
    data: {
      token,
      invitePath,
      inviterName: invite.inviter.displayName,
      sharedCategories: formatCategories(invite.categories),
      appUrl: createAppUrl(invitePath),
      signInPath: createSignInPath(invitePath),
    },
  };
}

export async function acceptInvite({ context, request, user }: PageInput): Promise<PageResult> {
  const friend = await redeemInvite(context, user.id, readToken(request.body));
  return { redirectTo: `/friends/${friend.id}/sharing` };
}

export async function showSharing({ context, request, user }: PageInput): Promise<PageView> {
  const friend = await getFriend(context.database, user.id, readPathId(request));
  return {
    template: 'sharing',
    title: 'Choose what to share',
    data: {
      friend,
      initialValues: encodeInitialValues(getSharingValues(friend.outgoingSettings)),
      categoryLabels: CATEGORY_PLURAL_LABELS,
      categoryIcons: CATEGORY_ICONS,
    },
  };
}

export async function saveSharing({ context, request, user }: PageInput): Promise<PageResult> {
  const values = getSharingValues(sharingFormSchema.parse(request.body));
  const { isFinishedIncluded, ...categoryChanges } = sharingChangesSchema.parse(
    pickChangedValues(request.body, values),
  );
  await updateFriendSettings(context, user.id, readPathId(request), {
    isFinishedIncluded,
    categoryChanges,
  });
  return { redirectTo: '/' };
}
