import type { Household } from '@/lib/api/generated';
import { showErrorToast, showToast } from '@/lib/toast';

import { useServices } from './use-runtime';

interface JoinCodeSharing {
  copyJoinCode: () => void;
  shareJoinCode: () => void;
}

export function useJoinCodeSharing({ name, joinCode }: Household): JoinCodeSharing {
  const { textSharing } = useServices();
  const message = `Join ${name} on Morrow. Open Account, then Household, and enter the code ${joinCode}.`;
  return {
    copyJoinCode() {
      textSharing.copyText(joinCode).then(
        () => showToast('Join code copied'),
        () => showErrorToast('Couldn’t copy the code.'),
      );
    },
    shareJoinCode() {
      textSharing
        .shareText(message)
        .catch(() => showErrorToast('Couldn’t open sharing. Copy the code instead.'));
    },
  };
}
