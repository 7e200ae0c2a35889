import { styled } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';

/** A filled container for free-form content. */
export const Panel = styled(YStack, {
  gap: 'md',
  padding: 'lg',
  borderRadius: 'xl',
  backgroundColor: 'surface',
});

/** A filled container for rows that have their own vertical padding, such as `SettingsRow`. */
export const RowGroup = styled(YStack, {
  paddingHorizontal: 'lg',
  paddingVertical: 6,
  borderRadius: 'xl',
  backgroundColor: 'surface',
});
