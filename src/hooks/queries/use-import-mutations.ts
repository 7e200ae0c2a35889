import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import {
  cancelImport,
  confirmImport,
  keepImportEntry,
  matchImportEntry,
  retryImport,
  selectImportFollows,
  skipImportEntry,
  undoImport,
  type Category,
  type ImportFollowPage,
  type SearchResult,
} from '@/lib/api/generated';
import { invalidateQueryKeys } from '@/lib/api/invalidation';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { updateEachPage } from '@/lib/api/query-updates';
import { uploadImport, type ImportUpload } from '@/lib/imports/upload';

import { useSession } from '@/hooks/use-session';

/** Writes run in order, so a confirmation waits for the selections before it. */
const SCOPE = { id: 'imports' };
const COMMANDS = {
  cancel: cancelImport,
  confirm: confirmImport,
  retry: retryImport,
  undo: undoImport,
};

/** Refetches after a refusal too, since the import may have been changed elsewhere. */
function useImportMutation<Result, Variables>(
  sendRequest: (client: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { client, queryClient } = useSession();
  return useMutation({
    scope: SCOPE,
    mutationFn: (variables: Variables) => sendRequest(client, variables),
    onSettled: (_result, error) => {
      const refetch = invalidateQueryKeys(queryClient, [QUERY_KEYS.imports]);
      return error ? undefined : refetch;
    },
  });
}

/** The result is the id of the new import. */
export function useUploadImport(): UseMutationResult<string, Error, ImportUpload> {
  return useImportMutation(uploadImport);
}

export function useImportCommand(
  importId: string,
  command: keyof typeof COMMANDS,
): UseMutationResult<unknown, Error, void> {
  return useImportMutation<unknown, void>((client) =>
    COMMANDS[command]({ client, path: { id: importId } }),
  );
}

/** Matches the entry to a target, or skips it for null. */
export function useResolveImportEntry(
  importId: string,
  entryId: number,
): UseMutationResult<unknown, Error, SearchResult | null> {
  return useImportMutation<unknown, SearchResult | null>((client, target) => {
    const request = { client, path: { id: importId, entryId } };
    if (!target) return skipImportEntry(request);
    return matchImportEntry({
      ...request,
      body: { targetType: target.targetType, targetId: target.id },
    });
  });
}

/** Has the import create a custom item of the given category for the entry. */
export function useKeepImportEntry(
  importId: string,
  entryId: number,
): UseMutationResult<unknown, Error, Category> {
  return useImportMutation<unknown, Category>((client, category) =>
    keepImportEntry({ client, path: { id: importId, entryId }, body: { category } }),
  );
}

interface FollowSelection {
  /** Absent for every title. */
  targetId?: string;
  isSelected: boolean;
}

/** One target changes at once. For every title, only the server knows how many the plan allows. */
export function useSelectImportFollows(
  importId: string,
  onError: (error: Error) => void,
): UseMutationResult<unknown, Error, FollowSelection> {
  const { client, queryClient } = useSession();
  const filters = { queryKey: QUERY_KEYS.importFollows };
  return useMutation({
    scope: SCOPE,
    mutationFn: (body: FollowSelection) =>
      selectImportFollows({ client, path: { id: importId }, body }),
    onMutate: ({ targetId, isSelected }) => {
      updateEachPage<ImportFollowPage>(queryClient, filters, (page) => ({
        ...page,
        follows: page.follows.map((follow) =>
          follow.target.id === targetId ? { ...follow, isSelected } : follow,
        ),
      }));
      // A read in flight will overwrite this update.
      return { isCacheCurrent: targetId !== undefined && queryClient.isFetching(filters) === 0 };
    },
    onError,
    onSettled: (_result, error, _selection, context) => {
      const queryKey =
        context?.isCacheCurrent && !error ? QUERY_KEYS.importList : QUERY_KEYS.imports;
      void invalidateQueryKeys(queryClient, [queryKey]);
    },
  });
}
