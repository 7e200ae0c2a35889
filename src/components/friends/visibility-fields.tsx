import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { CategoryPicker } from '@/components/items/category-picker';
import { ToggleRow } from '@/components/ui/settings-row';
import type { Visibility } from '@/components/invites/use-invite-draft';

interface VisibilityFieldsProps {
  value: Visibility;
  onChange: (update: Partial<Visibility>) => void;
  /** Further rows. */
  children?: ReactNode;
}

export function VisibilityFields({
  value,
  onChange,
  children,
}: VisibilityFieldsProps): ReactElement {
  return (
    <YStack gap="sm">
      <CategoryPicker
        value={value.categories}
        onChange={(categories) => onChange({ categories })}
      />
      <YStack>
        <ToggleRow
          label="Include finished titles"
          description="What you have watched, read or played"
          isChecked={value.isFinishedIncluded}
          onChange={(isFinishedIncluded) => onChange({ isFinishedIncluded })}
        />
        {children}
      </YStack>
    </YStack>
  );
}
