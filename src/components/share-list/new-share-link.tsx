import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { FannedCovers } from '@/components/ui/fanned-covers';
import { Text } from '@/components/ui/text';
import { useCreateShareLink } from '@/hooks/queries/use-share-link';
import type { Category } from '@/lib/api/generated';

import { SharedCategoriesPanel } from './shared-categories-panel';

export function NewShareLink(): ReactElement {
  const [categories, setCategories] = useState<Category[]>([]);
  const { mutate, isPending, error } = useCreateShareLink();

  return (
    <>
      <YStack gap="lg" paddingHorizontal="lg" paddingTop="lg">
        <FannedCovers />
        <Text color="textMuted" textAlign="center">
          Send a private, read-only link to what you are waiting for. It opens in any browser.
        </Text>
      </YStack>
      <SharedCategoriesPanel value={categories} onChange={setCategories} error={error} />
      <Button
        label="Create link"
        icon="link"
        isDisabled={categories.length === 0}
        isLoading={isPending}
        onPress={() => mutate(categories)}
      />
    </>
  );
}
