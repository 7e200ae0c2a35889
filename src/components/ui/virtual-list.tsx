import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface CellProps extends ViewProps {
  index: number;
}

/** A layout event can arrive after the list has shrunk, and FlashList throws for a removed `index`. */
function Cell({ index, onLayout, ...viewProps }: CellProps): ReactElement {
  const listContext = useFlashListContext();
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'CellRendererComponent'> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A `FlashList` whose data can safely shrink: https://github.com/Shopify/flash-list/issues/2291. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return <FlashList {...props} CellRendererComponent={Cell} />;
}
