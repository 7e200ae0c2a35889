import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Cover } from '@/components/ui/cover';
import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useColors } from '@/hooks/use-colors';
import { useTargetMutations } from '@/hooks/use-mutation-queue';
import type { ItemDetails } from '@/lib/api/generated';
import { findCompletion, type Completion } from '@/lib/progress/completion';
import { LIFTED_SHADOW, RADIUS, SPACE } from '@/lib/theme/metrics';

const VISIBLE_DURATION_MS = 1500;
const FADE = { duration: 200 };
const SPRING = { duration: 500, dampingRatio: 0.5 };
const COVER_WIDTH = 88;
const SCRIM_OPACITY = 0.7;

const styles = StyleSheet.create({
  // Above the page's floating header.
  overlay: { zIndex: 2, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  card: {
    minWidth: 220,
    maxWidth: '86%',
    alignItems: 'center',
    gap: 2,
    padding: SPACE.xl,
    borderRadius: RADIUS.xl,
    boxShadow: LIFTED_SHADOW,
  },
  cover: { marginBottom: SPACE.lg },
  badge: { position: 'absolute', right: -SPACE.lg, bottom: -SPACE.sm },
});

interface CompletionOverlayProps {
  item: ItemDetails;
}

interface CompletionCardProps extends CompletionOverlayProps {
  completion: Completion;
}

function CompletionCard({ item, completion }: CompletionCardProps): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(0);
  const badgeScale = useSharedValue(0);
  const cardStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: 0.9 + 0.1 * opacity.get() }],
  }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: SCRIM_OPACITY * opacity.get() }));
  const badgeStyle = useAnimatedStyle(() => ({ transform: [{ scale: badgeScale.get() }] }));

  useEffect(() => {
    opacity.set(
      withSequence(withTiming(1, FADE), withDelay(VISIBLE_DURATION_MS, withTiming(0, FADE))),
    );
    badgeScale.set(withDelay(FADE.duration, withSpring(1, SPRING)));
  }, [completion, opacity, badgeScale]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }, scrimStyle]}
      />
      <Animated.View style={[styles.card, { backgroundColor: colors.surfaceRaised }, cardStyle]}>
        <View style={styles.cover}>
          <Cover url={item.coverUrl} category={item.category} width={COVER_WIDTH} />
          <Animated.View style={[styles.badge, badgeStyle]}>
            <IconCircle icon="check" color="onAccent" fill="accent" />
          </Animated.View>
        </View>
        <Text variant="section" textAlign="center">
          {completion.title}
        </Text>
        <Text variant="meta" textAlign="center" numberOfLines={2}>
          {completion.detail}
        </Text>
      </Animated.View>
    </View>
  );
}

/** Appears briefly when the user finishes a season or the item. It never receives a touch. */
export function CompletionOverlay({ item }: CompletionOverlayProps): ReactElement | null {
  // A change without a queued mutation comes from a refetch, not from the user.
  const hasMutations = useTargetMutations(item.id).length > 0;
  const isReducedMotion = useReducedMotion();
  const [previousItem, setPreviousItem] = useState(item);
  const [completion, setCompletion] = useState<Completion | null>(null);
  if (item !== previousItem) {
    setPreviousItem(item);
    const newCompletion = hasMutations && findCompletion(previousItem, item);
    if (newCompletion) setCompletion(newCompletion);
  }

  useAnnouncement(completion?.title);
  useEffect(() => {
    if (!completion) return undefined;
    const timer = setTimeout(() => setCompletion(null), VISIBLE_DURATION_MS + 2 * FADE.duration);
    return () => clearTimeout(timer);
  }, [completion]);

  return completion && !isReducedMotion ? (
    <CompletionCard item={item} completion={completion} />
  ) : null;
}
