import { useNavigation } from '@react-navigation/native';

import { useItemActions } from '@/components/items/use-item-actions';
import type { BriefEntry, ItemLabel } from '@/lib/api/generated';

interface EntryHandlers {
  item: ItemLabel;
  openItem: () => void;
  openActions: () => void;
}

export function useEntryHandlers(entry: BriefEntry): EntryHandlers {
  const navigation = useNavigation();
  const item = { ...entry, id: entry.itemId };
  return {
    item,
    openItem: () => navigation.navigate('Item', { itemId: item.id }),
    openActions: useItemActions(item),
  };
}
