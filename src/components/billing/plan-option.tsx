import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { CheckCircle } from '@/components/ui/check-circle';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { PERIOD_LABELS } from '@/lib/format/subscription';
import type { BillingPlan } from '@/services/billing-gateway';

export const PLAN_OPTION_HEIGHT = 66;

interface PlanOptionProps {
  plan: BillingPlan;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  plan,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  return (
    <Pressable
      hasText
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
    >
      <XStack
        minHeight={PLAN_OPTION_HEIGHT}
        alignItems="center"
        gap="md"
        paddingHorizontal="lg"
        paddingVertical="md"
        borderRadius="lg"
        backgroundColor={isSelected ? 'surfaceRaised' : 'surface'}
      >
        <CheckCircle isChecked={isSelected} />
        <XStack
          flex={1}
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          columnGap="md"
        >
          <YStack flexShrink={1} gap={2}>
            <Text variant="rowTitle">{PERIOD_LABELS[plan.id]}</Text>
            <Text variant="meta">
              {plan.id === 'annual' ? `${plan.monthlyPrice} a month` : 'Cancel at any time'}
            </Text>
          </YStack>
          <Text variant="section">{plan.price}</Text>
        </XStack>
      </XStack>
    </Pressable>
  );
}
