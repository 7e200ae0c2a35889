import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster as SonnerToaster } from 'sonner-native';

import { Icon } from '@/components/icons/icon';
import { useColors } from '@/hooks/use-colors';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import { RADIUS, READABLE_MAX_WIDTH, SIZE, SPACE } from '@/lib/theme/metrics';

import { TEXT_STYLES } from './text';

const TAB_BAR_CLEARANCE = 64;
// The action moves below a message that would otherwise be narrower than this at font scale 1.
const MESSAGE_MIN_WIDTH = 140;

/** Renders the toasts of `lib/toast`. Mount it once, after the navigator. */
export function Toaster(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { width, fontScale } = useWindowDimensions();

  return (
    <SonnerToaster
      position="bottom-center"
      offset={insets.bottom + Math.max(TAB_BAR_CLEARANCE, keyboardHeight)}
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
          alignItems: 'center',
          columnGap: SPACE.sm,
        },
        titleStyle: {
          ...TEXT_STYLES.body,
          flexGrow: 1,
          flexShrink: 1,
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
