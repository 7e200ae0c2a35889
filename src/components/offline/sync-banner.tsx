import { YStack, type YStackProps } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/hooks/use-is-online';
import { useQueueState } from '@/hooks/use-mutation-queue';
import { isServerError, isTransientError } from '@/lib/api/api-error';
import { formatCount } from '@/lib/format/text';
import { listSendableEntries } from '@/lib/offline/queue-entries';

const CAUSES = {
  offline: { icon: 'offline', title: 'Offline', condition: 'when you are back' },
  server: { icon: 'warning', title: 'Server problem', condition: 'once it is fixed' },
} as const;

interface CauseBannerProps {
  cause: keyof typeof CAUSES;
}

function CauseBanner({ cause }: CauseBannerProps): ReactElement {
  const { icon, title, condition } = CAUSES[cause];
  const changeCount = useQueueState(({ entries }) => listSendableEntries(entries).length);
  const message =
    changeCount > 0
      ? `${formatCount(changeCount, 'change')} will sync ${condition}`
      : 'Showing what was last saved';
  return <Banner icon={icon} title={title} message={message} />;
}

interface SyncBannerProps extends Pick<YStackProps, 'marginTop' | 'marginBottom'> {
  /** The error of the screen's query. A phone can be connected and still not reach the server. */
  error?: Error | null;
}

/** Says why the screen may be out of date. Empty, margins included, if it is not. */
export function SyncBanner({ error, ...margins }: SyncBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const syncError = useQueueState((state) => state.retryError) ?? error;
  if (isOnline && !isTransientError(syncError)) return null;

  return (
    <YStack {...margins}>
      <CauseBanner cause={isOnline && isServerError(syncError) ? 'server' : 'offline'} />
    </YStack>
  );
}
