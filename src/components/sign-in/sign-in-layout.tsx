import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { COMPACT_MAX_FONT_SCALE, SPACE } from '@/lib/theme/metrics';

import { CoverWall } from './cover-wall';

const FORM_MAX_WIDTH = 420;
const FORM_GUTTER = 24;

interface SignInLayoutProps {
  children: ReactNode;
}

/** The artwork takes the height that `children` and the keyboard leave. */
export function SignInLayout({ children }: SignInLayoutProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);

  function revealSubmitButton(): void {
    if (Keyboard.isVisible()) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={revealSubmitButton}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: Math.max(insets.bottom, SPACE.lg) }}
      >
        <View flexGrow={1} minHeight={insets.top + SPACE.lg}>
          <CoverWall />
        </View>
        <YStack
          width="100%"
          maxWidth={FORM_MAX_WIDTH}
          alignSelf="center"
          gap="md"
          paddingHorizontal={FORM_GUTTER}
          paddingTop="sm"
        >
          <XStack alignItems="center" gap="sm">
            <Logo />
            <Text variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              Morrow
            </Text>
          </XStack>
          {children}
        </YStack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
