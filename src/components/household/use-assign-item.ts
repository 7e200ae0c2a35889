import { onlineManager, useMutation, useMutationState } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { refreshGroups } from '@/hooks/queries/use-group-mutation';
import { useSession } from '@/hooks/use-session';
import { getWriteErrorMessage } from '@/lib/api/error-messages';
import { setWatchGroup, undoMutation, type Household } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { formatMemberSetName, formatRefusedMembers } from '@/lib/format/viewing-groups';
import { playConfirmationHaptic } from '@/lib/haptics';
import {
  applyAssignmentToCache,
  ASSIGNMENT_MUTATION_KEY,
  invertAssignment,
  type Assignment,
} from '@/lib/household/assignment';
import { showErrorToast, showUndoToast } from '@/lib/toast';

interface AssignmentWrite {
  /** What the screen shows until the server answers. */
  assignment: Assignment;
  sendRequest: () => Promise<unknown>;
}

/** Returns the latest recent assignment that the server has accepted. */
export function useLastAssignment(): Assignment | undefined {
  return useMutationState({
    filters: { mutationKey: ASSIGNMENT_MUTATION_KEY, status: 'success' },
    select: ({ state }) => (state.variables as AssignmentWrite).assignment,
  }).at(-1);
}

/** Returns a function that shows an assignment at once and reverts it if the request fails. */
export function useAssignItem(household: Household): (assignment: Assignment) => void {
  const session = useSession();
  const { client, queryClient, userId } = session;

  const { mutate } = useMutation({
    mutationKey: ASSIGNMENT_MUTATION_KEY,
    // Mutations with one scope are sent in order.
    scope: { id: 'assignment' },
    mutationFn: ({ sendRequest }: AssignmentWrite) => sendRequest(),
    onMutate: async ({ assignment }) => {
      playConfirmationHaptic();
      await queryClient.cancelQueries({ queryKey: QUERY_KEYS.groups });
      applyAssignmentToCache(queryClient, assignment);
      return onlineManager.isOnline();
    },
    onError: (error, { assignment }, wasOnline = true) => {
      applyAssignmentToCache(queryClient, invertAssignment(assignment));
      showFailure(error, wasOnline, assignment);
    },
    onSettled: () => {
      // An earlier refetch would overwrite the assignments that are still pending.
      if (queryClient.isMutating({ mutationKey: ASSIGNMENT_MUTATION_KEY }) === 1)
        void refreshGroups(session);
    },
  });

  function showFailure(error: Error, wasOnline: boolean, assignment: Assignment): void {
    const { item, memberIds, previousMemberIds } = assignment;
    const addedMembers = household.members.filter(
      ({ id }) => id !== userId && memberIds.includes(id) && !previousMemberIds.includes(id),
    );
    const overrides = { together_consent_required: formatRefusedMembers(addedMembers) };
    showErrorToast(
      getWriteErrorMessage(error, wasOnline, `${item.title} was not moved.`, overrides),
    );
  }

  async function sendAssignment(assignment: Assignment): Promise<void> {
    const { item, memberIds, previousMemberIds } = assignment;
    const mutationId = randomUUID();
    const body = { memberIds, previousMemberIds, mutationId };
    await setWatchGroup({ client, path: { id: item.id }, body });

    const destination =
      memberIds.length === 0
        ? 'Still to Decide'
        : formatMemberSetName(household, memberIds, userId);
    showUndoToast(`${item.title} moved to ${destination}`, () =>
      mutate({
        assignment: invertAssignment(assignment),
        sendRequest: () => undoMutation({ client, path: { mutationId } }),
      }),
    );
  }

  return (assignment) => mutate({ assignment, sendRequest: () => sendAssignment(assignment) });
}
