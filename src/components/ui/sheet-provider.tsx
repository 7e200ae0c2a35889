import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useReducer,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

const AddOpenCountContext = createContext<(delta: number) => void>(() => undefined);

/** Hides the children of `SheetProvider` from screen readers while `isOpen` is true. */
export function useModalAccessibility(isOpen: boolean): void {
  const addOpenCount = use(AddOpenCountContext);

  useEffect(() => {
    if (!isOpen) return undefined;
    addOpenCount(1);
    return () => addOpenCount(-1);
  }, [isOpen, addOpenCount]);
}

interface SheetProviderProps {
  children: ReactNode;
}

/** Hosts the sheets. `aria-modal` is not enough: Android ignores it, and iOS hides only siblings. */
export function SheetProvider({ children }: SheetProviderProps): ReactElement {
  const [openCount, addOpenCount] = useReducer((count: number, delta: number) => count + delta, 0);

  return (
    <AddOpenCountContext value={addOpenCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={openCount > 0} collapsable={false} style={{ flex: 1 }}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </AddOpenCountContext>
  );
}
