import { useMemo } from 'react';

import type { Person } from '@/lib/api/generated';
import { formatNames } from '@/lib/format/viewing-groups';
import type { MarkRecipients } from '@/lib/offline/mutations';

import { useSession } from './use-session';

/**
 * Returns the mutation fields that mark exactly `viewers`, and the end of the toast that names them.
 * A mark for the user alone names nobody, so it also reaches their co-viewers.
 */
export function useMarkRecipients(viewers?: Person[]): {
  fields: MarkRecipients;
  toastSuffix: string;
} {
  const { userId } = useSession();
  return useMemo(() => {
    if (!viewers?.some(({ id }) => id !== userId)) return { fields: {}, toastSuffix: '' };
    const userIds = viewers.map(({ id }) => id);
    return {
      fields: { userIds, isForOthers: !userIds.includes(userId) },
      toastSuffix: ` for ${formatNames(viewers)}`,
    };
  }, [viewers, userId]);
}
