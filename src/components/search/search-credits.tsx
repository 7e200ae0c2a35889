import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { CreditLogo } from '@/components/items/credit-logo';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { Credit } from '@/lib/api/generated';

interface SearchCreditsProps {
  credits: Credit[];
}

/** The marks that some providers' terms require beside their search results. */
export function SearchCredits({ credits }: SearchCreditsProps): ReactElement[] {
  const openUrl = useOpenUrl();

  return credits.map(({ name, notice, url, logoUrl }) => (
    <Pressable key={name} hasText role="link" feedback="opacity" onPress={() => openUrl(url)}>
      <XStack alignItems="center" justifyContent="space-between" gap="md" paddingBottom="sm">
        <Text variant="meta" flexShrink={1}>
          {notice}
        </Text>
        <CreditLogo url={logoUrl} />
      </XStack>
    </Pressable>
  ));
}
