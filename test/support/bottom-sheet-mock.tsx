import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { Pressable } from 'react-native';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
  View as BottomSheetFooter,
} from 'react-native';

// The library's own portal, so that sheet content sees the same contexts as on a phone.
const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');

const SheetContext = createContext(null);

export const BottomSheetModalProvider = PortalProvider;

export function useBottomSheetInternal() {
  return use(SheetContext);
}

export function BottomSheetBackdrop({ accessibilityLabel }) {
  return (
    <Pressable role="button" aria-label={accessibilityLabel} onPress={use(SheetContext).dismiss} />
  );
}

export function BottomSheetModal({
  ref,
  containerComponent: Container,
  backdropComponent: Backdrop,
  footerComponent: Footer,
  onChange,
  onDismiss,
  children,
}) {
  const [isPresented, setIsPresented] = useState(false);
  const sheet = {
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  };
  useImperativeHandle(ref, () => sheet);
  const reportOpening = useEffectEvent(() => onChange(0));
  useEffect(() => {
    if (isPresented) reportOpening();
  }, [isPresented]);

  if (!isPresented) return null;
  return (
    <Portal>
      <SheetContext value={sheet}>
        <Container>
          <Backdrop />
          {children}
          <Footer />
        </Container>
      </SheetContext>
    </Portal>
  );
}
