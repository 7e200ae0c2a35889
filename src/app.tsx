import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components/providers/error-boundary';
import { SessionProvider } from '@/components/providers/session-provider';
import { ThemeProvider } from '@/components/providers/theme-provider';
import { Toaster } from '@/components/ui/toaster';
import { RuntimeContext } from '@/hooks/use-runtime';
import { useSessionTheme } from '@/hooks/use-session';
import type { AppRuntime } from '@/lib/runtime/app-runtime';
import { FONT_ASSETS } from '@/lib/theme/fonts';
import { SignedInApp } from '@/navigation/signed-in-app';
import { SignInScreen } from '@/screens/sign-in/sign-in-screen';

interface AppProps {
  runtime: AppRuntime;
}

export function App({ runtime }: AppProps): ReactElement | null {
  const { isRestoring, session } = useStore(runtime.sessionManager.store);
  const themeName = useSessionTheme(session);
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const isReady = !isRestoring && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  useEffect(() => {
    if (isReady) runtime.services.systemTheme.applyTheme(themeName);
  }, [isReady, runtime, themeName]);

  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider themeName={themeName}>
            <ErrorBoundary errorReporter={runtime.services.errorReporter}>
              {session ? (
                <SessionProvider key={session.userId} session={session}>
                  <SignedInApp />
                </SessionProvider>
              ) : (
                <SignInScreen />
              )}
              <Toaster />
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
