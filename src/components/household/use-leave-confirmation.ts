import type { ConfirmMutationSheetProps } from '@/components/ui/confirm-mutation-sheet';
import { useLeaveHousehold } from '@/hooks/queries/use-household';
import { useSession } from '@/hooks/use-session';
import type { Household } from '@/lib/api/generated';
import { formatNames } from '@/lib/format/viewing-groups';

function describeLeaving({ members, blockedMembers }: Household, userId: string): string {
  const retainedData = 'You keep your list and what you have watched.';
  const managedUsers = members.filter(({ isManaged }) => isManaged);
  if (members.length - managedUsers.length + blockedMembers.length === 1) {
    const lostData =
      managedUsers.length > 0 ? ` So is the progress of ${formatNames(managedUsers)}.` : '';
    return `A household is deleted when its last member with an account leaves.${lostData} ${retainedData}`;
  }
  const isOwner = members.some((member) => member.id === userId && member.isOwner);
  return [
    `You stop sharing shows and movies with it. ${retainedData}`,
    'You leave its watch groups, except with friends who have Watch Together on, and reading groups with no friend in them.',
    ...(isOwner ? ['The member who has been here longest becomes the owner.'] : []),
  ].join('\n\n');
}

/** Returns the props of the sheet that confirms leaving `household`. */
export function useLeaveConfirmation(
  household: Household,
): Omit<ConfirmMutationSheetProps, 'isOpen' | 'onClose'> {
  const { userId } = useSession();
  return {
    title: 'Leave this household?',
    description: describeLeaving(household, userId),
    confirmLabel: 'Leave',
    isDestructive: true,
    mutation: useLeaveHousehold(),
  };
}
