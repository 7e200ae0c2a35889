import { useEffect } from 'react';

import { announceMessage } from '@/lib/accessibility';

/** Calls `announceMessage` whenever `message` appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
