import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';

import { ActionTile, ActionTileRow } from '@/components/ui/action-tile';
import { SectionHeader } from '@/components/ui/section-header';

import { EmailInviteSheet } from './email-invite-sheet';
import { LinkInviteSheet } from './link-invite-sheet';
import { QrInviteSheet } from './qr-invite-sheet';

export function InviteTiles(): ReactElement {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'email' | 'link' | 'qr' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View>
      <SectionHeader title="Add a friend" />
      <ActionTileRow>
        <ActionTile icon="email" label="Email" onPress={() => setOpenSheet('email')} />
        <ActionTile icon="link" label="Copy link" onPress={() => setOpenSheet('link')} />
        <ActionTile icon="qrCode" label="Show QR" onPress={() => setOpenSheet('qr')} />
        <ActionTile icon="scan" label="Scan QR" onPress={() => navigation.navigate('ScanInvite')} />
      </ActionTileRow>
      <EmailInviteSheet isOpen={openSheet === 'email'} onClose={closeSheet} />
      <LinkInviteSheet isOpen={openSheet === 'link'} onClose={closeSheet} />
      <QrInviteSheet isOpen={openSheet === 'qr'} onClose={closeSheet} />
    </View>
  );
}
