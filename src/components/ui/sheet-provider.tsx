import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useState,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

/** The ids of the open sheets, with the topmost last. */
type OpenSheetStore = StoreApi<{ openIds: string[] }>;

const OpenSheetStoreContext = createContext<OpenSheetStore | null>(null);

function useOpenSheetStore(): OpenSheetStore {
  const store = use(OpenSheetStoreContext);
  if (!store) throw new Error('Sheet must be rendered inside SheetProvider');
  return store;
}

function SheetLayer({ id, children }: PropsWithChildren<{ id: string }>): ReactElement {
  const isCovered = useStore(useOpenSheetStore(), ({ openIds }) =>
    openIds.slice(0, -1).includes(id),
  );

  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

/**
 * Hides the screen and earlier sheets from screen readers while `isOpen` is true. Returns the
 * sheet's `containerComponent`, which a later sheet hides in turn.
 */
export function useSheetLayer(isOpen: boolean): ComponentType<PropsWithChildren> {
  const store = useOpenSheetStore();
  const id = useId();

  useEffect(() => {
    if (!isOpen) return undefined;
    store.setState(({ openIds }) => ({ openIds: [...openIds, id] }));
    return () =>
      store.setState(({ openIds }) => ({ openIds: openIds.filter((openId) => openId !== id) }));
  }, [isOpen, store, id]);

  return useCallback(
    ({ children }: PropsWithChildren) => <SheetLayer id={id}>{children}</SheetLayer>,
    [id],
  );
}

/** Hosts the sheets. `aria-modal` would hide nothing, because `View` does not forward it. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState<OpenSheetStore>(() => createStore(() => ({ openIds: [] as string[] })));
  const isCovered = useStore(store, ({ openIds }) => openIds.length > 0);

  return (
    <OpenSheetStoreContext value={store}>
      <BottomSheetModalProvider>
        <View aria-hidden={isCovered} collapsable={false} style={{ flex: 1 }}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetStoreContext>
  );
}
