import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeProvider } from '@/components/providers/theme-provider';
import { SheetProvider } from '@/components/ui/sheet-provider';
import { RuntimeContext } from '@/hooks/use-runtime';

const Stack = createNativeStackNavigator();
export const screenReader = { focusView: jest.fn() };
const runtime = { services: { screenReader, SheetTextInput: BottomSheetTextInput } };

export function Providers({ children }) {
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <ThemeProvider themeName="dark">
          <NavigationContainer>
            <SheetProvider>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Test">{() => children}</Stack.Screen>
              </Stack.Navigator>
            </SheetProvider>
          </NavigationContainer>
        </ThemeProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}

/** Renders a component that needs the theme and a navigator, but no session or server. */
export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
