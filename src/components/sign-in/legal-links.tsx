import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useServices } from '@/hooks/use-runtime';

interface PageLinkProps {
  label: string;
  path: string;
}

function PageLink({ label, path }: PageLinkProps): ReactElement {
  const { serverUrl } = useServices();
  const openUrl = useOpenUrl();
  return (
    <Pressable hasText role="link" feedback="opacity" onPress={() => openUrl(serverUrl + path)}>
      <Text variant="meta">{label}</Text>
    </Pressable>
  );
}

export function LegalLinks(): ReactElement {
  return (
    <XStack alignItems="center" justifyContent="center" gap={6}>
      <PageLink label="Privacy" path="/privacy" />
      <Text variant="meta" aria-hidden>
        ·
      </Text>
      <PageLink label="Terms" path="/terms" />
    </XStack>
  );
}
