import { useNavigation } from '@react-navigation/native';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/queries/use-current-user';
import { formatFollowUsage, PLAN_LABELS } from '@/lib/format/subscription';

export function PlanPanel(): ReactElement {
  const { navigate } = useNavigation();
  const { plan, followCount, followLimit } = useCurrentUser();

  return (
    <Panel>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" columnGap="md">
        <Text variant="rowTitle">{PLAN_LABELS[plan]}</Text>
        <Text variant="meta">{formatFollowUsage({ followCount, followLimit })}</Text>
      </XStack>
      {followLimit !== null && (
        <ProgressBar value={followCount} max={followLimit} accessibilityLabel="Follows used" />
      )}
      {plan === 'free' && (
        <Button
          variant="secondary"
          size="small"
          label="See Morrow Plus"
          onPress={() => navigate('Paywall')}
        />
      )}
    </Panel>
  );
}
