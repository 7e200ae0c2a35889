import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { PageFade } from '@/components/ui/page-fade';
import { PillTabs } from '@/components/ui/pill-tabs';
import { CATEGORY_FILTER_OPTIONS, type CategoryFilter } from '@/lib/format/categories';
import { SPACE } from '@/lib/theme/metrics';

const FADE_STOPS = [
  { offset: 0, opacity: 0 },
  { offset: 1, opacity: 1 },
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
    <XStack alignItems="center" paddingLeft="lg" paddingRight="xs" paddingBottom="xs">
      <View flex={1} marginRight="lg">
        <PillTabs
          accessibilityLabel="Categories"
          options={CATEGORY_FILTER_OPTIONS}
          value={category}
          onChange={onChangeCategory}
        />
        <View
          position="absolute"
          top={0}
          bottom={0}
          right={-SPACE.lg}
          width={SPACE.lg}
          pointerEvents="none"
        >
          <PageFade isHorizontal stops={FADE_STOPS} />
        </View>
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
