import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Cover } from '@/components/ui/cover';
import { Pressable } from '@/components/ui/pressable';
import type { ItemLabel } from '@/lib/api/generated';

interface CoverLinkProps {
  item: ItemLabel;
}

export function CoverLink({ item }: CoverLinkProps): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Pressable
      accessibilityLabel={item.title}
      onPress={() => navigate('Item', { itemId: item.id })}
    >
      <Cover url={item.coverUrl} category={item.category} />
    </Pressable>
  );
}
