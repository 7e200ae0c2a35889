import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { XStack, YStack } from '@tamagui/stacks';
import {
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, useWindowDimensions, View, type Text as NativeText } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useBackHandler } from '@/hooks/use-back-handler';
import { useServices } from '@/hooks/use-runtime';
import { useKeyboardHeight, useKeyboardOverlap } from './use-keyboard-height';
import { READABLE_MAX_WIDTH, SHEET_GUTTER, SPACE } from '@/lib/theme/metrics';
import { dismissToasts } from '@/lib/toast';

import {
  createFooterStore,
  FooterHost,
  FooterStoreContext,
  type FooterStore,
} from './sheet-footer';
import { useSheetLayer } from './sheet-provider';
import { SheetBackdrop, SheetBackground, SheetHandle } from './sheet-surface';
import { Text } from './text';

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  description?: string;
  /** Rendered before the title, such as a cover. */
  leading?: ReactNode;
  /** Rendered at `SheetProvider`, so it reads only the contexts above that provider. */
  children: ReactNode;
}

interface SheetContentProps extends Omit<SheetProps, 'isOpen'> {
  footerStore: FooterStore;
  /** True once the sheet has finished opening. */
  isSettled: boolean;
}

function SheetContent({
  footerStore,
  isSettled,
  onClose,
  title,
  description,
  leading,
  children,
}: SheetContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const hasFooter = useStore(footerStore, (state) => state.content !== null);
  const footerHeight = useStore(footerStore, (state) => state.height);
  const keyboardOverlap = useKeyboardOverlap();
  const { screenReader } = useServices();
  const titleRef = useRef<NativeText>(null);

  // The control that opened the sheet is now hidden, and a new `title` means new content.
  useEffect(() => {
    if (isSettled && titleRef.current) screenReader.focusView(titleRef.current);
  }, [isSettled, title, screenReader]);

  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      // The system scrolls a focused field into the viewport, which must then end above the footer.
      style={{
        marginBottom: isKeyboardOpen ? keyboardOverlap + (hasFooter ? footerHeight : 0) : 0,
      }}
    >
      <View
        role="dialog"
        aria-label={title}
        // A flattened view would receive no escape gesture.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={{
          gap: SPACE.lg,
          paddingTop: SPACE.xs,
          paddingHorizontal: SHEET_GUTTER,
          // `enableFooterMarginAdjustment` would keep the height of a footer that has unmounted.
          paddingBottom: insets.bottom + (hasFooter ? footerHeight : SHEET_GUTTER),
        }}
      >
        <XStack alignItems="center" gap="md">
          {leading}
          <YStack flex={1} gap="xs">
            <Text ref={titleRef} variant="section" role="heading">
              {title}
            </Text>
            {description ? <Text color="textMuted">{description}</Text> : null}
          </YStack>
        </XStack>
        <FooterStoreContext value={footerStore}>{children}</FooterStoreContext>
      </View>
    </BottomSheetScrollView>
  );
}

export function Sheet({ isOpen, onClose, ...contentProps }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  // Distinguishes a dismissal by the user from one that `isOpen` requested.
  const isPresentedRef = useRef(false);
  // A modal that is dismissed before its first layout never opens again.
  const hasAppearedRef = useRef(false);
  const [isSettled, setIsSettled] = useState(false);
  const [footerStore] = useState(createFooterStore);
  const renderFooter = useCallback(
    (props: BottomSheetFooterProps) => (
      <FooterHost
        {...props}
        store={footerStore}
        onAccessibilityEscape={() => modalRef.current?.dismiss()}
      />
    ),
    [footerStore],
  );

  useBackHandler(isOpen, onClose);
  const Layer = useSheetLayer(isOpen);

  // A link or a notification can open another screen, which the sheet would cover.
  const navigation = use(NavigationContext);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) {
      // An earlier toast would cover the sheet's controls.
      dismissToasts();
      modalRef.current?.present();
    } else if (hasAppearedRef.current) {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  const handleAnimate = (): void => {
    hasAppearedRef.current = true;
  };

  const handleChange = (index: number): void => {
    if (index < 0) return;
    hasAppearedRef.current = true;
    if (isPresentedRef.current) setIsSettled(true);
    else modalRef.current?.dismiss();
  };

  const handleDismiss = (): void => {
    hasAppearedRef.current = false;
    setIsSettled(false);
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + SPACE.lg}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      containerComponent={Layer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      footerComponent={renderFooter}
      onAnimate={handleAnimate}
      onChange={handleChange}
      onDismiss={handleDismiss}
      style={{ marginHorizontal: Math.max(0, (width - READABLE_MAX_WIDTH) / 2) }}
    >
      <SheetContent
        {...contentProps}
        footerStore={footerStore}
        isSettled={isSettled}
        onClose={onClose}
      />
    </BottomSheetModal>
  );
}
