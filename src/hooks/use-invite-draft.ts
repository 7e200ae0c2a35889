import { useState } from 'react';

import { getErrorMessage } from '@/lib/api/error-messages';
import type { CreatedInvite, FriendSettings } from '@/lib/api/generated';

import { useCreateInvite } from './use-invites';

const RATE_LIMIT_MESSAGE = 'You have reached today’s limit for these invites. Try again tomorrow.';

export type Visibility = Pick<FriendSettings, 'categories' | 'isFinishedIncluded'>;

interface InviteDraft {
  visibility: Visibility;
  updateVisibility: (update: Partial<Visibility>) => void;
  /** With `email`, the server sends the link there. */
  createInvite: (onCreated: (invite: CreatedInvite) => void, email?: string) => void;
  isPending: boolean;
  errorMessage: string | null;
}

/** The state of an invite form. Nothing is shared until the user selects it. */
export function useInviteDraft(): InviteDraft {
  const { mutate, isPending, error } = useCreateInvite();
  const [visibility, setVisibility] = useState<Visibility>({
    categories: [],
    isFinishedIncluded: false,
  });

  return {
    visibility,
    updateVisibility: (update) => setVisibility({ ...visibility, ...update }),
    createInvite(onCreated, email) {
      if (!isPending)
        mutate({ ...visibility, email }, { onSuccess: (invite) => onCreated(invite) });
    },
    isPending,
    errorMessage: error && getErrorMessage(error, { rate_limited: RATE_LIMIT_MESSAGE }),
  };
}
