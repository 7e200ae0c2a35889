import { useState } from 'react';

import { getErrorMessage } from '@/lib/api/error-messages';
import type { CreatedInvite, FriendSettings } from '@/lib/api/generated';

import { useCreateInvite } from '@/hooks/queries/use-invites';

const RATE_LIMIT_MESSAGE = 'You have reached today’s limit for these invites. Try again tomorrow.';

export type Visibility = Pick<FriendSettings, 'categories' | 'isFinishedIncluded'>;

const INITIAL_VISIBILITY: Visibility = { categories: [], isFinishedIncluded: false };

export interface InviteDraft {
  visibility: Visibility;
  updateVisibility: (update: Partial<Visibility>) => void;
  /** With `email`, the server sends the link there. */
  createInvite: (onCreated: (invite: CreatedInvite) => void, email?: string) => void;
  isPending: boolean;
  errorMessage: string | null;
  clearError: () => void;
}

/** The state of an invite form. Each invite starts with nothing selected. */
export function useInviteDraft(): InviteDraft {
  const { mutate, reset, isPending, error } = useCreateInvite();
  const [visibility, setVisibility] = useState(INITIAL_VISIBILITY);

  return {
    visibility,
    updateVisibility: (update) => setVisibility({ ...visibility, ...update }),
    createInvite(onCreated, email) {
      function onSuccess(invite: CreatedInvite): void {
        setVisibility(INITIAL_VISIBILITY);
        onCreated(invite);
      }
      if (!isPending) mutate({ ...visibility, email }, { onSuccess });
    },
    isPending,
    errorMessage: error && getErrorMessage(error, { rate_limited: RATE_LIMIT_MESSAGE }),
    clearError() {
      if (error) reset();
    },
  };
}
