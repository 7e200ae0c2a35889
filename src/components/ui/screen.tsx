import { View } from '@tamagui/core';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from './use-bottom-padding';
import { useColors } from '@/hooks/use-colors';
import { useRefreshControl } from './use-refresh-control';
import { READABLE_MAX_WIDTH, SPACE, TWO_COLUMN_MAX_WIDTH } from '@/lib/theme/metrics';

const MAX_WIDTHS = { readable: READABLE_MAX_WIDTH, wide: TWO_COLUMN_MAX_WIDTH };

/** The distance from the window's top to the screen's, which `KeyboardAvoidingView` cannot measure. */
export const ScreenOffsetContext = createContext(0);

interface ScreenProps {
  /** Stays fixed above `children`. */
  header?: ReactNode;
  /** `wide` is for screens that use two columns. */
  width?: keyof typeof MAX_WIDTHS;
  children: ReactNode;
}

/** Avoids the keyboard and the top and side insets. `children` supply the gutter and bottom inset. */
export function Screen({ header, width = 'readable', children }: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const screenOffset = use(ScreenOffsetContext);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={screenOffset}
      style={{
        flex: 1,
        alignItems: 'center',
        paddingTop: Math.max(insets.top, SPACE.sm),
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors.background,
      }}
    >
      <View flex={1} width="100%" maxWidth={MAX_WIDTHS[width]}>
        {header}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScrollContentProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** Scrolls `children` inside the gutter. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom }}
    >
      {children}
    </ScrollView>
  );
}

/** A screen whose `children` scroll inside the gutter. */
export function ScrollScreen({
  onRefresh,
  children,
  ...screenProps
}: ScreenProps & ScrollContentProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <ScrollContent onRefresh={onRefresh}>{children}</ScrollContent>
    </Screen>
  );
}
