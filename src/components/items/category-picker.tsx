import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Icon } from '@/components/icons/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-layout';
import type { Category } from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/api/generated/constants.gen';
import { CATEGORY_PLURAL_LABELS } from '@/lib/format/categories';

interface CategoryPickerProps {
  value: readonly Category[];
  onChange: (categories: Category[]) => void;
}

/** A grid with one checkbox for each category. */
export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <XStack flexWrap="wrap" gap="sm">
      {CATEGORIES.map((category) => {
        const isChecked = value.includes(category);
        const toggledValue = isChecked
          ? value.filter((other) => other !== category)
          : [...value, category];

        return (
          <Pressable
            key={category}
            hasText
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => onChange(toggledValue)}
            style={{ flexGrow: 1, flexBasis: hasLargeText ? '45%' : '30%' }}
          >
            <XStack
              minHeight={44}
              alignItems="center"
              justifyContent="center"
              gap={6}
              borderRadius="lg"
              backgroundColor={isChecked ? 'accent' : 'surfaceRaised'}
            >
              {isChecked && <Icon name="check" size={14} color="onAccent" />}
              <Text variant="label" color={isChecked ? 'onAccent' : 'text'}>
                {CATEGORY_PLURAL_LABELS[category]}
              </Text>
            </XStack>
          </Pressable>
        );
      })}
    </XStack>
  );
}
