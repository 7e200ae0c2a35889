import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, use, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useColors } from '@/hooks/use-colors';
import { SHEET_GUTTER, SPACE } from '@/lib/theme/metrics';

import { useKeyboardOverlap } from './use-keyboard-height';

const styles = StyleSheet.create({
  content: {
    gap: SPACE.sm,
    paddingTop: SPACE.lg,
    paddingHorizontal: SHEET_GUTTER,
    paddingBottom: SHEET_GUTTER,
  },
  // Covers the rows that scroll through `bottomInset`.
  insetFill: { position: 'absolute', top: 0, left: 0, right: 0 },
});

interface FooterState {
  content: ReactNode;
  height: number;
}

/** A new `footerComponent` would remount the footer, so its content arrives through a store. */
export type FooterStore = StoreApi<FooterState>;

export function createFooterStore(): FooterStore {
  return createStore<FooterState>(() => ({ content: null, height: 0 }));
}

export const FooterStoreContext = createContext<FooterStore | null>(null);

interface SheetFooterProps {
  children: ReactNode;
}

/** Pins `children` to the bottom of the enclosing `Sheet`, which can have one footer at a time. */
export function SheetFooter({ children }: SheetFooterProps): null {
  const store = use(FooterStoreContext);
  if (!store) throw new Error('SheetFooter must be rendered inside a Sheet');

  useLayoutEffect(() => {
    store.setState({ content: children });
    return () => store.setState({ content: null });
  }, [store, children]);

  return null;
}

interface FooterHostProps extends BottomSheetFooterProps {
  store: FooterStore;
  onAccessibilityEscape: () => void;
}

/** Renders the children of `SheetFooter` above the home bar, or above the keyboard if it is open. */
export function FooterHost({
  store,
  onAccessibilityEscape,
  ...footerProps
}: FooterHostProps): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardOverlap = useKeyboardOverlap();
  const content = useStore(store, (state) => state.content);
  if (content === null) return null;

  return (
    <BottomSheetFooter
      {...footerProps}
      // The library drops `bottomInset` while the keyboard is open, and keeps the padding.
      bottomInset={insets.bottom - keyboardOverlap}
      style={{ paddingBottom: keyboardOverlap }}
    >
      <View
        style={[styles.insetFill, { bottom: -insets.bottom, backgroundColor: colors.surface }]}
      />
      <View
        collapsable={false}
        onAccessibilityEscape={onAccessibilityEscape}
        onLayout={({ nativeEvent }) => store.setState({ height: nativeEvent.layout.height })}
        style={styles.content}
      >
        {content}
      </View>
    </BottomSheetFooter>
  );
}
