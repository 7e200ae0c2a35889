import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import { getErrorMessage } from '@/lib/api/error-messages';
import { deleteAccount, exportAccount, exportCalendar } from '@/lib/api/generated';
import { showErrorToast, showToast } from '@/lib/toast';
import type { SharedFile } from '@/services/file-sharing';

import { useRuntime, useServices } from '@/hooks/use-runtime';
import { useApiClient } from '@/hooks/use-session';

export type ExportKind = 'account' | 'calendar';

const FILE_FETCHERS: Record<ExportKind, (client: ApiClient) => Promise<SharedFile>> = {
  async account(client) {
    const { data } = await exportAccount({ client });
    return {
      name: 'morrow-data.json',
      mimeType: 'application/json',
      content: JSON.stringify(data, null, 2),
    };
  },
  async calendar(client) {
    const { data } = await exportCalendar({ client });
    return { name: 'morrow.ics', mimeType: 'text/calendar', content: data.content };
  },
};

/** Fetches an export and opens the share sheet for it. */
export function useShareExport(kind: ExportKind): UseMutationResult<void, Error, void> {
  const client = useApiClient();
  const { fileSharing } = useServices();
  return useMutation({
    mutationFn: async () => fileSharing.shareFile(await FILE_FETCHERS[kind](client)),
    onError: (error) => showErrorToast(`Couldn’t export. ${getErrorMessage(error)}`),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const client = useApiClient();
  const { sessionManager } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      await deleteAccount({ client });
      await sessionManager.signOut();
    },
    onSuccess: () => showToast('Your account was deleted'),
  });
}
