import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/panel';
import { type PillOption, PillRadioGroup } from '@/components/ui/pill-tabs';
import { Text } from '@/components/ui/text';
import { useCurrentUser, useUpdatePreferences } from '@/hooks/queries/use-current-user';
import type { ThemeName } from '@/lib/api/generated';

const THEME_OPTIONS: PillOption<ThemeName>[] = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
];

export function AppearanceSection(): ReactElement {
  const user = useCurrentUser();
  const updatePreferences = useUpdatePreferences();
  return (
    <RowGroup>
      <XStack
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        rowGap="xs"
        paddingVertical="xs"
      >
        <Text variant="rowLabel">Appearance</Text>
        <PillRadioGroup
          accessibilityLabel="Appearance"
          options={THEME_OPTIONS}
          value={user.theme}
          onChange={(theme) => updatePreferences({ theme })}
        />
      </XStack>
    </RowGroup>
  );
}
