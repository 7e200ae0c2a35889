import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { useInviteDraft } from './use-invite-draft';
import { useTextSharing } from '@/hooks/use-text-sharing';

import { InviteVisibilityFields } from './invite-visibility-fields';

type Destination = 'clipboard' | 'shareSheet';

export function LinkInviteSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const draft = useInviteDraft();
  const { copyText, shareText } = useTextSharing('Link');
  const [lastDestination, setLastDestination] = useState<Destination>();

  function createLink(destination: Destination): void {
    setLastDestination(destination);
    draft.createInvite(({ url }) => {
      onClose();
      if (destination === 'clipboard') copyText(url);
      else shareText(`Be my friend on Morrow: ${url}`);
    });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => {
        draft.clearError();
        onClose();
      }}
      title="Invite by link"
      description="Choose what your friend will see. Each link works for one person."
    >
      <InviteVisibilityFields draft={draft} />
      <ErrorText message={draft.errorMessage} />
      <YStack gap="sm">
        <Button
          label="Copy invite link"
          icon="copy"
          isLoading={draft.isPending && lastDestination === 'clipboard'}
          onPress={() => createLink('clipboard')}
        />
        <Button
          label="Share invite link"
          icon="share"
          variant="secondary"
          isLoading={draft.isPending && lastDestination === 'shareSheet'}
          onPress={() => createLink('shareSheet')}
        />
      </YStack>
    </Sheet>
  );
}
