import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { IconCircle } from '@/components/ui/icon-circle';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { TextSharingButtons } from '@/components/ui/text-sharing-buttons';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useUpdateShareLink } from '@/hooks/queries/use-share-link';
import type { Category, ShareLink } from '@/lib/api/generated';
import { applySelectionChanges, getSelectionChanges } from '@/lib/collections';
import { showErrorToast } from '@/lib/toast';

import { SharedCategoriesPanel } from './shared-categories-panel';

interface ActiveShareLinkProps {
  shareLink: ShareLink;
  onRevoke: () => void;
}

export function ActiveShareLink({ shareLink, onRevoke }: ActiveShareLinkProps): ReactElement {
  const openUrl = useOpenUrl();
  const update = useUpdateShareLink();
  const { url } = shareLink;
  const pendingChanges = update.isPending ? update.variables : {};
  const shownCategories = applySelectionChanges(shareLink.categories, pendingChanges);

  function setCategories(categories: Category[]): void {
    const changes = getSelectionChanges(shownCategories, categories);
    if (categories.length > 0) update.mutate({ ...pendingChanges, ...changes });
    else showErrorToast('Keep one category, or stop sharing.');
  }

  return (
    <>
      <Panel gap="lg">
        <XStack alignItems="center" gap="md">
          <IconCircle icon="link" color="accent" size={44} />
          <YStack flex={1} gap={2}>
            <Text variant="rowTitle">Your list is shared</Text>
            <Text variant="meta">Anyone with the link can read it.</Text>
          </YStack>
        </XStack>
        <YStack gap="sm">
          <TextSharingButtons
            label="Link"
            text={url}
            message={`Here’s what I’m waiting for: ${url}`}
            sendVariant="primary"
          />
          <Button
            label="View shared list"
            icon="eye"
            variant="secondary"
            onPress={() => openUrl(url)}
          />
        </YStack>
      </Panel>
      <SharedCategoriesPanel
        value={shownCategories}
        onChange={setCategories}
        error={update.error}
      />
      <Button label="Stop sharing" icon="unlink" variant="danger" onPress={onRevoke} />
    </>
  );
}
