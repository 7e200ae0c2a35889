import type { Household } from '@/lib/api/generated';

import { useTextSharing } from '@/hooks/use-text-sharing';

interface JoinCodeSharing {
  copyJoinCode: () => void;
  shareJoinCode: () => void;
}

export function useJoinCodeSharing({ name, joinCode }: Household): JoinCodeSharing {
  const { copyText, shareText } = useTextSharing('Join code');
  const message = `Join ${name} on Morrow. Open Together and enter the code ${joinCode}.`;
  return { copyJoinCode: () => copyText(joinCode), shareJoinCode: () => shareText(message) };
}
