import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { Panel } from '@/components/ui/panel';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { Plan } from '@/lib/api/generated';
import { formatCount } from '@/lib/format/text';

const PLAN_LABELS: Record<Plan, string> = { free: 'Free plan', paid: 'Morrow Plus' };

export function PlanPanel(): ReactElement {
  const { plan, followCount, followLimit } = useCurrentUser();
  const usage =
    followLimit === null
      ? `${formatCount(followCount, 'follow')}, no limit`
      : `${followCount} of ${followLimit} follows used`;

  return (
    <Panel>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" columnGap="md">
        <Text variant="rowTitle">{PLAN_LABELS[plan]}</Text>
        <Text variant="meta">{usage}</Text>
      </XStack>
      {followLimit !== null && (
        <ProgressBar value={followCount} max={followLimit} accessibilityLabel="Follows used" />
      )}
    </Panel>
  );
}
