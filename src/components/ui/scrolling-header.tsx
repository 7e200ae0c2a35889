import { useState, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { useColors } from '@/hooks/use-colors';

/** Connects a `ScrollingHeader` to the `SectionList` below it. */
export interface ScrollingHeaderState {
  height: number;
  setHeight: (height: number) => void;
  scrollOffset: SharedValue<number>;
}

export function useScrollingHeader(): ScrollingHeaderState {
  const [height, setHeight] = useState(0);
  return { height, setHeight, scrollOffset: useSharedValue(0) };
}

interface ScrollingHeaderProps {
  state: ScrollingHeaderState;
  isPinned: boolean;
  children: ReactNode;
}

/**
 * Moves with a list without being its child, so that a field in `children` keeps its focus when the
 * list is replaced. The parent must clip its overflow.
 */
export function ScrollingHeader({
  state: { height, setHeight, scrollOffset },
  isPinned,
  children,
}: ScrollingHeaderProps): ReactElement {
  const colors = useColors();
  const scrollStyle = useAnimatedStyle(() => {
    const distance = isPinned ? 0 : Math.min(Math.max(scrollOffset.get(), 0), height);
    return { transform: [{ translateY: -distance }] };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another can report a height of 0.
        if (layout.height > 0) setHeight(layout.height);
      }}
      style={[{ zIndex: 1, backgroundColor: colors.background }, scrollStyle]}
    >
      {children}
    </Animated.View>
  );
}
