import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import type { ServicePlanner as Planner } from '@/lib/api/generated';

import { AvailabilityCredit } from './availability-credit';
import { ServiceCard } from './service-card';

interface ServicePlannerProps {
  planner: Planner;
}

export function ServicePlanner({
  planner: { householdName, entries },
}: ServicePlannerProps): ReactElement {
  const { navigate } = useNavigation();
  if (entries.length === 0) {
    return (
      <View paddingBottom="xl">
        <EmptyState
          icon="tv"
          title="Which services do you have?"
          message="Hear when a title reaches one of them, and see which one you could pause."
          action={{ label: 'Choose services', onPress: () => navigate('ServicePicker') }}
        />
      </View>
    );
  }

  return (
    <YStack gap="md">
      <Text color="textMuted">
        What {householdName ? `${householdName} has` : 'you have'} left to watch on each.
      </Text>
      {entries.map((entry) => (
        <ServiceCard key={entry.service.id} entry={entry} />
      ))}
      <AvailabilityCredit />
    </YStack>
  );
}
