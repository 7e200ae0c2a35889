import { useFocusEffect } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster as SonnerToaster } from 'sonner-native';
import { createStore, useStore } from 'zustand';

import { Icon } from '@/components/icons/icon';
import { useColors } from '@/hooks/use-colors';
import { useServices } from '@/hooks/use-runtime';
import { useKeyboardHeight } from './use-keyboard-height';
import { TAB_BAR_HEIGHT } from '@/hooks/use-tab-bar-style';
import { RADIUS, READABLE_MAX_WIDTH, SIZE, SPACE } from '@/lib/theme/metrics';
import { updateActionDuration } from '@/lib/toast';

import { TEXT_STYLES } from './text';

// The action moves below a message that would otherwise be narrower than this at font scale 1.
const MESSAGE_MIN_WIDTH = 140;

// `Toaster` is outside the navigator, so it cannot read the focused route.
const tabBarStore = createStore(() => ({ tabBarHeight: 0 }));

function reserveTabBarSpace(): () => void {
  tabBarStore.setState({ tabBarHeight: TAB_BAR_HEIGHT });
  return () => tabBarStore.setState({ tabBarHeight: 0 });
}

/** Keeps toasts above the tab bar while the calling screen is focused. */
export function useToastsAboveTabBar(): void {
  useFocusEffect(reserveTabBarSpace);
}

/** Renders the toasts of `lib/toast`. Mount it once, after the navigator. */
export function Toaster(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { tabBarHeight } = useStore(tabBarStore);
  const { width, fontScale } = useWindowDimensions();
  const { screenReader } = useServices();

  useEffect(() => {
    void screenReader.isEnabled().then(updateActionDuration);
    return screenReader.subscribe(updateActionDuration);
  }, [screenReader]);

  return (
    <SonnerToaster
      position="bottom-center"
      offset={insets.bottom + Math.max(tabBarHeight, keyboardHeight) + SPACE.sm}
      // The overlay is modal to VoiceOver, which could not leave a toast.
      fullWindowOverlay={false}
      visibleToasts={1}
      swipeToDismissDirection="left"
      icons={{
        success: <Icon name="checkCircle" color="accent" />,
        error: <Icon name="warning" color="danger" />,
      }}
      toastOptions={{
        style: {
          marginHorizontal: Math.max(SPACE.lg, (width - READABLE_MAX_WIDTH) / 2),
          paddingHorizontal: 14,
          paddingVertical: SPACE.xs,
          borderRadius: RADIUS.lg,
          backgroundColor: colors.control,
        },
        toastContentStyle: { alignItems: 'center', gap: 10 },
        textContainerStyle: {
          minHeight: SIZE.md,
          flexDirection: 'row',
          flexWrap: 'wrap',
          alignContent: 'center',
          alignItems: 'center',
          columnGap: SPACE.sm,
        },
        titleStyle: {
          ...TEXT_STYLES.body,
          flexGrow: 1,
          // With `flexShrink`, Yoga would ignore `flexBasis` and never wrap the action.
          maxWidth: '100%',
          flexBasis: MESSAGE_MIN_WIDTH * fontScale,
          paddingVertical: SPACE.sm,
          fontWeight: 'normal',
          color: colors.text,
        },
        buttonsStyle: { marginTop: 0 },
      }}
    />
  );
}
