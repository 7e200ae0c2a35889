import { View } from '@tamagui/core';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useInviteDraft } from './use-invite-draft';
import { useInviteStatus } from '@/hooks/queries/use-invites';
import type { CreatedInvite } from '@/lib/api/generated';
import { formatSharedCategories, formatShortName } from '@/lib/format/friends';
import { THEME_COLORS } from '@/lib/theme/colors';
import { showErrorToast, showToast } from '@/lib/toast';

import { InviteVisibilityFields } from './invite-visibility-fields';

const CODE_SIZE = 216;
// Scanners need dark modules on a light ground, with a margin of four modules.
const CODE_COLORS = THEME_COLORS.light;
const QUIET_ZONE_SIZE = 24;

interface InviteQrCodeProps {
  invite: CreatedInvite;
  onClose: () => void;
}

function InviteQrCode({ invite, onClose }: InviteQrCodeProps): ReactElement {
  const { isPending, friend } = useInviteStatus(invite.id);
  const handleInviteClosed = useEffectEvent(() => {
    onClose();
    if (friend) showToast(`You and ${formatShortName(friend)} are friends`);
    else showErrorToast('Invite no longer valid');
  });

  useEffect(() => {
    if (!isPending) handleInviteClosed();
  }, [isPending]);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label="Invite QR code"
        alignSelf="center"
        padding={QUIET_ZONE_SIZE}
        borderRadius="xl"
        style={{ backgroundColor: CODE_COLORS.surface }}
      >
        <QRCode
          value={invite.url}
          size={CODE_SIZE}
          color={CODE_COLORS.text}
          backgroundColor={CODE_COLORS.surface}
        />
      </View>
      <Text variant="meta" textAlign="center">
        {`Works once. Shares ${formatSharedCategories(invite.categories)}.`}
      </Text>
      <Button label="Done" variant="secondary" onPress={onClose} />
    </>
  );
}

function QrInviteSteps({ onClose }: Pick<SheetProps, 'onClose'>): ReactElement {
  const draft = useInviteDraft();
  const [invite, setInvite] = useState<CreatedInvite>();

  if (invite) return <InviteQrCode invite={invite} onClose={onClose} />;
  return (
    <>
      <InviteVisibilityFields draft={draft} />
      <ErrorText message={draft.errorMessage} />
      <Button
        label="Show my code"
        icon="qrCode"
        isLoading={draft.isPending}
        onPress={() => draft.createInvite(setInvite)}
      />
    </>
  );
}

export function QrInviteSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Invite by QR code"
      description="Your friend scans it with Morrow or their camera, and sees only what you choose."
    >
      <QrInviteSteps onClose={onClose} />
    </Sheet>
  );
}
