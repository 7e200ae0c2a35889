import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Pressable } from '@/components/ui/pressable';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDateContext } from '@/hooks/use-clock';
import { useHasLargeText } from '@/hooks/use-layout';
import { formatHour } from '@/lib/format/dates';
import { SIZE } from '@/lib/theme/metrics';

const HOURS = Array.from({ length: 24 }, (_value, hour) => hour);

interface HourSheetProps extends Omit<SheetProps, 'children'> {
  value: number;
  onChange: (hour: number) => void;
}

/** A grid of the hours of a day. Selecting one closes the sheet. */
export function HourSheet({ value, onChange, ...sheetProps }: HourSheetProps): ReactElement {
  const dateContext = useDateContext();
  const hasLargeText = useHasLargeText();

  function handleHourSelect(hour: number): void {
    sheetProps.onClose();
    onChange(hour);
  }

  return (
    <Sheet {...sheetProps}>
      <XStack role="radiogroup" aria-label={sheetProps.title} flexWrap="wrap" gap="sm">
        {HOURS.map((hour) => (
          <Pressable
            key={hour}
            hasText
            role="radio"
            aria-checked={hour === value}
            onPress={() => handleHourSelect(hour)}
            style={{ flexGrow: 1, flexBasis: hasLargeText ? '40%' : '21%' }}
          >
            <View
              minHeight={SIZE.md}
              alignItems="center"
              justifyContent="center"
              borderRadius="lg"
              backgroundColor={hour === value ? 'accent' : 'surfaceRaised'}
            >
              <Text variant="label" color={hour === value ? 'onAccent' : 'text'}>
                {formatHour(hour, dateContext)}
              </Text>
            </View>
          </Pressable>
        ))}
      </XStack>
    </Sheet>
  );
}
