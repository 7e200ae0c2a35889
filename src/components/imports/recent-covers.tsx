import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Cover } from '@/components/ui/cover';
import { READABLE_MAX_WIDTH, SPACE } from '@/lib/theme/metrics';

import type { ImportProps } from './import-row';

const COLUMN_COUNT = 5;
const ROW_COUNT = 2;
const GAP = 7;

/** The covers of the latest matches. */
export function RecentCovers({ summary: { recentItems } }: ImportProps): ReactElement | null {
  const gridWidth = Math.min(useWindowDimensions().width, READABLE_MAX_WIDTH) - 2 * SPACE.lg;
  const width = Math.floor((gridWidth + GAP) / COLUMN_COUNT) - GAP;
  if (recentItems.length === 0) return null;

  return (
    <XStack flexWrap="wrap" alignItems="center" gap={GAP}>
      {recentItems.slice(0, COLUMN_COUNT * ROW_COUNT).map(({ id, coverUrl, category }) => (
        <Cover key={id} url={coverUrl} category={category} width={width} />
      ))}
    </XStack>
  );
}
