import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { PillTabs } from '@/components/ui/pill-tabs';
import { CATEGORY_FILTER_OPTIONS, type CategoryFilter } from '@/lib/format/categories';

interface CalendarToolbarProps {
  category: CategoryFilter;
  onChangeCategory: (category: CategoryFilter) => void;
  onStep: (step: number) => void;
}

export function CalendarToolbar({
  category,
  onChangeCategory,
  onStep,
}: CalendarToolbarProps): ReactElement {
  return (
    <XStack alignItems="center" gap="xs" paddingHorizontal="lg" paddingBottom="xs">
      <View flex={1} marginRight="lg">
        <PillTabs
          accessibilityLabel="Categories"
          options={CATEGORY_FILTER_OPTIONS}
          value={category}
          onChange={onChangeCategory}
        />
      </View>
      <IconButton
        icon="back"
        variant="plain"
        accessibilityLabel="Previous month"
        isRepeatable
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevronRight"
        variant="plain"
        accessibilityLabel="Next month"
        isRepeatable
        onPress={() => onStep(1)}
      />
    </XStack>
  );
}
