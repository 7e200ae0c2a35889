import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement, type ReactNode } from 'react';

import { OpenItemActionsContext, type ActionTarget } from '@/components/items/use-item-actions';
import { Cover } from '@/components/ui/cover';
import { Sheet } from '@/components/ui/sheet';
import { useSheetValue } from '@/components/ui/use-sheet-value';
import { CATEGORY_LABELS } from '@/lib/format/categories';
import { joinDetails } from '@/lib/format/text';
import { playSelectionHaptic } from '@/lib/haptics';

import { ItemActionList } from './item-action-list';

const COVER_WIDTH = 44;

interface ItemActionsProviderProps {
  children: ReactNode;
}

/** Hosts the one sheet that a long press on any item opens. */
export function ItemActionsProvider({ children }: ItemActionsProviderProps): ReactElement {
  const navigation = useNavigation();
  const { value: item, isOpen, open, close } = useSheetValue<ActionTarget>();
  const openActions = useCallback(
    (target: ActionTarget) => {
      playSelectionHaptic();
      open(target);
    },
    [open],
  );

  // The sheet belongs to no screen, so no blur event closes it when another screen opens.
  useEffect(
    () => (isOpen ? navigation.addListener('state', close) : undefined),
    [isOpen, navigation, close],
  );

  return (
    <OpenItemActionsContext value={openActions}>
      {children}
      {item && (
        <Sheet
          isOpen={isOpen}
          title={item.title}
          description={joinDetails(CATEGORY_LABELS[item.category], item.subtitle)}
          leading={<Cover url={item.coverUrl} category={item.category} width={COVER_WIDTH} />}
          onClose={close}
        >
          <ItemActionList key={item.id} target={item} onClose={close} />
        </Sheet>
      )}
    </OpenItemActionsContext>
  );
}
