// The app once its database is open: the screens, their overlays and the error boundary.
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { ToastHost } from '@/components/common/ToastHost';
import { TouchGuard } from '@/components/common/TouchGuard';
import { SessionContext } from '@/hooks/appContexts';
import { FormattersContext, useCreateFormatters } from '@/hooks/useFormatters';
import { RootNavigator } from '@/navigation/RootNavigator';
import { FailureScreen } from '@/screens/startup/FailureScreen';
import { useOverlayStore } from '@/stores/overlayStore';
import type { Session } from '@/stores/session';

interface ScreenLayerProps {
  children: ReactNode;
}

function ScreenLayer({ children }: ScreenLayerProps): ReactElement {
  const isCovered = useOverlayStore(({ openCount }) => openCount > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

interface SessionRootProps {
  session: Session;
}

export function SessionRoot({ session }: SessionRootProps): ReactElement {
  const formatters = useCreateFormatters();
  return (
    <SessionContext value={session}>
      <FormattersContext value={formatters}>
        <QueryClientProvider client={session.queryClient}>
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <FailureScreen cause="crash" onRetry={resetErrorBoundary} />
            )}
          >
            {/* Sheets and dialogs mount here: inside the session's contexts and under the toast. */}
            <Portal.Host>
              <ScreenLayer>
                <RootNavigator />
              </ScreenLayer>
            </Portal.Host>
          </ErrorBoundary>
          <TouchGuard />
          <ToastHost />
        </QueryClientProvider>
      </FormattersContext>
    </SessionContext>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
