import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppDependencies } from '@app-types/dependencies';
import ToastStack from '@components/shared/feedback/ToastStack';
import OverlayStack from '@components/shared/overlays/OverlayStack';
import StoreProvider from '@components/shared/providers/StoreProvider';
import ErrorBoundary from '@components/shared/screen/ErrorBoundary';
import RootNavigator from '@navigation/RootNavigator';
import { FONT_ASSETS } from '@theme/fonts';
import { layout } from '@theme/layout';

interface Props {
  dependencies: AppDependencies;
}

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' },
};

export default function App({ dependencies }: Props): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [attemptCount, setAttemptCount] = useState(0);
  const canRenderText = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (canRenderText) hideSplashScreen();
  }, [canRenderText]);

  function restartApp(): void {
    setAttemptCount(attemptCount + 1);
  }

  if (!canRenderText) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <GestureHandlerRootView style={layout.fill}>
        <KeyboardProvider>
          <ErrorBoundary key={attemptCount} onRetry={restartApp}>
            <StoreProvider dependencies={dependencies} onRetry={restartApp}>
              <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
                <OverlayStack>
                  <RootNavigator />
                </OverlayStack>
              </NavigationContainer>
            </StoreProvider>
          </ErrorBoundary>
          <ToastStack />
          <StatusBar style="dark" />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}
