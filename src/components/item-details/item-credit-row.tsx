import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { SettingsRow } from '@/components/ui/settings-row';
import type { ItemCredit } from '@/lib/api/generated';

interface ItemCreditRowProps {
  credit: ItemCredit;
  /** Called before the creator's page opens. */
  onLeave?: () => void;
}

export function ItemCreditRow({ credit, onLeave }: ItemCreditRowProps): ReactElement {
  const navigation = useNavigation();
  const { kind, name, roles, imageUrl, creatorId } = credit;
  // A studio's image is a wide logo, which a circle would crop.
  const portraitUrl = kind === 'studio' ? null : imageUrl;

  function openCreator(id: string): void {
    onLeave?.();
    navigation.navigate('Creator', { creatorId: id });
  }

  return (
    <SettingsRow
      leading={<Avatar name={name} imageUrl={portraitUrl} initialCount={2} />}
      label={name}
      description={roles.join(', ')}
      onPress={creatorId ? () => openCreator(creatorId) : undefined}
    />
  );
}
