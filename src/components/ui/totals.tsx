import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Total } from '@/lib/format/history';
import { formatNumber } from '@/lib/format/text';

import { Text } from './text';

const MAX_SINGLE_ROW_COUNT = 4;

interface TotalsProps {
  totals: Total[];
}

/** Large figures above their labels. They wrap where they do not fit. */
export function Totals({ totals }: TotalsProps): ReactElement {
  const style =
    totals.length > MAX_SINGLE_ROW_COUNT ? ({ minWidth: '30%' } as const) : { flexGrow: 1 };
  return (
    <XStack flexWrap="wrap" gap="md">
      {totals.map(({ count, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${formatNumber(count)} ${label}`}
          style={style}
        >
          <Text variant="title">{formatNumber(count)}</Text>
          <Text variant="meta">{label}</Text>
        </View>
      ))}
    </XStack>
  );
}
