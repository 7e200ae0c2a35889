import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/lib/api/error-messages';
import type { Household } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { formatMemberSetName, formatRefusedMembers } from '@/lib/format/viewing-groups';
import { playConfirmationHaptic } from '@/lib/haptics';
import {
  applyAssignmentToCache,
  ASSIGNMENT_MUTATION_KEY,
  invertAssignment,
  sendAssignment,
  type Assignment,
} from '@/lib/household/assignment';
import { showErrorToast, showToast, showUndoToast } from '@/lib/toast';

import { refreshGroups } from '@/hooks/queries/use-group-mutation';
import { useSession } from '@/hooks/use-session';

/** Returns a function that shows an assignment at once and reverts it if the request fails. */
export function useAssignItem(household: Household): (assignment: Assignment) => void {
  const session = useSession();
  const { client, queryClient, userId } = session;

  const { mutate } = useMutation<unknown, Error, Assignment>({
    mutationKey: ASSIGNMENT_MUTATION_KEY,
    // Mutations with one scope are sent in order.
    scope: { id: 'assignment' },
    mutationFn: (assignment) => sendAssignment(client, assignment),
    onMutate: async (assignment) => {
      playConfirmationHaptic();
      await queryClient.cancelQueries({ queryKey: QUERY_KEYS.groups });
      applyAssignmentToCache(queryClient, assignment);
    },
    onSuccess: (_data, assignment) => {
      if (!assignment.isUndo) showConfirmation(assignment);
    },
    onError: (error, assignment) => {
      applyAssignmentToCache(queryClient, invertAssignment(assignment));
      showFailure(error, assignment);
    },
    onSettled: () => {
      // An earlier refetch would overwrite the assignments that are still pending.
      if (queryClient.isMutating({ mutationKey: ASSIGNMENT_MUTATION_KEY }) === 1)
        void refreshGroups(session);
    },
  });

  function showFailure(error: Error, { item, memberIds, previousMemberIds }: Assignment): void {
    const addedMembers = household.members.filter(
      ({ id }) => id !== userId && memberIds.includes(id) && !previousMemberIds.includes(id),
    );
    const overrides = { together_consent_required: formatRefusedMembers(addedMembers) };
    showErrorToast(`${item.title} was not moved. ${getErrorMessage(error, overrides)}`);
  }

  function showConfirmation(assignment: Assignment): void {
    const { item, memberIds } = assignment;
    const isUnassigned = memberIds.length === 0;
    const destination = isUnassigned
      ? 'Still to Decide'
      : formatMemberSetName(household, memberIds, userId);
    const message = `${item.title} moved to ${destination}`;
    // Only its members can change a group.
    if (isUnassigned || memberIds.includes(userId)) {
      showUndoToast(message, () => mutate(invertAssignment(assignment)));
    } else {
      showToast(message);
    }
  }

  return mutate;
}
