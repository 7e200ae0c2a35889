import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { PillTabs, type PillOption } from '@/components/ui/pill-tabs';
import type { CategoryFilter } from '@/hooks/queries/use-calendar';
import { CATEGORIES, CATEGORY_PLURAL_LABELS } from '@/lib/format/categories';

const CATEGORY_OPTIONS: PillOption<CategoryFilter>[] = [
  { value: 'all', label: 'All' },
  ...CATEGORIES.map((value) => ({ value, label: CATEGORY_PLURAL_LABELS[value] })),
];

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
          options={CATEGORY_OPTIONS}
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
