import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useDragContext } from './drag-context';

/** `available` while a cover is dragged, and `active` while it is over this target. */
export type DropTargetState = 'idle' | 'available' | 'active';

interface DropTargetProps {
  targetKey: string;
  style: ViewStyle;
  children: (state: DropTargetState) => ReactElement;
}

export function DropTarget({ targetKey, style, children }: DropTargetProps): ReactElement {
  const { drag, activeTargetKey, registerTarget } = useDragContext();
  const dragState = activeTargetKey === targetKey ? 'active' : 'available';

  return (
    <View ref={(view) => registerTarget(targetKey, view)} collapsable={false} style={style}>
      {children(drag ? dragState : 'idle')}
    </View>
  );
}
