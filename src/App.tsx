// Providers and start-up.
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LoadingView } from '@/components/common/QueryView';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { ServicesContext } from '@/hooks/appContexts';
import { useAppearance } from '@/hooks/useAppearance';
import { useSessionLoader, type SessionLoader } from '@/hooks/useSessionLoader';
import { FailureScreen } from '@/screens/startup/FailureScreen';
import type { Services } from '@/services/services';
import { fontAssets } from '@/theme';

import { SessionRoot } from './SessionRoot';

function AppContent({ session, failureCause, retry }: SessionLoader): ReactElement {
  if (session) return <SessionRoot session={session} />;
  if (failureCause) return <FailureScreen cause={failureCause} onRetry={retry} />;
  return (
    <ScreenFrame>
      <LoadingView />
    </ScreenFrame>
  );
}

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, MaterialDesignIcons: iconFont });
  const sessionLoader = useSessionLoader(services);
  const theme = useAppearance(services);
  const isReady = sessionLoader.hasSettings && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) services.appWindow.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  const systemIconStyle = theme.dark ? 'light' : 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PaperProvider theme={theme}>
              <StatusBar style={systemIconStyle} />
              <NavigationBar style={systemIconStyle} />
              <AppContent {...sessionLoader} />
            </PaperProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
