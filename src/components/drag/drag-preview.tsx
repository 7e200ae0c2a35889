import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { Cover } from '@/components/ui/cover';
import { LIFTED_SHADOW, RADIUS } from '@/lib/theme/metrics';

import { DRAGGABLE_COVER_WIDTH, useDragContext, type Drag } from './drag-context';

const LIFTED_SCALE = 1.1;
// Small enough to leave the target's name readable.
const OVER_TARGET_SCALE = 0.75;
const LIFTED_ROTATION_DEGREES = -4;
const SPRING_CONFIG = { duration: 220, dampingRatio: 0.7 };

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  cover: { alignSelf: 'flex-start', borderRadius: RADIUS.lg, boxShadow: LIFTED_SHADOW },
});

/** The cover under the pointer. It is drawn outside the scroll views, which would clip it. */
export function DragPreview({ item, pointerOffset }: Drag): ReactElement {
  const { pointer, isPointerDown, layout, activeTargetKey } = useDragContext();
  const scale = useSharedValue(1);
  const rotationDegrees = useSharedValue(0);
  const liftedScale = activeTargetKey === null ? LIFTED_SCALE : OVER_TARGET_SCALE;

  useAnimatedReaction(
    () => isPointerDown.get(),
    (isLifted) => {
      scale.set(withSpring(isLifted ? liftedScale : 1, SPRING_CONFIG));
      rotationDegrees.set(withSpring(isLifted ? LIFTED_ROTATION_DEGREES : 0, SPRING_CONFIG));
    },
  );

  const animatedStyle = useAnimatedStyle(() => {
    const origin = layout.get()?.viewport ?? { x: 0, y: 0 };
    return {
      transform: [
        { translateX: pointer.get().x - origin.x - pointerOffset.x },
        { translateY: pointer.get().y - origin.y - pointerOffset.y },
        { scale: scale.get() },
        { rotate: `${rotationDegrees.get()}deg` },
      ],
    };
  });

  return (
    <View style={styles.overlay}>
      <Animated.View testID="drag-preview" style={[styles.cover, animatedStyle]}>
        <Cover url={item.coverUrl} category={item.category} width={DRAGGABLE_COVER_WIDTH} />
      </Animated.View>
    </View>
  );
}
